import { openingOf } from './page/rows.js';

const TITLE_ROWS = 2;
const MOST_WORDS_IN_A_TITLE = 5;

/** The same for a heading that is repeated, in the same place, on a later page of a PDF. */
function signatureOf({ rows }) {
    const words = rows.flatMap((row) =>
        row.tokens.map((token) => token.spelling + Math.round(token.left / row.height)),
    );
    return [rows[0].isOcr ? rows[0].page : '', ...words].join(' ');
}

function isTitledReturns(heading, rows) {
    const [{ index, page }] = heading.rows;
    return rows
        .slice(Math.max(0, index - TITLE_ROWS), index)
        .filter((row) => row.page === page && row.tokens.length <= MOST_WORDS_IN_A_TITLE)
        .some((row) => row.tokens.some((token) => openingOf([token]) === 'returns'));
}

const isComplete = ({ topics }) => topics.has('name') && topics.has('count');
const replaces = (later, heading) =>
    later.topics.size >= heading.topics.size || (isComplete(later) && later.topics.size > 2);

/**
 * The stretches of rows that each heading of goods governs, with those of a repeated heading together.
 * A stretch runs on over the pages of a PDF. It stops at the edge of a photo, since the next is framed anew.
 * @returns {{heading: object, stretches: object[][], isReturns: boolean}[]}
 */
export function findSections(rows, headings) {
    const openers = headings.filter((heading) => heading.opensItems);
    const openerAt = new Map(openers.map((heading) => [heading.rows[0], heading]));
    const sections = new Map();
    for (const heading of openers) {
        const last = heading.rows.at(-1);
        const stretch = [];
        for (let at = last.index + 1; at < rows.length; at += 1) {
            const row = rows[at];
            if (row.page !== last.page && (row.isOcr || last.isOcr)) break;
            if (openerAt.has(row) && replaces(openerAt.get(row), heading)) break;
            stretch.push(row);
        }
        const isReturns = sections.size > 0 && isTitledReturns(heading, rows);
        const key = `${isReturns} ${signatureOf(heading)}`;
        if (!sections.has(key)) sections.set(key, { heading, stretches: [], isReturns });
        sections.get(key).stretches.push(stretch);
    }
    return [...sections.values()];
}
