// Makes a set of papers from a folder of PDFs, each with its label beside it. See docs/reader.md.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { readTextPages } from '@tallybay/server/reader/pdf/index.js';
import { saveSet } from './index.js';

const [folder] = process.argv.slice(2);
if (!folder) {
    console.error('Usage: node dev/papers/add.js FOLDER');
    process.exit(2);
}

const papers = [];
for (const file of readdirSync(folder).filter((name) => name.endsWith('.pdf'))) {
    const id = basename(file, '.pdf');
    const { lines } = JSON.parse(readFileSync(resolve(folder, `${id}.json`)));
    papers.push({ id, lines, pages: await readTextPages(readFileSync(resolve(folder, file))) });
}
saveSet(basename(resolve(folder)), papers);
console.log(`Saved ${papers.length} papers.`);
