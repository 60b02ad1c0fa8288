import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { pack, unpack } from './packing.js';

const FOLDER = new URL('./sets/', import.meta.url);

const converted = ({ pages, ...paper }, convert) => ({
    ...paper,
    pages: pages.map(({ width, height, origin, words, rules }) => ({
        width,
        height,
        origin,
        words: convert(words),
        rules: rules && { level: convert(rules.level), upright: convert(rules.upright) },
    })),
});

/** The labelled papers of each set, by its name. A paper is `{id, pages, lines}`, with its pages as `readTable` takes them. */
export const loadSets = () =>
    new Map(
        readdirSync(FOLDER).map((file) => [
            file.replace('.json.br', ''),
            JSON.parse(brotliDecompressSync(readFileSync(new URL(file, FOLDER)))).map((paper) =>
                converted(paper, unpack),
            ),
        ]),
    );

export function saveSet(name, papers) {
    const text = JSON.stringify(papers.map((paper) => converted(paper, pack)));
    writeFileSync(new URL(`${name}.json.br`, FOLDER), brotliCompressSync(text));
}
