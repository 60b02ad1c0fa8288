import { isGtin } from '@tallybay/rules';
import { mostOf, shareOf } from '../lists.js';
import { chanceOf, LIKELY } from '../opinion/chances.js';
import { textOf } from '../page/tokens.js';
import { findBareCodes, isPositionOrFlag } from './bareCodes.js';
import { asCode, readStated } from './stated.js';

const LEAST_SHARE_NUMBERED = 0.75;

/** A code at the end of a name may be its model or size, which the description cannot do without. */
const mayBeModel = (token) => token.tight && chanceOf(token, 'name') > LIKELY / 2;

export const descriptionOf = (tokens) => textOf(tokens).replace(/^[-–—•*:|/\s]+|[-–—•:|/,@\s]+$/g, '');

export const isCodeStated = ({ codeSource }) => ['owned', 'stated'].includes(codeSource);

/**
 * Reads the code, barcode and description of each item of a table. `codeSource` says how a code is known: `owned`
 * by a label that calls it the supplier's, `stated` by a heading or another label, `placed` under a vaguer heading
 * or in square brackets, `bare` where codes usually stand, or `guessed`.
 * @param {{nameLines: object[][], runs: object[][], codeLines?, codeCell?, barcodeCell?}[]} items
 *     `runs` holds all of an item's tokens, in the orders in which a label may precede its value
 */
export function readIdentities(items) {
    const read = items.map(readStated);
    const bareCodes = findBareCodes(read);
    const codes = read.map(
        ({ code, lastResort }, at) =>
            code ??
            (bareCodes[at]
                ? {
                      ...asCode(bareCodes[at]),
                      source: bareCodes[at][0].text.startsWith('[') ? 'placed' : 'bare',
                  }
                : lastResort),
    );
    // Eight digits may pass for a barcode by chance, but hardly where the other items have theirs.
    const listsBarcodes = mostOf(
        read,
        ({ barcode }, at) => barcode && [undefined, barcode].includes(codes[at]?.text),
    );
    return read.map(({ lines, barcode, badBarcode, hasMoreInCodeCell }, at) => {
        const short =
            !barcode && listsBarcodes && [codes[at] ?? [], ...lines].flat().find(({ text }) => isGtin(text));
        const code = codes[at];
        const precedesCode = (token, index, all) =>
            bareCodes[at]?.includes(all[index + 1]) &&
            (index === 0 ? isPositionOrFlag(token) : /^\([^)]+$/.test(token.text));
        const nameTokens = lines
            .flat()
            .filter(
                (token, ...place) =>
                    token !== short &&
                    !(bareCodes[at]?.includes(token) && !mayBeModel(token)) &&
                    !precedesCode(token, ...place),
            );
        return {
            barcode: short ? short.text : barcode,
            badBarcode,
            code: code?.text ?? '',
            codeSource: code?.source,
            hasMoreInCodeCell,
            codeConfidence: code?.confidence ?? 1,
            description: descriptionOf(nameTokens),
            nameTokens,
        };
    });
}

/** A row with neither code nor name, as for a further size, is more of the item above it. */
export function withDittos(identities, areVariants) {
    let above;
    return identities.map((one, at) => {
        if (areVariants[0] || one.code || !areVariants[at]) {
            above = one;
            return one;
        }
        const { barcode, badBarcode, description } = one;
        return {
            ...above,
            barcode,
            badBarcode,
            description: `${above.description} ${description}`,
            isDitto: true,
        };
    });
}

/** Takes off the running numbers 1, 2, 3 or 10, 20, 30 where they touch each item's code, or else its description. */
export function withoutPositions(identities) {
    // One or two codes may start so by chance.
    const gap = identities.length > 2 ? ' ?' : '(?!\\d) ?';
    const rest = (text, at) => new RegExp(`^0*${at + 1}(?:0(?= ))?[.)]?${gap}(.+)`).exec(text)?.[1];
    const field = ['code', 'description'].find(
        (name) => shareOf(identities, (one, at) => rest(one[name], at)) >= LEAST_SHARE_NUMBERED,
    );
    return identities.map((one, at) =>
        field
            ? { ...one, [field]: rest(one[field], at) ?? one[field], codeSource: one.codeSource && 'placed' }
            : one,
    );
}
