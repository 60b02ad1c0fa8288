import { PREPOSITIONS } from './nameWords.js';
import { bestOf } from './sheet.js';

const REACH_IN_LINES = 14;

/** "Bill to" heads a block when it stands alone, before a colon or with its translation; not in a sentence. */
function isHeading({ field, start, end, key, phrase }, sheet) {
    if (field !== 'party' || /[\p{L}\d]/u.test(phrase.text.slice(0, start))) return false;
    const rest = phrase.text.slice(end);
    if (rest === '.' && /^\p{Ll}/u.test(phrase.text)) return false;
    // "Customer: 1175" gives an account number.
    const isAccount = ({ place, text, phrase: value }) =>
        /^[\s:.]*(?!GLN)\p{Lu}{0,3}[\d\s-]{3,}$/u.test(text) &&
        (place !== 'beside' || value.left - phrase.right < 0.15 * sheet.width);
    if (sheet.placesFor({ phrase, start, end }).some(isAccount)) return false;
    return (
        /^[\s.)]*([:/(]|$)/.test(rest) ||
        (key.length > 5 && /^[\s.]+\p{Lu}/u.test(rest) && /[\s.]/.test(phrase.text.slice(start, end)))
    );
}

function prepositionIn(phrase) {
    const [first] = phrase.labels;
    const from = first?.field === 'title' && first.start === 0 ? first.end : 0;
    const rest = phrase.text.slice(from);
    const of = Object.keys(PREPOSITIONS).find((party) => PREPOSITIONS[party].test(rest));
    return of && !/\d/.test(rest) ? { of, phrase, start: 0, end: from + rest.indexOf(':') } : [];
}

/** Tells whose block of the page a phrase is in, from headings such as "Seller" and "Bill to". */
export class Parties {
    constructor(sheet) {
        this.sheet = sheet;
        this.headings = [
            ...sheet.labels.filter((label) => isHeading(label, sheet)),
            ...sheet.phrases.filter((phrase) => sheet.depthOf(phrase) < 0.35).flatMap(prepositionIn),
        ];
    }

    /** The heading that governs a phrase, with a `score` that falls from 1 with distance; or null. */
    headingOver(phrase) {
        const { usualSize, width } = this.sheet;
        const candidates = this.headings.map((heading) => {
            const lines = (phrase.top - heading.phrase.top) / (1.3 * usualSize);
            const indent = (phrase.left - heading.phrase.left) / width;
            // Values stand to the right of their labels; only a centred heading has its block to the left.
            const sideways =
                indent >= 0
                    ? 70 * Math.max(0, indent - 0.2) + 4 * indent
                    : 15 * -indent + 70 * Math.max(0, -indent - 0.15);
            return { ...heading, score: lines < -0.4 ? 0 : 1 - (lines + sideways) / REACH_IN_LINES };
        });
        return bestOf(candidates, 0.05);
    }

    /** From 1, surely the seller's, to -1, surely someone else's. */
    leaningOf(phrase) {
        const heading = this.headingOver(phrase);
        if (!heading) return 0;
        return heading.of === 'seller' ? heading.score : -heading.score;
    }
}
