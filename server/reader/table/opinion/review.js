import { mean, tally } from '../lists.js';
import { reviewCode } from './code.js';
import { withLikelierCount } from './count.js';
import { withLikelierCode } from './likelierCode.js';
import { reviewName, withLikelierName, withoutStrayRows } from './name.js';
import { placesOf } from './places.js';

function withReviews(items) {
    // What many items share is an order number or a class, and no code.
    const wordsOf = ({ rows }) => [...new Set(rows.flatMap(({ tokens }) => tokens.map(({ text }) => text)))];
    const uses = tally(items.flatMap(wordsOf));
    const isCommon = ({ text }) => uses.get(text) > Math.max(1, items.length / 3);

    const reviews = items.map((item) => {
        const places = placesOf(item);
        return { places, code: reviewCode(item, places, isCommon), name: reviewName(item, places) };
    });
    const usualOf = (part, trait, some = reviews) => mean(some, (review) => review[part][trait]);
    const usualCode = {
        agreement: usualOf('code', 'agreement'),
        support: usualOf(
            'code',
            'support',
            reviews.filter(({ code }) => code.isFound),
        ),
    };
    const usualName = { agreement: usualOf('name', 'agreement') };
    for (const { code, name } of reviews) [code.usual, name.usual] = [usualCode, usualName];
    return items.map((item, at) => ({ ...item, review: reviews[at] }));
}

/**
 * Lets the network mend a table's items where it is clearly right, and gives each its `review` of the `code` and
 * `name`: an `agreement` from 0 to 1, beside the `usual` one of the table.
 */
export const reviewed = (items) =>
    withReviews(
        withReviews(items)
            .map(withLikelierCode)
            .map(withLikelierCount)
            .map(withLikelierName)
            .map(withoutStrayRows),
    );
