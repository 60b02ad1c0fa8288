import { AMOUNT_FIELDS } from '../invoiceLines.js';

/**
 * What a person has done to a draft. It lies over the reading and never copies it, so it stays small and a
 * new reading cannot overwrite it. Rows are named by their `key`.
 */
export const NO_EDITS = {
    /** The supplier, number and date, where they were typed. */
    details: {},
    /** Lines added by hand. */
    typed: [],
    /** By key, the fields that were corrected. A line that was only confirmed has none. */
    changed: {},
    /** By key, false for a deleted line and true for a left-out row that was brought back. */
    counted: {},
    /** `{ id, isUsed }`: whether that reading's lines stand beside the typed ones. */
    reading: null,
};

// Fields that only make sense together are stored together.
const FIELD_GROUPS = [['code', 'description'], ['barcode'], AMOUNT_FIELDS];

function differences(row, fields) {
    const differs = (name) => name in fields && fields[name] !== (row[name] ?? null);
    const names = FIELD_GROUPS.filter((group) => group.some(differs)).flat();
    const changes = Object.fromEntries(names.map((name) => [name, fields[name] ?? null]));
    return row.unit === 'pcs' && row.wasInCases && fields.unit === 'case'
        ? { ...changes, staysInCases: true }
        : changes;
}

const setCounted = (edits, { key }, isCounted) => ({
    ...edits,
    counted: { ...edits.counted, [key]: isCounted },
});

/** Each takes the edits so far and gives the next. */
export const draftEdits = {
    /** Only what differs from the `shown` details is kept, so that a reading can still fill in the rest. */
    setDetails(edits, shown, fields) {
        const typed = Object.entries(fields).filter(([name, value]) => value !== shown[name]);
        return { ...edits, details: { ...edits.details, ...Object.fromEntries(typed) } };
    },

    /** `besideReading` is the id of the reading whose lines the person had before them, if any. */
    addLine: (edits, fields, besideReading) => ({
        ...edits,
        typed: [...edits.typed, { ...fields, key: `typed ${edits.typed.length}`, isTyped: true }],
        reading: besideReading ? { id: besideReading, isUsed: true } : edits.reading,
    }),

    correctLine: (edits, row, fields) => ({
        ...edits,
        changed: { ...edits.changed, [row.key]: { ...edits.changed[row.key], ...differences(row, fields) } },
    }),

    deleteLine: (edits, row) => setCounted(edits, row, false),

    bringBack: (edits, row) => setCounted(edits, row, true),

    /** Answers the offer of a late reading with 'read', 'both' or 'typed': the lines to go on with. */
    chooseLines: (edits, readingId, choice) => ({
        ...(choice === 'read' ? edits.typed.reduce(draftEdits.deleteLine, edits) : edits),
        reading: { id: readingId, isUsed: choice !== 'typed' },
    }),

    /** Takes that answer back, and with it the `typed` rows that it replaced. */
    chooseAgain: (edits, typed) => ({ ...typed.reduce(draftEdits.bringBack, edits), reading: null }),
};
