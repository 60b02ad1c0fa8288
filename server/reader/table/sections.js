import { openingOf } from './page/rows.js';

const TITLE_ROWS = 2;
const MOST_WORDS_IN_A_TITLE = 4;
const REASON_BY_TITLE = { returns: 'return', outstanding: 'not-shipped' };

/** The same for a heading that is repeated, in the same place, on a later page of a PDF. */
function signatureOf({ rows }) {
    const words = rows.flatMap((row) =>
        row.tokens.map((token) => token.spelling + Math.round(token.left / row.height)),
    );
    return [rows[0].isOcr ? rows[0].page : '', ...words].join(' ');
}

/** Why the items under a row are left out, if it is a title such as "Returns" or "Back orders". */
export function reasonInTitle({ tokens }) {
    if (tokens.length > MOST_WORDS_IN_A_TITLE || tokens.some((token) => token.kind === 'number'))
        return undefined;
    return tokens.map((_, at) => REASON_BY_TITLE[openingOf(tokens.slice(at))]).find(Boolean);
}

function reasonAbove(heading, rows) {
    const [{ index, page }] = heading.rows;
    return rows
        .slice(Math.max(0, index - TITLE_ROWS), index)
        .filter((row) => row.page === page)
        .map(reasonInTitle)
        .find(Boolean);
}

const isComplete = ({ topics }) => topics.has('name') && topics.has('count');
const replaces = (later, heading) =>
    later.topics.size >= heading.topics.size || (isComplete(later) && later.topics.size > 2);

/**
 * The stretches of rows that each heading of goods governs, with those of a repeated heading together.
 * A stretch runs on over the pages of a PDF. It stops at the edge of a photo, since the next is framed anew.
 * @returns {{heading: object, stretches: object[][], reason?: string}[]}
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
        const reason = sections.size > 0 ? reasonAbove(heading, rows) : undefined;
        const key = `${reason} ${signatureOf(heading)}`;
        if (!sections.has(key)) sections.set(key, { heading, stretches: [], reason });
        sections.get(key).stretches.push(stretch);
    }
    return [...sections.values()];
}
