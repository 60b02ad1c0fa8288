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

/** An address for showing, which may break before its @, a dot in the name, or a dot after a long domain. */
export const breakable = (email) => email.replace(/@|\.(?=.*@)|(?<=\w{10})\./g, '\u200b$&');
