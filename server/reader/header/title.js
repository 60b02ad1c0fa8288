import { bestOf, wordsBefore } from './sheet.js';

const SHORTEST_TITLE = 5;
const AND = /^ ?(and|und|et|en|e|y|i|και|[&+/]) ?$/iu;

/** What the paper calls itself, as its most prominent such label; `of` is invoice, credit or delivery. */
export function findTitle(sheet) {
    const candidates = sheet.labels
        .filter(({ field, of }) => field !== 'date' && ['invoice', 'credit', 'delivery'].includes(of))
        .filter(
            (label) =>
                label.key.length >= SHORTEST_TITLE &&
                wordsBefore(label).length <= 1 &&
                label.phrase.words.length <= 10,
        )
        .map((label) => {
            const { phrase, field, of } = label;
            const size = Math.min(3, phrase.size / sheet.usualSize);
            // An invoice often cites its delivery note, and a credit note its invoice, but seldom the other way round.
            const rank = { credit: 1.2, invoice: 1, delivery: 0 }[of];
            // A bare "Delivery note" may instead label the number of one that is cited.
            const standsAlone =
                field === 'title' &&
                phrase.text.length === label.end - label.start &&
                phrase.text === phrase.text.toUpperCase() &&
                !sheet.rightOf(phrase) &&
                !/^\S*\d/.test(sheet.below(phrase, 1)?.text);
            return {
                ...label,
                score:
                    3 * size +
                    rank +
                    (field === 'title' ? 0.5 : 0) +
                    (standsAlone ? 0.8 : 0) -
                    4 * sheet.depthOf(phrase),
            };
        });
    return bestOf(candidates, 2.5);
}

/** How well a label's subject fits this paper, from 0 to 1. */
export function relevanceOf({ of }, title) {
    if (of === (title?.of ?? 'invoice')) return 1;
    // Some papers are two in one: "Delivery note / Invoice".
    const { text, labels = [] } = title?.phrase ?? {};
    const second = labels.find((label) => label.of === of);
    if (second && (!/\d/.test(text) || AND.test(text.slice(title.end, second.start)))) return 0.8;
    return { document: 0.85, invoice: 0.4, credit: 0.3, delivery: title ? 0.15 : 0.6 }[of] ?? 0;
}
