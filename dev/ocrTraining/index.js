// Trains the recogniser's head anew. docs/photo-reading.md says what it needs.
import { writeFileSync } from 'node:fs';
import { loadNetwork } from '@tallybay/server/reader/ocr/engines/network.js';
import { WEIGHTS_FILE } from '@tallybay/server/reader/ocr/networks/head.js';
import { recogniserModel } from '@tallybay/server/reader/ocr/networks/index.js';
import { examplesOf } from './examples.js';
import { learn } from './learn.js';
import { loadMaterial } from './material.js';
import { absorbNorms, normsOf, packed } from './packing.js';

const SHEETS = 3400;
const SAMPLED_SHEETS = 60;
const ROUNDS = 5;

const material = loadMaterial(process.argv[2] ?? '/usr/share');
const network = await loadNetwork(recogniserModel({ givesFeatures: true }), 1);
const sample = [];
for (let sheet = 1; sheet <= SAMPLED_SHEETS; sheet++) {
    sample.push(...(await examplesOf(sheet, material, network)).slice(0, 4));
}
const norms = normsOf(sample);
const examples = [];
for (let sheet = 1; sheet <= SHEETS; sheet++) {
    for (const example of await examplesOf(sheet, material, network)) examples.push(packed(example, norms));
    if (sheet % 100 === 0) console.log(`Drew ${sheet} of ${SHEETS} sheets.`);
}
const layers = await learn(examples, ROUNDS, (round, loss) =>
    console.log(`Round ${round} of ${ROUNDS}: a loss of ${loss.toFixed(3)} a sign.`),
);
absorbNorms(layers[0], norms);
writeFileSync(WEIGHTS_FILE, Buffer.concat(layers.map(({ values }) => Buffer.from(values.buffer))));
