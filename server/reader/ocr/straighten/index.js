import { resample, turnedView } from '../image/resample.js';
import { mapText, textCores } from '../engines/detector.js';
import { levelRows } from './levelRows.js';
import { findPose } from './pose.js';
import { uprightColumns } from './uprightColumns.js';

/** The page is scaled to have letters of about this height in pixels, as far as its size allows. */
const PAGE = { letterHeight: 16, maxPixels: 4_500_000 };
const DETECTOR = { letterHeight: 12, maxPixels: 2_400_000 };
const INVERSION_ROUNDS = 3;

function zoomFor({ width, height }, letterHeight, wanted) {
    return Math.min(wanted.letterHeight / letterHeight, Math.sqrt(wanted.maxPixels / (width * height)));
}

/** The fields say where a point goes; drawing needs to know where it came from. */
function undoShifts(rows, columns, flatX, flatY) {
    let [x, y] = [flatX, flatY];
    for (let round = 0; round < INVERSION_ROUNDS; round++) {
        x = flatX - columns.shiftAt(y, x);
        y = flatY - rows.shiftAt(x, y);
    }
    return { x, y };
}

/**
 * Redraws the text of a photo as if it had been scanned: right way up, rows level, columns upright. Gives that
 * page, the cores of its text and the height of its usual letters, or null when the photo shows no text.
 */
export async function straighten(photo) {
    const pose = await findPose(photo);
    if (!pose) return null;
    const zoom = zoomFor(pose.frame, pose.letterHeight, PAGE);
    const letterHeight = pose.letterHeight * zoom;
    const view = turnedView(pose.frame, zoom);
    const turned = resample(photo, view);
    const map = await mapText(turned, zoomFor(turned, letterHeight, DETECTOR));

    const cores = textCores(map);
    const rows = levelRows(turned, cores, letterHeight);
    const columns = uprightColumns(turned, cores, letterHeight);
    const toTurned = (x, y) => undoShifts(rows, columns, x, y);
    const toPhoto = (flatX, flatY) => {
        const { x, y } = toTurned(flatX, flatY);
        return view.toSource(x, y);
    };
    return {
        page: resample(photo, { ...view, toSource: toPhoto }),
        cores: textCores(resample(map, { ...view, toSource: toTurned })),
        letterHeight,
    };
}
