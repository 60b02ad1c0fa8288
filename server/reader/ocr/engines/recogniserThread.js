import { range } from 'd3-array';
import { recogniserModel } from '../networks/index.js';
import { ACCENTS, PLAIN_SIGNS, SIGNS, toChances } from '../networks/signs.js';
import { loadNetwork } from './network.js';

/** The network answers once for every so many pixels of a strip's width. */
const STEP = 8;
const MIN_CHANCE = 0.0005;

const network = await loadNetwork(recogniserModel(), 1);

function likely(names, chances) {
    const options = {};
    for (let at = 0; at < names.length; at++) if (chances[at] > MIN_CHANCE) options[names[at]] = chances[at];
    return options;
}

export default async function recognise(strip) {
    const { data, dims } = await network.run(strip);
    let taken = 0;
    const take = (names) => likely(names, toChances(data.subarray(taken, (taken += names.length))));
    return range(dims[1]).map((step) => ({
        x: (step + 0.5) * STEP,
        signs: take(SIGNS),
        accents: take(ACCENTS),
        plainSigns: take(PLAIN_SIGNS),
    }));
}
