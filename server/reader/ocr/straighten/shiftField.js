import { leastSquares } from './leastSquares.js';

/** Finite differences of order 0, 1 and 2. */
const DIFFERENCES = [[1], [-1, 1], [1, -2, 1]];
const ANCHOR_WEIGHT = 100;

/**
 * A smooth field of vertical shifts that brings pairs of points level: y + shiftAt(x, y) is to be the same at
 * both ends of each tie, `{ from, to, slack }`, give or take `slack` pixels. It is a bilinear grid, fitted by
 * least squares. With x and y swapped it makes columns upright.
 */
export class ShiftField {
    /** `stiffness` lists `{ alongX, alongY, weight }`: the cost of the field's differences of those orders. */
    constructor({ width, height }, { columns, rows, stiffness }) {
        Object.assign(this, { columns, rows, stepX: width / (columns - 1), stepY: height / (rows - 1) });
        this.shifts = new Float64Array(columns * rows);
        this.priors = [...stiffness.flatMap((term) => this.#smoothness(term)), ...this.#anchors()];
    }

    shiftAt(x, y) {
        const { node, across, down } = this.#locate(x, y);
        const { shifts, columns } = this;
        const upper = shifts[node] + across * (shifts[node + 1] - shifts[node]);
        const lower = shifts[node + columns] + across * (shifts[node + columns + 1] - shifts[node + columns]);
        return upper + down * (lower - upper);
    }

    levelOf({ x, y }) {
        return y + this.shiftAt(x, y);
    }

    /**
     * Fits the field anew. A tie that the last fit missed by more than `patience` times its slack loses its
     * say, so that rounds of falling patience leave out stamps, signatures and the table's grain.
     */
    refit(ties, patience) {
        const equations = ties.map(({ from, to, slack }) => {
            const miss = (this.levelOf(to) - this.levelOf(from)) / (slack * patience);
            return {
                terms: [...this.#corners(to, 1), ...this.#corners(from, -1)],
                value: from.y - to.y,
                weight: 1 / (slack * (1 + miss * miss)) ** 2,
            };
        });
        this.shifts = leastSquares([...this.priors, ...equations], this.shifts.length);
    }

    #locate(x, y) {
        const column = Math.min(this.columns - 2, Math.max(0, Math.floor(x / this.stepX)));
        const row = Math.min(this.rows - 2, Math.max(0, Math.floor(y / this.stepY)));
        return {
            node: row * this.columns + column,
            across: x / this.stepX - column,
            down: y / this.stepY - row,
        };
    }

    #corners({ x, y }, sign) {
        const { node, across, down } = this.#locate(x, y);
        return this.#terms(node, [sign * (1 - across), sign * across], [1 - down, down]);
    }

    #terms(first, factorsX, factorsY) {
        return factorsY.flatMap((factorY, row) =>
            factorsX.map((factorX, column) => ({
                node: first + row * this.columns + column,
                factor: factorX * factorY,
            })),
        );
    }

    #smoothness({ alongX, alongY, weight }) {
        const equations = [];
        for (let row = 0; row + alongY < this.rows; row++) {
            for (let column = 0; column + alongX < this.columns; column++) {
                const terms = this.#terms(
                    row * this.columns + column,
                    DIFFERENCES[alongX],
                    DIFFERENCES[alongY],
                );
                equations.push({ terms, value: 0, weight });
            }
        }
        return equations;
    }

    /** The middle of each row stays put, or squashing the page flat would satisfy every tie. */
    #anchors() {
        return Array.from({ length: this.rows }, (_, row) => ({
            terms: [{ node: row * this.columns + (this.columns >> 1), factor: 1 }],
            value: 0,
            weight: ANCHOR_WEIGHT,
        }));
    }
}
