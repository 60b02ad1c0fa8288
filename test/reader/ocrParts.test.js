import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { withoutBackground } from '../../server/reader/ocr/cells/background.js';
import { findCells } from '../../server/reader/ocr/cells/index.js';
import { joinIntoRuns } from '../../server/reader/ocr/cells/joinAndPart.js';
import { letterBoxes } from '../../server/reader/ocr/cells/letterBoxes.js';
import { withoutProse } from '../../server/reader/ocr/cells/prose.js';
import { findBlobs } from '../../server/reader/ocr/image/blobs.js';
import { evenlyLit } from '../../server/reader/ocr/image/lighting.js';
import { resample, turnedView } from '../../server/reader/ocr/image/resample.js';
import { ShiftField } from '../../server/reader/ocr/straighten/shiftField.js';

const RUNS = { seed: 4, numRuns: 60 };

const rasters = fc
    .record({ width: fc.integer({ min: 1, max: 60 }), height: fc.integer({ min: 1, max: 60 }) })
    .chain(({ width, height }) =>
        fc
            .uint8ClampedArray({ minLength: width * height, maxLength: width * height })
            .map((data) => ({ width, height, data })),
    );

const drawn = (side, shadeAt) => ({
    width: side,
    height: side,
    data: new Uint8ClampedArray(side * side).map((_, at) => shadeAt(at % side, Math.floor(at / side))),
});

describe('pictures', () => {
    it('makes no ink of the noise in a black band', () => {
        const band = drawn(60, (x, y) => (x * 7 + y * 13) % 9);
        assert.ok(withoutBackground(band, 10).data.every((shade) => shade > 200));
    });

    it('darkens faint print alike in the light and in a shadow, and leaves a tall band dark', async () => {
        const page = drawn(
            256,
            (x, y) => (x < 128 ? 220 : 110) * (y >= 96 && y < 160 ? 0.3 : 1) * (y === 20 ? 0.8 : 1),
        );
        const { data } = await evenlyLit(page);
        for (const x of [30, 220]) {
            assert.deepEqual(
                [10, 20, 128].map((y) => data[y * 256 + x]),
                [225, 144, 20],
            );
        }
    });

    it('puts each dark pixel in exactly one blob', () => {
        const covers = (raster) => {
            const counts = new Array(raster.data.length).fill(0);
            for (const { y, left, right } of findBlobs(raster, 100).flatMap(({ runs }) => runs)) {
                for (let x = left; x < right; x++) counts[y * raster.width + x]++;
            }
            assert.deepEqual(
                counts,
                Array.from(raster.data, (shade) => Number(shade < 100)),
            );
        };
        fc.assert(fc.property(rasters, covers), RUNS);
    });

    it('loses next to nothing in a half turn', () => {
        const turns = (raster) => {
            const view = turnedView({ ...raster, x: raster.width / 2, y: raster.height / 2, angle: Math.PI });
            return resample(raster, view)
                .data.reverse()
                .every((shade, at) => Math.abs(shade - raster.data[at]) <= 3);
        };
        fc.assert(fc.property(rasters, turns), RUNS);
    });

    it('keeps the first signs of a line that curls at the edge of the paper', () => {
        const depthAt = (x, y) => (x >= 20 && x < 280 ? y - 100 - Math.max(0, 50 - x) / 2 : -1);
        const page = drawn(300, (x, y) => (depthAt(x, y) >= 0 && depthAt(x, y) < 14 && x % 5 < 2 ? 0 : 255));
        const map = drawn(300, (x, y) => (depthAt(x, y) >= 4 && depthAt(x, y) < 10 ? 0 : 255));
        const boxes = letterBoxes(page, findBlobs(map, 128)[0], 14);
        assert.deepEqual(
            boxes.map(({ left, right }) => left <= 20 && right >= 280),
            [true],
        );
    });

    it('finds only whole cells inside the page, whatever the noise', () => {
        const staysInside = (page) =>
            findCells({ page, cores: findBlobs(page, 90), letterHeight: 10 }).cells.every(
                ({ left, top, right, bottom }) =>
                    left >= 0 &&
                    left < right &&
                    right <= page.width &&
                    top >= 0 &&
                    top < bottom &&
                    bottom <= page.height,
            );
        fc.assert(fc.property(rasters, staysInside), RUNS);
    });
});

describe('joinIntoRuns', () => {
    it('joins the halves of a number over a comma that neither has, and not over a blank as wide', () => {
        const halves = [0, 45].map((left) => ({ left, right: left + 30, top: 0, bottom: 15 }));
        const comma = { left: 35, right: 38, top: 12, bottom: 18 };
        assert.deepEqual(
            [[comma], []].map((marks) => joinIntoRuns(halves, marks).length),
            [1, 2],
        );
    });
});

describe('withoutProse', () => {
    const run = (row, left, right) => {
        const box = { left, right, top: 20 * row, bottom: 20 * row + 10 };
        return { ...box, cells: [box] };
    };
    const lines = Array.from({ length: 10 }, (_, row) => run(row, 0, 900));

    it('keeps only the first and last lines of long terms', () => {
        assert.deepEqual(withoutProse(lines), [...lines.slice(0, 2), ...lines.slice(-4)]);
    });

    it('keeps long descriptions that have a quantity beside them', () => {
        const table = lines.flatMap((line, row) => [line, run(row, 950, 960)]);
        assert.deepEqual(withoutProse(table), table);
    });
});

describe('ShiftField', () => {
    const stiffness = [
        { alongX: 2, alongY: 0, weight: 0.1 },
        { alongX: 1, alongY: 1, weight: 0.1 },
    ];

    it('levels rows that slope and sag, and pays no heed to a slanted stamp', () => {
        const levels = (percent, sag) => {
            const onRow = (x, y) => ({ x, y: y + (percent * x) / 100 + sag * Math.sin(x / 250) });
            const ties = Array.from({ length: 200 }, (_, index) => {
                const [x, y] = [(index % 20) * 50, 100 + Math.floor(index / 20) * 80];
                return { from: onRow(x, y), to: onRow(x + 50, y), slack: 0.5 };
            });
            const stamp = { from: { x: 400, y: 500 }, to: { x: 500, y: 450 }, slack: 0.5 };
            const field = new ShiftField({ width: 1000, height: 1000 }, { columns: 15, rows: 4, stiffness });
            for (const patience of [20, 8, 3]) field.refit([...ties, stamp], patience);
            return Math.abs(field.levelOf(onRow(950, 500)) - field.levelOf(onRow(50, 500))) < 1;
        };
        fc.assert(
            fc.property(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -20, max: 20 }), levels),
            RUNS,
        );
    });
});
