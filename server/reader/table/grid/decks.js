import { COUNT_ROLES, meaningsIn } from '../headings/roles.js';
import { mostOf } from '../lists.js';
import { lettersIn } from '../page/tokens.js';

const LEAST_LETTERS_OF_A_NAME = 5;
const MOST_CHARACTERS_OUTDENTED = 8;

/**
 * Narrow papers give an item one row for its name and another for its figures, and head them in two rows as well,
 * whose columns have nothing to do with each other. Gives the headings of the `figures` and of any such `names`.
 */
export function decksOf(heading, seeds) {
    const says = (line, ...meanings) => meaningsIn(line.flat()).some((one) => meanings.includes(one));
    const headsFigures = (line) => says(line, ...COUNT_ROLES) && says(line, 'price');
    const headsNames = (line) =>
        says(line, 'description', 'item') && !says(line, ...COUNT_ROLES, 'price', 'amount', 'total', 'unit');
    const [figures, names] = [headsFigures, headsNames].map((heads) => heading?.lines.find(heads));
    const isFiguresAlone = ({ tokens, left, characterWidth }) =>
        lettersIn(tokens) < LEAST_LETTERS_OF_A_NAME &&
        left > figures[0][0].left - MOST_CHARACTERS_OUTDENTED * characterWidth;
    const areTwoDecks = heading?.lines.length === 2 && figures && names && mostOf(seeds, isFiguresAlone);
    return areTwoDecks
        ? { figures: { ...heading, lines: [figures] }, names: { ...heading, lines: [names] } }
        : { figures: heading };
}
