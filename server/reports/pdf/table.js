import { describeReportLine, formatQuantity } from '@tallybay/rules';
import { INK, lookOf } from './look.js';
import { PAGE } from './Paper.js';

const PADDING = 5;
const TITLE_HEIGHT = 20;
const HEADINGS_HEIGHT = 20;
const GAP_ABOVE = 22;

const COLUMNS = [
    { heading: 'Code', share: 80 },
    { heading: 'Product', share: 184 },
    { heading: 'State', share: 45 },
    { heading: 'Unit', share: 34 },
    { heading: 'Expected', share: 57, align: 'right' },
    { heading: 'Received', share: 57, align: 'right' },
    { heading: 'Difference', share: 58, align: 'right' },
].map((column, place, all) => ({
    ...column,
    x: all.slice(0, place).reduce((x, { share }) => x + share, PAGE.left + PADDING),
    width: column.share - 2 * PADDING,
}));

const aside = (text) => ({ text, size: 7.5, color: INK.muted });

// A long figure shrinks, since one broken over two lines would be misread.
const figure = (text, look) => ({ text, size: Math.min(9, 78 / text.length), ...look });

function cellsOf(line) {
    const { state, expected, received, difference } = describeReportLine(line);
    const { label, color } = lookOf(state);
    const cases =
        line.billedCases && line.packSize && `${formatQuantity(line.billedCases)} × ${line.packSize}`;
    return [
        [{ text: line.code }, aside(line.barcode)],
        [{ text: line.description }, line.note && { text: `Note: ${line.note}`, size: 8, color: INK.brand }],
        [{ text: label, size: 8.5, bold: true, color }],
        [{ text: line.unit, color: INK.muted }],
        [figure(expected), aside(cases)],
        [figure(received)],
        [figure(difference, state === 'correct' ? { color: INK.muted } : { bold: true, color })],
    ];
}

function drawHeadings(paper, title) {
    paper.write([{ text: title, size: 11, bold: true }], { x: PAGE.left, width: PAGE.inner }, paper.y);
    paper.y += TITLE_HEIGHT;
    paper.panel({ height: HEADINGS_HEIGHT, radius: 4 }, INK.sunken);
    for (const column of COLUMNS) {
        paper.write(
            [{ text: column.heading, size: 8, bold: true, color: INK.muted }],
            column,
            paper.y + PADDING,
        );
    }
    paper.y += HEADINGS_HEIGHT;
}

/** Lines under a title. A row is never split, and the headings repeat on each page. */
export function drawTable(paper, title, lines) {
    lines.forEach((line, place) => {
        const cells = cellsOf(line);
        const height =
            Math.max(...cells.map((texts, at) => paper.heightOf(texts, COLUMNS[at]))) + 2 * PADDING - 1;
        if (place === 0) {
            paper.y += GAP_ABOVE;
            if (!paper.hasRoomFor(TITLE_HEIGHT + HEADINGS_HEIGHT + height)) paper.turn();
            drawHeadings(paper, `${title} (${formatQuantity(lines.length)})`);
        } else if (!paper.hasRoomFor(height)) {
            paper.turn();
            drawHeadings(paper, `${title}, continued`);
        }
        cells.forEach((texts, at) => paper.write(texts, COLUMNS[at], paper.y + PADDING));
        paper.y += height;
        paper.rule();
    });
}
