import { boxAround } from '../table/page/geometry.js';

const QUARTER_TURN = Math.PI / 2;
const MOST_SLANT = (4 * Math.PI) / 180;

/** How many quarter turns clockwise a glyph is written at, or null if it is slanted, as watermarks are. */
function quarterTurns({ angle }) {
    const turns = Math.round(angle / QUARTER_TURN);
    return Math.abs(angle - turns * QUARTER_TURN) <= MOST_SLANT ? (turns + 4) % 4 : null;
}

function turnBack(glyphs, sides, { width, height }, turns) {
    const place = [
        (point) => point,
        ({ x, y }) => ({ x: y, y: width - x }),
        ({ x, y }) => ({ x: width - x, y: height - y }),
        ({ x, y }) => ({ x: height - y, y: x }),
    ][turns];
    const placeSide = ([left, top, right, bottom]) =>
        boxAround(
            [place({ x: left, y: top }), place({ x: right, y: bottom })].map(({ x, y }) => ({
                left: x,
                top: y,
                right: x,
                bottom: y,
            })),
        );
    return {
        turns,
        width: turns % 2 ? height : width,
        height: turns % 2 ? width : height,
        glyphs: turns ? glyphs.map((glyph) => ({ ...glyph, ...place(glyph) })) : glyphs,
        sides: glyphs.length ? sides.map(placeSide) : [],
    };
}

/** The page as seen from each of its four sides, with the glyphs that read upright there; most text first. */
export function uprightViews(glyphs, sides, page) {
    const onPage = glyphs.filter(({ x, y }) => x > -1 && y > -1 && x < page.width + 1 && y < page.height + 1);
    return [0, 1, 2, 3]
        .map((turns) =>
            turnBack(
                onPage.filter((glyph) => quarterTurns(glyph) === turns),
                sides,
                page,
                turns,
            ),
        )
        .sort((a, b) => b.glyphs.length - a.glyphs.length);
}
