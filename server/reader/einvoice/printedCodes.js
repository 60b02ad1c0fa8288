import { group } from 'd3-array';
import { isTrusted, keyOf } from '../repeats/compareLines.js';

const SHORTEST_NAME = 4;

/** The smaller profiles have no place for an article code, and many programs print barcodes that they do not export. */
export const lacksCodes = ({ lines }) =>
    lines.length > 0 && ['code', 'barcode'].some((field) => lines.every((line) => !line[field]));

const shareName = (a, b) =>
    Math.min(a.length, b.length) >= SHORTEST_NAME && (a.startsWith(b) || b.startsWith(a));

/** An e-invoice's table, with the codes and barcodes that it lacks taken from the one printed line that fits. */
export function withPrintedCodes(table, printedLines) {
    const byQuantity = group(
        printedLines.map((line) => ({ ...line, name: keyOf(line.description) })),
        ({ quantity }) => quantity,
    );
    const twins = table.lines.map(({ description, quantity, code }) => {
        const name = keyOf(description);
        const fitting = (byQuantity.get(quantity) ?? []).filter((printed) =>
            code && printed.code ? keyOf(code) === keyOf(printed.code) : shareName(name, printed.name),
        );
        return fitting.length === 1 && isTrusted(fitting[0]) ? fitting[0] : null;
    });
    const claims = group(twins, (twin) => twin);
    const lines = table.lines.map((line, at) =>
        twins[at] && claims.get(twins[at]).length === 1
            ? { ...line, code: line.code || twins[at].code, barcode: line.barcode ?? twins[at].barcode }
            : line,
    );
    return { ...table, lines };
}
