import { findDates } from './calendar.js';
import { linksToDate } from './labels.js';
import { STREET } from './nameWords.js';
import { bestOf, labelBefore, wordsBefore } from './sheet.js';
import { relevanceOf } from './title.js';

// Terms of sale speak of "the invoice date" and go on to cite the date of a law.
const SENTENCE_WORDS = 15;
const PLACE_DOUBT = { inline: 0, beside: 0.3, below: 0.8, column: 4 };

/** After a label, "20260209" and "09 02 2026" are dates too. */
const withMarks = (text) =>
    text
        .replace(/^[ .:]*(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
        .replace(/^[ .:]*(\d\d?) (\d\d?) (20\d\d|\d\d)$/, '$1/$2/$3');

/** A label's worth; below 0 if it names another date, such as the day that payment is due. */
function scoreLabel(label, sheet, title) {
    const { of, phrase, end } = label;
    const qualifier = phrase.text.slice(end).match(/^[^\d:/]*/)[0];
    const isOther = of === 'other' || labelBefore(label)?.field === 'other';
    if (isOther) return -5;
    if (of) return 2 + 9 * relevanceOf(label, title);
    // In "Order no. 12, date 3 May" the date is the order's.
    const neighbour = sheet.leftOf(phrase);
    const earlier =
        neighbour && phrase.left - neighbour.right < 0.1 * sheet.width && /\d/.test(neighbour.text)
            ? neighbour.labels
            : [];
    const subject = [...earlier, ...phrase.labels.filter((other) => other.end <= label.start)].findLast(
        (other) => ['number', 'title'].includes(other.field) && other.of,
    );
    if (subject) return 4.5 + 5.5 * relevanceOf(subject, title);
    const isQualified =
        phrase.labels.length === 1 &&
        /\p{L}{3}/u.test(qualifier) &&
        !findDates(phrase.text.slice(end)).some(({ start }) => start < 4);
    return wordsBefore(label).length || isQualified ? 4 : 7.5;
}

/** The day the invoice was issued, as YYYY-MM-DD, or null. */
export function findDate(sheet, { title, number, isMonthFirst }) {
    const datesIn = (text) => findDates(withMarks(text), isMonthFirst);
    const labelled = sheet.labels
        .filter(({ field, phrase }) => field === 'date' || (field === 'other' && !STREET.test(phrase.text)))
        .flatMap((label) => {
            const found = sheet.placesFor(label).filter(({ text }) => datesIn(text).length);
            // A far neighbour on the row belongs to another box when there is a date right under the label.
            const isFar = ({ place, phrase }) =>
                place === 'beside' && phrase.left - label.phrase.right > 0.25 * sheet.width;
            const isClaimed = ({ place, phrase, text }) =>
                place !== 'inline' && phrase.labels.some(({ end }) => end <= datesIn(text)[0].start);
            const [spot] = found.filter((one) => !isClaimed(one)).sort((a, b) => isFar(a) - isFar(b));
            if (!spot) return [];
            // A weekly invoice has a column of the days on which its goods came.
            const isColumn =
                spot.place === 'below' && !label.of && datesIn(sheet.below(spot.phrase)?.text ?? '').length;
            return {
                value: datesIn(spot.text)[0].date,
                phrase: spot.phrase,
                score: scoreLabel(label, sheet, title) - PLACE_DOUBT[isColumn ? 'column' : spot.place],
            };
        });

    const unlabelled = sheet.phrases.flatMap((phrase) => {
        const isNumbered = phrase === number?.phrase;
        const text = isNumbered ? (phrase.text.split(number.value).findLast(Boolean) ?? '') : phrase.text;
        return findDates(text, isMonthFirst)
            .filter(
                ({ date }) =>
                    !labelled.some(
                        (one) =>
                            one.phrase === phrase && one.value === date && !(isNumbered && one.score < 0),
                    ),
            )
            .map(({ date, start }) => {
                const followsNumber =
                    number &&
                    (isNumbered || phrase === sheet.rightOf(number.phrase)) &&
                    linksToDate(text.slice(0, start));
                // "Delivery note 81 of 3 May" dates another paper.
                const isCited =
                    !isNumbered &&
                    phrase.labels.some(
                        (label) =>
                            label.end <= start &&
                            ['title', 'number'].includes(label.field) &&
                            label.of &&
                            relevanceOf(label, title) < 0.7,
                    );
                return { value: date, phrase, score: (followsNumber ? 8 : 4) - (isCited ? 1.5 : 0) };
            });
    });

    const anchor = (number ?? title)?.phrase;
    const distanceOf = (phrase) =>
        anchor ? Math.abs(phrase.top - anchor.top) / sheet.height : sheet.depthOf(phrase);
    const candidates = [...labelled, ...unlabelled].map((one) => ({
        ...one,
        score: one.score - 4 * distanceOf(one.phrase) - (one.phrase.words.length > SENTENCE_WORDS ? 5 : 0),
    }));
    return bestOf(candidates, 0)?.value ?? null;
}
