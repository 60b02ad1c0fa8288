// Trains the table reader's network anew from the papers. See docs/reader.md.
import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '@tallybay/server/reader/table/opinion/network.js';
import { loadSets } from '../papers/index.js';
import { learn } from './learn.js';

const papers = [...loadSets().values()].flat();
console.log(`Learning from ${papers.length} papers.`);
writeFileSync(WEIGHTS_FILE, learn(papers));
