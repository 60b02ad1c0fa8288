const WAITING = {
    offline: { title: 'Will process when online', message: 'It is saved on this phone and goes by itself.' },
    sending: { title: 'Sending the invoice…', share: 0.08 },
    elsewhere: { title: 'Waiting for the invoice…', message: 'The phone that has it is still sending it.' },
    queued: { title: 'Reading the invoice…', share: 0.2 },
};
const MAY_LEAVE = 'You can leave and come back.';
const SHARE_BEFORE_PAGES = 0.3;

export const LEFT_OUT_AS = {
    freight: 'Freight',
    deposit: 'Deposit',
    discount: 'Discount',
    fee: 'Fee',
    return: 'Return',
    'not-shipped': 'Not shipped',
};

export const needsCheck = (row) => Boolean(row.problem) || row.doubts.length > 0;

/** The `title` and `message` for a reading under way, and the `share` of it that is done, where it moves. */
export function waitingWords({ progress, isLookup }, step) {
    if (step === 'sending' && isLookup) {
        return { title: 'Fetching the lines…', message: MAY_LEAVE, share: 0.5 };
    }
    if (step !== 'reading') return { message: MAY_LEAVE, ...WAITING[step] };
    const { pagesRead, pageCount } = progress;
    return {
        title:
            pageCount > 1
                ? `Reading page ${Math.min(pagesRead + 1, pageCount)} of ${pageCount}…`
                : WAITING.queued.title,
        message: MAY_LEAVE,
        share: SHARE_BEFORE_PAGES + ((1 - SHARE_BEFORE_PAGES) * (pagesRead + 0.5)) / (pageCount + 1),
    };
}

/** The `title` and `message` for a reading that gave no lines. */
export function failureWords({ stage, failure }) {
    if (stage !== 'header-only') return { title: 'Could not read invoice', message: failure?.message };
    return !failure || failure.code === 'header-only'
        ? {
              title: 'This code holds no lines',
              message: 'What it says of the invoice is kept. Add the lines from the paper or its PDF.',
          }
        : { title: 'Could not fetch the lines', message: failure.message };
}
