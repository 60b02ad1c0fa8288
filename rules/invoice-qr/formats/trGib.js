import { eitherDate, nationalTaxNumber } from '../fields.js';

// Issuers print broken JSON (missing commas, stray spaces, other quotes), so pairs are picked out singly.
function valueOf(name, text) {
    const pair = new RegExp(`[{,\\s"']${name} *["']?\\s?:\\s*(?:"([^"]*)"|'([^']*)'|([\\w./-]+))`, 'i');
    const [, doubleQuoted, singleQuoted, bare] = pair.exec(text) ?? [];
    return (doubleQuoted ?? singleQuoted ?? (bare === 'null' ? '' : bare))?.trim();
}

export const trGib = {
    id: 'tr-gib',
    country: 'Türkiye',
    read({ text }) {
        if (!text.startsWith('{')) return null;
        const compact = text.replace(/\s+/g, ' ');
        const [vat, number, ettn, date] = ['vkntckn', 'no', 'ettn', 'tarih'].map((name) =>
            valueOf(name, compact),
        );
        if (!vat || !number || !ettn) return null;
        return {
            invoiceNumber: number,
            supplierVat: nationalTaxNumber(vat, 'TR'),
            invoiceDate: eitherDate(date),
        };
    },
};
