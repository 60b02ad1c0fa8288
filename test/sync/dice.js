import { createHash } from 'node:crypto';

/** Seeded chance: the same seed gives the same run. */
export function rollDice(seed) {
    let rolls = 0;
    const bytes = () =>
        createHash('sha256')
            .update(`${seed} ${(rolls += 1)}`)
            .digest();
    const fraction = () => bytes().readUInt32BE() / 2 ** 32;
    const below = (limit) => Math.floor(fraction() * limit);
    return {
        below,
        chance: (share) => fraction() < share,
        pick: (choices) => choices[below(choices.length)],
        uuid: () =>
            bytes()
                .toString('hex', 0, 16)
                .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    };
}
