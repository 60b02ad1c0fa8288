const FEWEST_WORDS = 12;
const PROBE_EDGE = 600;
const PAPER = 200;
const LEAST_INK = 0.001;

// A font with no map to Unicode comes out as control codes, private characters or a mix of rare signs.
const NONSENSE = /[\p{Cc}\p{Co}\p{Cn}\uFFFD].*[\p{Cc}\p{Co}\p{Cn}\uFFFD]|([!"#$&^`{~]).*(?!\1)[!"#$%&^`{~]/u;
// An old 8-bit font of another alphabet comes out as whole words of accented Latin letters.
const WRONG_CODE_PAGE = /[À-ÿ]{4}/;
const LONGEST_WORD = 100;

export const isNonsense = ({ text }) =>
    NONSENSE.test(text.slice(0, LONGEST_WORD)) || WRONG_CODE_PAGE.test(text);

/** Whether a text layer says something other than what the page shows. */
export const isGarbled = ({ words }) => words.filter(isNonsense).length > 0.15 * words.length;

/** Whether one of a page's lesser fonts, such as that of its headings, is garbled. */
export const isPartlyGarbled = ({ words }) => words.filter(isNonsense).length >= 2;

export const isSparse = ({ words }) => words.length < FEWEST_WORDS;

/** Whether a page's picture (a sharp image) shows anything that its text layer lacks, as a scan does. */
export async function hasUnreadInk(picture, page) {
    const { data, info } = await picture
        .resize(PROBE_EDGE, PROBE_EDGE, { fit: 'inside' })
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const scale = info.width / page.width;
    const within = (value, most) => Math.max(0, Math.min(most, Math.round(value * scale)));
    for (const { left, top, right, bottom } of page.words) {
        for (let y = within(top - 2, info.height); y < within(bottom + 2, info.height); y += 1) {
            data.fill(
                255,
                y * info.width + within(left - 2, info.width),
                y * info.width + within(right + 2, info.width),
            );
        }
    }
    return data.reduce((ink, grey) => ink + (grey < PAPER), 0) > LEAST_INK * data.length;
}
