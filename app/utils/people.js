export const ROLES = {
    manager: {
        label: 'Manager',
        icon: 'shield-checkmark',
        tone: 'extra',
        detail: 'Also reopens receipts and looks after the team, suppliers and box links.',
    },
    receiver: {
        label: 'Receiver',
        icon: 'barcode',
        tone: 'brand',
        detail: 'Loads invoices, scans goods, closes receipts and sends reports.',
    },
};

/** An address for showing, which breaks before its @ or a dot in the name when it is too long for the line. */
export const breakable = (email) => email.replace(/@|\.(?=.*@)/g, '\u200b$&');
