import { foldText } from './text.js';

/** What a line can be counted in. */
export const UNITS = ['pcs', 'case', 'kg', 'l'];

const SPELLINGS = {
    pcs: 'pcs pc piece pieces ea each unit units',
    case: 'case cases cs box boxes ctn carton cartons',
    kg: 'kg kgs kgm kilo kilos kilogram kilograms',
    l: 'l lt ltr litre litres liter liters',
};

const spelling = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

const UNIT_BY_SPELLING = new Map(
    Object.entries(SPELLINGS).flatMap(([unit, words]) =>
        words.split(' ').map((word) => [spelling(word), unit]),
    ),
);

/** The unit that a printed word or an e-invoice code stands for, or null if it names none. */
export const recogniseUnit = (text) => UNIT_BY_SPELLING.get(spelling(text)) ?? null;
