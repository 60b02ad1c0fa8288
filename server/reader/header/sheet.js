import { heightOf, middleOf, overlap } from '../table/page/geometry.js';
import { findDates } from './calendar.js';
import { phrasesOf, shareRow } from './phrases.js';

const MOST_HEADLINES = 5;
const SERIES_LABEL = /^ ?(s[eé]ri[ea]s?|σειρ[αά]) \p{L}{1,3} $/iu;

/** Whether the line under a label changes what it means, as "Customer" does under "Number". */
function headsOtherValue({ text, words, labels: [label] }, field) {
    if (!label || (label.start > 0 && words.length > 2) || /\d/.test(text)) return false;
    return label.of === 'other' || label.field === 'party' || (label.field === 'date' && field !== 'date');
}

/** A page as phrases (words that stand close together on a row), with what lies beside and below each. */
export class Sheet {
    constructor({ width, height, origin, words }) {
        Object.assign(this, { width, height, origin });
        this.phrases = phrasesOf(words, origin === 'ocr');
        this.labels = this.phrases.flatMap((phrase) => phrase.labels.map((label) => ({ ...label, phrase })));
        this.usualSize = this.phrases.map(({ size }) => size).sort((a, b) => a - b)[this.phrases.length >> 1];
        this.headlines = this.phrases
            .filter((phrase) => this.prominenceOf(phrase) > 0.3)
            .slice(0, MOST_HEADLINES);
    }

    /** How far down the page a phrase stands, from 0 at the first text to about 1 at the foot. */
    depthOf(phrase) {
        return (phrase.top - this.phrases[0].top) / this.height;
    }

    /** Above where an envelope's window could be. */
    isAtHead(phrase) {
        return phrase.top < 0.1 * this.height;
    }

    isAtFoot(phrase) {
        return phrase.top > 0.85 * this.height;
    }

    /** How much a phrase stands out by its size, from 0 to 1. */
    prominenceOf(phrase) {
        return Math.max(0, Math.min(1, phrase.size / this.usualSize - 1));
    }

    rightOf(phrase) {
        const last = phrase.words.at(-1);
        return this.phrases
            .filter((other) => other.left > last.left && other !== phrase && shareRow(last, other))
            .sort((a, b) => a.left - b.left)[0];
    }

    isInTableRow(phrase) {
        return this.phrases.filter((other) => shareRow(other, phrase)).length >= 4;
    }

    /** Whether a phrase is one of a row of many headings, few of which belong to a header. */
    headsTable(phrase) {
        const row = this.phrases.filter((other) => shareRow(other, phrase));
        return (
            row.length >= 5 &&
            !row.some(({ labels }) => labels.some(({ field }) => ['date', 'party', 'title'].includes(field)))
        );
    }

    /** Whether a phrase stands in a row with a name, many figures and no date, as goods do. */
    isAmongFigures(phrase) {
        const row = this.phrases.filter((other) => shareRow(other, phrase));
        return (
            row.length >= 6 &&
            row.filter(({ text }) => /^[\d.,]+$/.test(text)).length >= 3 &&
            row.some(({ words }) => words.length > 2) &&
            !row.some(({ text }) => findDates(text).length)
        );
    }

    leftOf(phrase) {
        return this.phrases
            .filter((other) => other.left < phrase.left && shareRow(other.words.at(-1), phrase))
            .sort((a, b) => b.left - a.left)[0];
    }

    /** The phrase on the left whose value this one is, as "Name:" is to a name. */
    captionOf(phrase) {
        const neighbour = this.leftOf(phrase);
        if (!neighbour) return null;
        const [label] = neighbour.labels;
        const asksName =
            label?.field === 'name' && label.start === 0 && neighbour.text.length - label.end < 3;
        const isCaption = asksName || neighbour.text.endsWith(':') || phrase.text.startsWith(':');
        return isCaption && phrase.left - neighbour.right < (asksName ? 0.45 : 0.2) * this.width
            ? neighbour
            : null;
    }

    /** The nearest phrase under a box, at most `lines` of its own height away. */
    below(box, lines = 3) {
        const reach = box.bottom + lines * Math.max(heightOf(box), this.usualSize);
        return this.phrases.find(
            (other) =>
                other.top < reach &&
                middleOf(other) > box.bottom &&
                !shareRow(other, box) &&
                overlap(other, box) > 0,
        );
    }

    /** The nearest phrase over this one, as its column's heading would be. */
    above(phrase) {
        return this.phrases.findLast(
            (other) =>
                other.bottom < middleOf(phrase) &&
                other.bottom > phrase.top - 1.5 * phrase.size &&
                overlap(other, phrase) > 0,
        );
    }

    /** The line before this one in a block that is aligned on the left. */
    lineAbove(phrase) {
        return this.phrases.findLast(
            (other) =>
                other.top < phrase.top &&
                other.bottom > phrase.top - phrase.size &&
                Math.abs(other.left - phrase.left) < phrase.size,
        );
    }

    /** The phrases that follow each other under this one, as the lines of an address do. */
    blockUnder(phrase, most = 7) {
        const next = most > 0 && this.below(phrase, 1.6);
        return next
            ? [next, ...this.blockUnder({ ...next, left: phrase.left, right: phrase.right }, most - 1)]
            : [];
    }

    /** Where a label's value may stand: `{place: 'inline' | 'beside' | 'below', phrase, text}`. */
    placesFor(label) {
        const { phrase } = label;
        const rest = phrase.text.slice(label.end);
        const places = [{ place: 'inline', phrase, text: rest }];
        if (/\d/.test(rest.replace(/\(.*?\)/, ''))) return places;
        const beside = this.rightOf(phrase);
        if (beside) {
            places.push({
                place: 'beside',
                phrase: beside,
                text: this.#withParts(beside.text, beside, phrase),
            });
        }
        if (beside && !beside.labels.length && /^\S*\d/.test(beside.text) && this.captionOf(beside)) {
            return places;
        }
        const below = this.#valueBelow(label, beside);
        return below ? [...places, { place: 'below', ...below }] : places;
    }

    #valueBelow({ phrase, field, start, end }, beside) {
        const words = phrase.words.filter((word) => word.end > start && word.start < end);
        const box = { ...words[0], right: words.at(-1).right };
        // In a ruled box, the value may be centred or set to the right under a label on the left.
        const cell = {
            ...box,
            left: phrase.labels.length === 1 ? phrase.left : box.left,
            right: Math.min(phrase.right + 6 * phrase.size, (beside?.left ?? Infinity) - 2 * phrase.size),
        };
        let under = this.below(box) ?? this.below(cell);
        if (under && headsOtherValue(under, field)) return null;
        // The label may run on to a second line, or be repeated there in another language.
        if (
            under &&
            !/\d/.test(under.text) &&
            under.words.length <= 2 &&
            under.top < box.bottom + phrase.size
        ) {
            under = this.below({ ...under, left: box.left, right: box.right }, 1.5);
        }
        if (!under) return null;
        // Values run together too, so each heading takes only the words in its own column.
        const isShared =
            phrase.labels.length > 1 ||
            under.left < box.left - 8 * phrase.size ||
            under.left < this.leftOf(phrase)?.right;
        const first = (isShared && under.words.find((word) => word.right > box.left)) || under.words[0];
        const next = under.words.find(
            (word) => word.start > first.start && word.left > beside?.left - phrase.size / 2,
        );
        const text = under.text.slice(first.start, next?.start).trimEnd();
        return { phrase: under, text: this.#withParts(text, under, box) };
    }

    /** A short series, or a day and a month, may stand a little apart from the rest of their value. */
    #withParts(text, phrase, heading) {
        const next = /^\d\d?$/.test(phrase.text) && this.rightOf(phrase);
        const isPart =
            next &&
            /^\d+$/.test(next.text) &&
            (overlap(next, heading) > 0 || next.left - phrase.right < 1.2 * phrase.size);
        return isPart ? this.#withParts(`${text} ${next.text}`, next, heading) : text;
    }
}

/** The candidate with the highest score, if any reaches `least`. The earlier one wins a tie. */
export const bestOf = (candidates, least) =>
    candidates.reduce(
        (best, next) => (next.score >= least && next.score > (best?.score ?? -Infinity) ? next : best),
        null,
    );

/** The words between a label and whatever ends the field before it: "Your" in "Tel 123 Your ref". */
export const wordsBefore = ({ phrase, start }) =>
    phrase.text
        .slice(0, start)
        .split(/\d\S*|[:;,|·•]|\s[-–—/]\s|(?<=\p{L}{2}\.?)\/\s*$/u)
        .at(-1)
        .replace(SERIES_LABEL, '')
        .match(/\p{L}[\p{L}./]+/gu) ?? [];

/** The label that stands right before this one in its phrase, if any. */
export const labelBefore = ({ phrase, start }) =>
    phrase.labels.findLast(
        (other) => other.end <= start && !/[\p{L}\d]| [/|] /u.test(phrase.text.slice(other.end, start)),
    );
