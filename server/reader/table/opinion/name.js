import { descriptionOf } from '../items/identity.js';
import { sum } from '../lists.js';
import { heightOf } from '../page/geometry.js';
import { lettersIn, phrasesOf } from '../page/tokens.js';
import { chanceOf, FAINT, LIKELY, meanChanceOf, UNLIKELY } from './chances.js';

// So that a description of which no letter is likely a name does not pass for want of a better one.
const LEAST_LETTERS_MISSED = 0.5;
const LEAST_LETTERS_KEPT = 8;
const LEAST_CHANGE_OF_SIZE = 0.05;
const LEAST_CHARACTERS_OUTDENTED = 4;

/**
 * The share of the likely letters of a name that an item's description has. Where neither spaces nor rules part
 * the items, they must also stand on the side that the network expects.
 */
export function reviewName({ joining }, places) {
    const letters = ({ token }, side) => token.text.length * chanceOf(token, 'name', side);
    const read = sum(places, (place) =>
        place.part === 'name' ? letters(place, joining.isClear ? undefined : place.side) : 0,
    );
    const seen = sum(places, (place) => (place.part === 'code' ? 0 : letters(place)));
    const isElsewhere = !places.some(({ part }) => part === 'name');
    return { agreement: isElsewhere ? 1 : read / (seen + LEAST_LETTERS_MISSED) };
}

/** The network alone cannot tell a remark from the rest of a long name, so its type or place must differ too. */
function isSetApart({ row, tokens: [word] }, { tokens: [first] }) {
    if (
        !row.isOcr &&
        (word.style !== first.style || Math.abs(heightOf(word) / heightOf(first) - 1) > LEAST_CHANGE_OF_SIZE)
    ) {
        return true;
    }
    return (
        !first.tight &&
        word === row.tokens[0] &&
        first.left - word.left > LEAST_CHARACTERS_OUTDENTED * row.characterWidth
    );
}

/** An item without the titles and remarks above and below its name. A photo shows no type to go by. */
export function withoutStrayRows(item) {
    const lines = [...new Set(item.rows)].map((row) => {
        const tokens = item.nameTokens.filter((token) => row.tokens.includes(token));
        return { row, tokens, chance: meanChanceOf(tokens, 'name') };
    });
    const name = lines.find(({ chance }) => chance > LIKELY);
    if (!name) return item;
    const isStray = (line) =>
        (line.chance < UNLIKELY && isSetApart(line, name)) || (line.chance < FAINT && line.row.isOcr);
    const isKept = (line) => line.tokens.length && (line.row === item.row || !isStray(line));
    const strays = [
        ...lines.slice(0, lines.findIndex(isKept)),
        ...lines.slice(lines.findLastIndex(isKept) + 1),
    ].flatMap(({ tokens }) => tokens);
    if (!strays.length) return item;
    const nameTokens = item.nameTokens.filter((token) => !strays.includes(token));
    if (lettersIn(nameTokens) < LEAST_LETTERS_KEPT) return item;
    return { ...item, nameTokens, description: descriptionOf(nameTokens) };
}

/** An item with the name that the network sees, if its description has next to nothing of that. */
export function withLikelierName(item) {
    const free = item.review.places.filter(({ part }) => ['name', 'other'].includes(part));
    const nameTokens = phrasesOf(free.map(({ token }) => token))
        .filter((phrase) => meanChanceOf(phrase, 'name') > LIKELY)
        .flat();
    const isBetter = nameTokens.length && !item.isDitto && meanChanceOf(item.nameTokens, 'name') < UNLIKELY;
    return isBetter ? { ...item, nameTokens, description: descriptionOf(nameTokens) } : item;
}
