import { tidyText } from '@tallybay/rules';
import { splitRuns } from '../table/lists.js';
import { centreOf, heightOf, overlap, widthOf } from '../table/page/geometry.js';
import { findLabels } from './labels.js';

// No real header comes near these; they keep a hostile page from taking quadratic time.
const MOST_WORDS = 4000;
const LONGEST_WORD = 200;

const LEAST_SPACED_LETTERS = 5;

export const shareRow = (a, b) =>
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5 * Math.min(heightOf(a), heightOf(b));

function continues(last, word) {
    const [small, large] = [heightOf(last), heightOf(word)].sort((a, b) => a - b);
    const gap = word.left - last.right;
    // On a typewriter or a till, one space is as wide as a letter.
    const letter = Math.min(small, (widthOf(last) + widthOf(word)) / (last.text.length + word.text.length));
    return (
        gap < Math.max(0.9 * small, 1.5 * letter) &&
        gap > -small &&
        large < 2.2 * small &&
        shareRow(last, word)
    );
}

/** OCR gives a title such as "I N V O I C E" as one word for each letter. */
function withoutLetterSpacing(words) {
    const isLetter = ({ text }) => /^\p{L}$/u.test(text);
    return splitRuns(words, (word, before) => !isLetter(word) || !isLetter(before)).flatMap((run) =>
        run.length < LEAST_SPACED_LETTERS
            ? run
            : { ...run[0], right: run.at(-1).right, text: run.map(({ text }) => text).join('') },
    );
}

function toPhrase(words, isOcr) {
    let start = 0;
    const text = words.map((word) => word.text).join(' ');
    return {
        text,
        words: words.map((word) => ({ ...word, start, end: (start += word.text.length + 1) - 1 })),
        labels: findLabels(text, isOcr),
        left: words[0].left,
        right: words.at(-1).right,
        top: words[0].top,
        bottom: words[0].bottom,
        size: words.reduce((sum, word) => sum + heightOf(word), 0) / words.length,
        confidence: Math.min(...words.map((word) => word.confidence)),
    };
}

/** Headings of narrow boxes run together, as in "DATE CUSTOMER INVOICE". The values under them show where to cut. */
function partedHeadings(phrase, allWords, isOcr) {
    if (phrase.labels.length < 2 || /[\d:]/.test(phrase.text)) return phrase;
    const under = allWords.filter(
        (word) =>
            word.top > phrase.top + phrase.size / 2 &&
            word.top < phrase.bottom + 1.5 * phrase.size &&
            overlap(word, phrase) > 0,
    );
    const values = under.filter((word) => shareRow(word, under[0]));
    if (!values.every(({ text }) => /\d/.test(text))) return phrase;

    const { words } = phrase;
    const cuts = values.slice(1).flatMap((value, index) => {
        const misfit = (at) =>
            Math.abs(words[at].left - value.left) - 20 * (words[at].left - words[at - 1].right);
        return [...words.keys()]
            .filter(
                (at) =>
                    at > 0 && words[at].left > centreOf(values[index]) && words[at].left < centreOf(value),
            )
            .sort((a, b) => misfit(a) - misfit(b))
            .slice(0, 1);
    });
    return [0, ...cuts].map((from, index) => toPhrase(words.slice(from, cuts[index]), isOcr));
}

/** Words are chained to their left neighbours, so a phrase may slope as it does in a photo. */
export function phrasesOf(words, isOcr) {
    const tidied = words
        .slice(0, MOST_WORDS)
        .map((word) => ({ ...word, text: tidyText(word.text.slice(0, LONGEST_WORD)) }))
        .filter(({ text }) => text)
        .sort((a, b) => a.left - b.left);
    const chains = [];
    for (const word of tidied) {
        const chain = chains.findLast(
            (open) => word.left - open.at(-1).right < 1.5 * heightOf(word) && continues(open.at(-1), word),
        );
        if (chain) chain.push(word);
        else chains.push([word]);
    }
    return chains
        .flatMap((chain) => partedHeadings(toPhrase(withoutLetterSpacing(chain), isOcr), tidied, isOcr))
        .filter(({ text }) => /[\p{L}\d#]/u.test(text))
        .sort((a, b) => a.top - b.top);
}
