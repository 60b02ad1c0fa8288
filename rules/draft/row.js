import { packingOf, repacked, replacedPacking } from '../invoiceLines.js';
import { TRUSTED_CONFIDENCE } from '../limits.js';
import { learnedPacking } from '../packings.js';
import { correctionOf, newestBarcode, wordingOf } from '../products.js';
import { expectedQtyProblem, lineEditSchema } from '../schemas/index.js';
import { foldText } from '../text.js';
import { boxDoubts, packingDoubts, strangerDoubts } from './catalogueDoubts.js';
import { fieldInDoubt } from './doubts.js';

const UNEXPLAINED = 'This line was hard to read.';

function readersDoubts({ confidence = 1, doubts }) {
    if (confidence >= TRUSTED_CONFIDENCE) return [];
    return doubts?.length ? doubts : [UNEXPLAINED];
}

const isDoubted = (origin, field) => readersDoubts(origin).some((doubt) => fieldInDoubt(doubt) === field);

/** A photo is misread differently each time, so under a clear code any description that a person gave it will do. */
function rememberedWording(product, origin) {
    const isCodeEnough = origin.code && isDoubted(origin, 'description') && !isDoubted(origin, 'code');
    const sameCode = ({ as }) => isCodeEnough && foldText(as.code) === foldText(origin.code);
    return correctionOf(product, origin) ?? product.misreadings.filter(sameCode).at(-1)?.as;
}

function asLearned(line, knowledge) {
    const packing = learnedPacking(line, knowledge);
    return packing === packingOf(line) ? line : { ...line, ...repacked(line, packing) };
}

/** The packing that a person corrected, if any. A size that was only filled in is no misreading. */
function correctedPacking(origin, shown, line) {
    if (origin.isTyped) return line.billedCases ? 0 : undefined;
    const replaced = replacedPacking(shown, line);
    return replaced && origin.unit === 'case' ? 0 : replaced;
}

const problemOf = ({ productId, ...line }) =>
    lineEditSchema.safeParse(line).error?.issues[0].message ?? expectedQtyProblem(line);

/**
 * One row of a draft's table: the `origin` as read or typed, with a person's `change` and then whatever the
 * business has learned of its product.
 * @param catalogue `{ matchProduct(line, supplierId), product(id), boxLinkFor(barcode) }`
 */
export function draftRow(origin, change, { catalogue, supplierId }) {
    const given = { ...origin, ...change };
    const wasTyped = (name) => Boolean(change) && name in change;
    const box = given.barcode && catalogue.boxLinkFor(given.barcode);
    const matched =
        (box && catalogue.product(box.productId)) ||
        catalogue.matchProduct({ ...given, readAs: wasTyped('code') && origin }, supplierId);
    const isAsRead = !origin.isTyped && !wasTyped('code');
    const isNameClear = isAsRead && !box && !isDoubted(origin, 'description');
    const codeDoubts =
        matched && isNameClear ? strangerDoubts(given, matched, { catalogue, supplierId }) : [];
    const product = codeDoubts.length ? null : matched;

    const correction = product && isAsRead && rememberedWording(product, origin);
    const learnedBarcode = box || !given.barcode ? newestBarcode(product) : null;
    const isStruckOut = wasTyped('barcode') && !given.barcode;
    const knowledge = { product, supplierId, box, isTyped: origin.isTyped };
    const uncorrected = asLearned(origin, knowledge);
    const isTyped = origin.isTyped || wasTyped('unit');
    const line = {
        ...(given.staysInCases ? given : asLearned(given, { ...knowledge, isTyped })),
        ...correction,
        barcode: isStruckOut ? null : (learnedBarcode ?? (box ? null : given.barcode)),
    };

    const knownWording = correction || (product && wordingOf(product) === wordingOf(line));
    const known = { barcode: learnedBarcode, code: knownWording, description: knownWording };
    const isAnswered = (doubt) => known[fieldInDoubt(doubt)];
    return {
        ...line,
        origin,
        isCodeShared: codeDoubts.length > 0,
        boxBarcode: box ? given.barcode : null,
        struckOutBarcode: isStruckOut ? (origin.barcode ?? learnedBarcode) : null,
        wasInCases: origin.unit === 'case' || Boolean(line.billedCases),
        packedAs: correctedPacking(origin, uncorrected, line),
        isReworded: wasTyped('code') && !origin.isTyped,
        isCorrectedAsBefore:
            (Boolean(correction) && wordingOf(correction) !== wordingOf(origin)) ||
            (uncorrected !== origin && origin.unit !== 'case' && !wasTyped('unit')),
        doubts: change
            ? []
            : [
                  ...readersDoubts(origin).filter((doubt) => !isAnswered(doubt)),
                  ...boxDoubts(line, box),
                  ...packingDoubts(origin, line),
                  ...codeDoubts,
              ],
        problem: problemOf(line),
    };
}
