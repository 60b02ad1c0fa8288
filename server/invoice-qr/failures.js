const MESSAGES = {
    'not-an-invoice': 'Not an invoice QR',
    'header-only': 'This kind of code holds no lines, and there is no service to ask for them.',
    'partial-code': 'This code does not hold all of the invoice’s lines.',
    slow: 'The invoice service took too long to answer.',
    unavailable: 'The invoice service is not answering at the moment.',
    'not-found': 'The invoice service does not have this invoice. A new one can take some minutes to appear.',
    refused: 'The invoice service refused to hand over this invoice.',
    redirected: 'The invoice service pointed to an address that Tallybay does not follow.',
    'too-large': 'The invoice service’s answer is too large to read.',
    changed: 'The invoice service answered in a form that Tallybay cannot read.',
    'other-invoice': 'The invoice service answered with a different invoice from the one in the code.',
    empty: 'The invoice service lists no goods for this invoice.',
};

/** Why a code gave no lines. The words are fixed, since a link in them would open the invoice to anyone. */
export const failureOf = (code) => ({ code, message: MESSAGES[code] });
