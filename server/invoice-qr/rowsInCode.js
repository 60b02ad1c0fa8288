const ONLY_LATIN_1 = /^[ -\xff]*$/;
// What Big5 turns into when a scanner takes it for UTF-8 or Shift JIS.
const MISREAD = /[\ufffd\uff61-\uff9f]/;

/** A scanner that does not know Big5 hands over each of its bytes as one character. */
const fromBig5 = (name) =>
    ONLY_LATIN_1.test(name) ? new TextDecoder('big5').decode(Buffer.from(name, 'latin1')) : name;

/** The rows of a code that no service stands behind. Only Taiwan's holds any. */
export function rowsInCode({ format, lines, hasBig5Names }) {
    if (!lines.length) return { failure: format === 'tw-einvoice' ? 'partial-code' : 'header-only' };
    return {
        rows: lines.map(({ description: name, ...row }) => {
            const description = hasBig5Names ? fromBig5(name) : name;
            const doubt = MISREAD.test(description) && 'The scanner could not read the name’s characters.';
            return { ...row, description, doubt };
        }),
    };
}
