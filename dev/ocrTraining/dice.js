import { randomLcg } from 'd3-random';

/** Choices that depend on nothing but the seed. */
export function diceOf(seed) {
    const next = randomLcg(Math.abs(Math.sin(seed + 1)));
    const between = (least, most) => least + (most - least) * next();
    const whole = (least, most) => Math.floor(between(least, most + 1));
    const pick = (options) => options[whole(0, options.length - 1)];
    const some = (least, most, make) => Array.from({ length: whole(least, most) }, make);
    return { between, whole, pick, some, chance: (share) => next() < share };
}
