import { compareLines, isTrusted } from '../repeats/compareLines.js';

const DISAGREEMENT = 'The scan’s own text reads this line differently.';

/** Highlights the lines that a second reading of the same scan is sure about, and has otherwise. */
export function crossChecked(table, rival) {
    const { alike } = compareLines(table.lines, rival.lines);
    const disputed = new Set(alike.filter(([, other]) => isTrusted(other)).map(([line]) => line));
    const doubted = (line) => ({
        ...line,
        confidence: Math.min(line.confidence, 0.5),
        doubts: [...line.doubts, DISAGREEMENT],
    });
    return { ...table, lines: table.lines.map((line) => (disputed.has(line) ? doubted(line) : line)) };
}
