// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ς: 'σ', ß: 'ss', ł: 'l', ø: 'o', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe' };

/** One line of text: control characters and runs of spaces become a single space. */
export const tidyText = (text) =>
    String(text ?? '')
        .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
        .trim();

/** A code or address without the marks that come along unseen when it is copied from a page or a contact. */
export const withoutUnseen = (text) => text.replace(/\p{Cf}/gu, '');

/** Text without letter case, accents or stray spaces, for comparing and searching. */
export function foldText(text) {
    const tidy = tidyText(text);
    // Most text is plain, and on Android each `normalize` is a slow call out of Hermes into Java.
    if (!/[^ -~]/.test(tidy)) return tidy.toLowerCase();
    return tidy
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .toLowerCase()
        .replace(/[ςßłøđıæœ]/g, (letter) => PLAIN_LETTERS[letter]);
}

export const searchWords = (search) => foldText(search).split(' ').filter(Boolean);

/** A test that passes when each word of `search` occurs somewhere in the texts given to it. */
export function searchFor(search) {
    const words = searchWords(search);
    return (...texts) => {
        if (!words.length) return true;
        const haystack = foldText(texts.join(' '));
        return words.every((word) => haystack.includes(word));
    };
}
