import { readFileSync } from 'node:fs';
import { chancesOf, summed, WEIGHTS_FILE, weightsIn } from './network.js';
import { traitsIn } from './traits.js';

let weights;

/** Gives each token the `chances`, by a small trained network, that it is each part of a line. */
export function markChances(rows, headings) {
    weights ??= weightsIn(readFileSync(WEIGHTS_FILE, 'utf8'));
    const known = (traits) => traits.map((trait) => weights.get(trait)).filter(Boolean);
    const traitsOf = traitsIn(rows, headings);
    for (const row of rows) {
        const { shared, own } = traitsOf(row);
        const base = summed(known(shared));
        row.tokens.forEach((token, at) => {
            token.chances = chancesOf(summed([base, ...known(own[at])]), weights);
        });
    }
}
