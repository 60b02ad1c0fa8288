import { foldText, searchWords } from './text.js';

const anyOf = (words) =>
    `(?:${words
        .trim()
        .split(/\s*,\s*/)
        .join('|')})`;

const LOT = anyOf(
    'lot, lote, lotto, batch, charge, chargen, ch\\.?-?b, partia, partij, παρτιδα, παρτ, serial, s/n',
);
const EXPIRY =
    anyOf(`exp, expiry, expires, bb, bbd, bbe, best before, use by, mhd, dlc, dluo, ddm, cad, caducidad,
    venc, val, validade, scad, scadenza, tht, ληξη`);
const FREE =
    anyOf(`free of charge, free goods, foc, gratis, gratuit, offert, omaggio, sconto merce, ohne berechnung,
    naturalrabatt, sin cargo, bonificacion, bonificacao, δωρεαν`);

// "Lot 3", "lot 2x250" and "lot 500g" are how the goods are packed.
const LOT_NUMBER = '(?!\\d+ ?(?:x|k?g\\b|[mc]?l\\b))[a-z\\d/-]*\\d{3}[a-z\\d/-]*';
const UNNAMED_LOT = '(?:[a-z]+:[a-z\\d]+|[a-z]+\\d{3}[a-z\\d]*|\\d{5,})';
const REMARKS = [
    `${LOT}[ .:#-]*(?:(?:no|nr|n°)[ .:]*)?${LOT_NUMBER}`,
    `${EXPIRY}[ .:]*\\d{1,4}(?:[./-]\\d{1,4}){1,2}`,
    `(?:${UNNAMED_LOT} )?(?:\\d\\d?[./-]\\d\\d?[./-]20\\d\\d|20\\d\\d-\\d\\d-\\d\\d)`,
    FREE,
];
const REMARK = new RegExp(`(?:^|[ ([,;])(?:${REMARKS.join('|')})(?=$|[ )\\],;.])|\\(free\\)`, 'g');
const LEFT_OVER = /(^| )[()[\],;.:/-]+(?= |$)/g;

/** A description as it is compared: folded, and without the lot, date or "free" that differ from line to line. */
export function goodsName(description) {
    const folded = foldText(description);
    const bare = folded.replace(REMARK, ' ');
    return (bare !== folded && foldText(bare.replace(LEFT_OVER, ' ')).replace(/[,;]$/, '')) || folded;
}

// What a photo's reader takes for one another, Greek capitals and their Latin twins included.
const LOOK_ALIKES = new Map(
    '0oο 1ilι 2zζ 5s 8bβ aα eε hη kκ mμ nν pρ tτ xχ yυ'
        .split(' ')
        .flatMap((group) => [...group].map((sign) => [sign, group[0]])),
);

/** Equal for two texts that differ only in look-alike signs, spaces and punctuation. */
export const shapeOf = (text) =>
    [...foldText(text).replace(/[ .,/_-]/g, '')].map((sign) => LOOK_ALIKES.get(sign) ?? sign).join('');

// A long number is a serial or an order's, not a size.
const wordsOf = (description) =>
    goodsName(description)
        .replace(/\p{L}*\d{5,}\p{L}*/gu, ' ')
        .match(/\p{L}+|\p{N}+/gu) ?? [];

/** A long word may have one letter misread. */
const isSameWord = (a, b) =>
    a === b ||
    (a.length === b.length && /\p{L}{5}/u.test(a) && [...a].filter((sign, at) => sign !== b[at]).length < 2);

/** Whether each description says something that the other does not, as those of two sizes or flavours do. */
export function areVariants(a, b) {
    if (a === b || shapeOf(a) === shapeOf(b)) return false;
    const [first, second] = [a, b].map(wordsOf);
    const goesBeyond = (words, others) =>
        words.some((word) => !others.some((other) => isSameWord(word, other)));
    return goesBeyond(first, second) && goesBeyond(second, first);
}

export function shareAWord(a, b) {
    const words = searchWords(a).filter((word) => /\p{L}{3}/u.test(word));
    return searchWords(b).some((word) => words.includes(word));
}

/** The lines, with `isCodeShared` on those whose code stands for several goods, as that of a style or class does. */
export function markSharedCodes(lines) {
    const [fullest, shared] = [new Map(), new Set()];
    for (const { code, description } of lines.filter((line) => line.code)) {
        const other = fullest.get(code) ?? description;
        if (areVariants(description, other)) shared.add(code);
        if (description.length >= other.length) fullest.set(code, description);
    }
    return lines.map((line) => (shared.has(line.code) ? { ...line, isCodeShared: true } : line));
}
