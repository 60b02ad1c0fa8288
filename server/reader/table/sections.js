import { reasonInHeading, reasonInTitle } from './page/openings.js';

const TITLE_ROWS = 2;

/** The same for a heading that is repeated, in the same place, on a later page. */
const signatureOf = ({ rows }) =>
    rows
        .flatMap((row) => row.tokens.map((token) => token.spelling + Math.round(token.left / row.height)))
        .join(' ');

/** Whether a later heading starts another table. A lesser one, as over an item's lots, does not. */
const replaces = ({ topics }, heading) =>
    topics.size >= heading.topics.size || (topics.has('name') && topics.has('count') && topics.size > 2);

/**
 * The stretches of a sheet's rows that each heading of goods governs, with those of a repeated heading together.
 * `reason` is set where a title says that a later table's goods are not in the delivery.
 * @returns {{heading: object, stretches: object[][], reason?: string}[]}
 */
export function findSections(rows, headings) {
    const openers = headings.filter((heading) => heading.opensItems);
    const openerAt = new Map(openers.map((heading) => [heading.rows[0], heading]));
    const sections = new Map();
    rows.forEach((row, at) => {
        const heading = openerAt.get(row);
        if (!heading) return;
        const start = at + heading.rows.at(-1).index - row.index + 1;
        let end = start;
        while (
            end < rows.length &&
            !(openerAt.has(rows[end]) && replaces(openerAt.get(rows[end]), heading))
        ) {
            end += 1;
        }

        const titles = rows.slice(Math.max(0, at - TITLE_ROWS), at).filter(({ page }) => page === row.page);
        const reason =
            heading === openers[0]
                ? undefined
                : (titles.map(reasonInTitle).find(Boolean) ??
                  (heading.rows.length === 1 ? reasonInHeading(row) : undefined));
        const key = `${reason} ${signatureOf(heading)}`;
        if (!sections.has(key)) sections.set(key, { heading, stretches: [], reason });
        sections.get(key).stretches.push(rows.slice(start, end));
    });
    return [...sections.values()];
}
