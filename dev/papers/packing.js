import { transpose } from 'd3-array';

// Places are kept in whole steps, each from the one before, and field by field, so that they compress well.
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

export const pack = (boxes) => transpose(packed(boxes));
export const unpack = (fields) => unpacked(transpose(fields));
