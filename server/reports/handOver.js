const isPassing = ({ responseCode }) => !(responseCode >= 500);

const listed = (refusals) =>
    refusals.map(({ recipient, responseCode }) => `${recipient} (${responseCode})`).join(', ');

function outcomeByAddress(accepted, refusals) {
    const deferred = refusals.filter(isPassing);
    const refused = refusals.filter((refusal) => !isPassing(refusal));
    const sentences = [
        refused.length && `The mail server refused ${listed(refused)}.`,
        deferred.length && `The mail server could not take mail for ${listed(deferred)}.`,
    ];
    return { accepted, error: sentences.filter(Boolean).join(' ') || null, mayPass: deferred.length > 0 };
}

// The server's own words can name its accounts and hosts, so users see only its code.
function describeFault(fault) {
    const code = fault.responseCode;
    if (!code) return 'The mail server could not be reached.';
    if (isPassing(fault)) return `The mail server could not take the mail (${code}).`;
    return fault.code === 'EMESSAGE'
        ? `The mail server refused the mail (${code}).`
        : `The mail server refused Tallybay as a sender (${code}). Tell whoever runs your Tallybay server.`;
}

/** Gives a mail to the SMTP server: who was `accepted`, the `error` if not all, and whether it `mayPass`. */
export async function handOver({ mailer, log }, mail) {
    try {
        const { accepted, rejectedErrors = [] } = await mailer.sendMail(mail);
        return outcomeByAddress(accepted, rejectedErrors);
    } catch (fault) {
        if (fault.rejectedErrors) return outcomeByAddress([], fault.rejectedErrors);
        log.warn({ err: fault }, 'a report could not be mailed');
        return { accepted: [], error: describeFault(fault), mayPass: isPassing(fault) };
    }
}
