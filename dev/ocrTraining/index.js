// Trains the recogniser's head anew. docs/photo-reading.md says what it needs.
import { writeFileSync } from 'node:fs';
import { loadNetwork } from '@tallybay/server/reader/ocr/engines/network.js';
import { WEIGHTS_FILE } from '@tallybay/server/reader/ocr/networks/head.js';
import { recogniserModel } from '@tallybay/server/reader/ocr/networks/index.js';
import { examplesOf } from './examples.js';
import { learn } from './learn.js';
import { loadMaterial } from './material.js';

const SHEETS = 2150;
const ROUNDS = 5;

const material = loadMaterial(process.argv[2] ?? '/usr/share');
const network = await loadNetwork(recogniserModel({ givesFeatures: true }), 1);
const examples = [];
for (let sheet = 1; sheet <= SHEETS; sheet++) {
    examples.push(...(await examplesOf(sheet, material, network)));
    if (sheet % 100 === 0) console.log(`Drew ${sheet} of ${SHEETS} sheets.`);
}
const layers = await learn(examples, ROUNDS, (round, loss) =>
    console.log(`Round ${round} of ${ROUNDS}: a loss of ${loss.toFixed(3)} a sign.`),
);
writeFileSync(WEIGHTS_FILE, Buffer.concat(layers.map(({ buffer }) => Buffer.from(buffer))));
