import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { transpose } from 'd3-array';

const FOLDER = new URL('./sets/', import.meta.url);
// Places are kept in whole steps, each from the one before, which packs to a third of the size.
const STEPS_A_POINT = 10;
const EDGES = ['left', 'top', 'right', 'bottom'];

function packed(boxes) {
    let before = { right: 0, top: 0, order: 0 };
    return boxes.map(({ text, confidence, style, order, ...box }) => {
        const [left, top, right, bottom] = EDGES.map((edge) => Math.round(box[edge] * STEPS_A_POINT));
        const place = [left - before.right, top - before.top, right - left, bottom - top];
        const drawing = style ? [style, order - before.order] : [];
        before = { right, top, order };
        return text ? [...place, text, Number(confidence.toFixed(3)), ...drawing] : place;
    });
}

function unpacked(packs) {
    let before = { right: 0, top: 0, order: 0 };
    return packs.map(([gap, drop, width, height, text, confidence, style, step]) => {
        const [left, top] = [before.right + gap, before.top + drop];
        before = { right: left + width, top, order: style && before.order + step };
        const edges = [left, top, left + width, top + height].map((steps, at) => [
            EDGES[at],
            steps / STEPS_A_POINT,
        ]);
        return { ...Object.fromEntries(edges), text, confidence, style, order: before.order };
    });
}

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
                converted(paper, (columns) => unpacked(transpose(columns))),
            ),
        ]),
    );

export function saveSet(name, papers) {
    const text = JSON.stringify(papers.map((paper) => converted(paper, (boxes) => transpose(packed(boxes)))));
    writeFileSync(new URL(`${name}.json.br`, FOLDER), brotliCompressSync(text));
}
