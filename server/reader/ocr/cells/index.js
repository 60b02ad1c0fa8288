import { heightOf, overlap, widthOf } from '../../table/page/geometry.js';
import { withoutBackground } from './background.js';
import { intersect, sharedRows } from './boxes.js';
import { eraseDashedRules } from './dashedRules.js';
import { restoreHeading } from './headings.js';
import { joinIntoRuns, partIntoCells } from './joinAndPart.js';
import { letterBoxes } from './letterBoxes.js';
import { withoutProse } from './prose.js';
import { findSidewaysText } from './sideways.js';
import { findMarks, findStrays } from './strays.js';

function survey(ink, { page, cores, letterHeight }) {
    const boxes = cores.flatMap(
        (core) => restoreHeading(ink, page, core, letterHeight) ?? letterBoxes(ink, core, letterHeight),
    );
    return { boxes, marks: findMarks(ink, boxes) };
}

const isPieceOf = (cell, other) =>
    sharedRows(cell, other) > heightOf(cell) / 3 &&
    overlap(cell, other) > widthOf(cell) / 2 &&
    widthOf(other) > widthOf(cell) &&
    heightOf(other) < 2 * heightOf(cell);

/**
 * Cuts a straightened page into cells: runs of text with no rule or wide blank inside, boxed from the top of
 * their tall letters to their baseline. Gives them with the page's bare ink, from which they are to be read.
 */
export function findCells(straightened) {
    const { page, cores, letterHeight } = straightened;
    const ink = withoutBackground(page, letterHeight);
    const first = survey(ink, straightened);
    const { boxes, marks } = eraseDashedRules(ink, first, letterHeight) ? survey(ink, straightened) : first;

    const sideways = findSidewaysText(cores, boxes, letterHeight);
    const isSideways = (cell) =>
        sideways.some((area) => intersect(area, cell) && widthOf(cell) < 2 * widthOf(area));
    const runs = joinIntoRuns([...boxes, ...findStrays(marks, boxes, letterHeight)], marks);
    const cells = withoutProse(runs.map((run) => ({ ...run, cells: partIntoCells(run, ink, page) })))
        .flatMap((run) => run.cells)
        .filter((cell) => !isSideways(cell));
    return { ink, cells: cells.filter((cell) => !cells.some((other) => isPieceOf(cell, other))) };
}
