import { greatest, median, pairs, range, sum } from 'd3-array';

/** How many readings are followed up, and down to what share of the likeliest's chance. */
const KEPT = { count: 10, share: 0.0005 };
const SPACE_CHANCE = 0.45;
/** In letter heights. A digit further from its neighbour is in another word, though a pen's tick may join them. */
const WIDEST_PITCH = 1.8;
const DIGIT_PITCH = 0.7;

const chanceOfInk = ({ signs }) => 1 - (signs[''] ?? 0) - (signs[' '] ?? 0);

const showsDigit = ({ signs }) => sum(Object.keys(signs), (sign) => /\d/.test(sign) * signs[sign]) > 0.5;

/** Parts the recogniser's steps into those of each word. The chance of one space may be spread over several. */
export function splitAtSpaces(steps, letterHeight) {
    const inked = range(steps.length).filter((at) => chanceOfInk(steps[at]) > 0.5);
    // A tick makes its cell taller, but the digits' own pitch still tells their size.
    const pitches = pairs(inked.filter((at) => showsDigit(steps[at]))).filter(([from, to]) => to - from > 1);
    const digitHeight = median(pitches, ([from, to]) => steps[to].x - steps[from].x) / DIGIT_PITCH;
    const cuts = pairs([-1, ...inked, steps.length]).flatMap(([from, to]) => {
        const between = range(from + 1, to);
        const chanceOfSpace = (at) => steps[at].signs[' '] ?? 0;
        if (sum(between, chanceOfSpace) > SPACE_CHANCE) return greatest(between, chanceOfSpace);
        if (from < 0 || to === steps.length) return [];
        const digits = sum([steps[from], steps[to]], showsDigit);
        const isFar = (height) => steps[to].x - steps[from].x > WIDEST_PITCH * height;
        return (digits && isFar(letterHeight)) || (digits === 2 && isFar(digitHeight))
            ? Math.ceil((from + to) / 2)
            : [];
    });
    return pairs([0, ...cuts, steps.length], (from, to) => steps.slice(from, to)).filter(
        (word) => sum(word, chanceOfInk) > 0.5,
    );
}

/** A sign that lasts several steps counts once, so a reading's chance is kept apart by how its last step ended. */
function advance(readings, step, signs, isWanted) {
    const next = new Map();
    function add(before, sign, onSign, onBlank) {
        const text = before.text + sign;
        let reading = next.get(text);
        if (!reading) next.set(text, (reading = { text, glyphs: null, onSign: 0, onBlank: 0, chance: 0 }));
        if (onSign + onBlank >= reading.chance) reading.glyphs = before.glyphs;
        reading.onSign += onSign;
        reading.onBlank += onBlank;
        reading.chance += onSign + onBlank;
    }
    const options = Object.entries(signs);
    const least = KEPT.share * readings[0]?.chance;
    for (const reading of readings) {
        const { text, onSign, onBlank, chance } = reading;
        for (const [sign, here] of options) {
            if (chance * here < least) continue;
            const isRepeat = sign === text.at(-1);
            if (isRepeat) add(reading, '', onSign * here, 0);
            if (sign.trim()) add(reading, sign, (isRepeat ? onBlank : chance) * here, 0);
            else add(reading, '', 0, chance * here);
        }
    }
    const kept = [...next.values()]
        .filter((reading) => reading.chance > 0 && isWanted(reading))
        .sort((a, b) => b.chance - a.chance)
        .slice(0, KEPT.count);
    for (const reading of kept) {
        const { text, glyphs } = reading;
        if (glyphs.length < text.length) reading.glyphs = [...glyphs, { sign: text.at(-1), step }];
    }
    return kept;
}

/** What a word's steps may spell, likeliest first: `{ text, chance, glyphs }`, each glyph a `sign` at a `step`. */
export const readingsOf = (steps, head, isWanted = () => true) =>
    steps.reduce(
        (readings, step) => advance(readings, step, step[head], isWanted),
        [{ text: '', glyphs: [], onSign: 0, onBlank: 1, chance: 1 }],
    );
