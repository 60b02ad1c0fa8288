import {
    allowsDecimals,
    barcodeLookupKey,
    isPartOfDelivery,
    likelyLines,
    packingOf,
    scaleLabelChoices,
} from '@tallybay/rules';
import { useRef, useState } from 'react';
import { useConfirm, useToast } from '../components/modals/index.js';
import { boxContent, overwriteQuestion } from '../utils/productWords.js';
import { useFailureWords } from './useFailureWords.js';
import { useFeedback } from './useFeedback.js';
import { useStore } from './useStore.js';

/** What the receipt and the catalogue say of a code. Taken once, so that no row moves while it is chosen. */
function cluesTo({ code, boxLink, caseLine }, delivery, catalogue) {
    const candidates = likelyLines(code, delivery.lines.filter(isPartOfDelivery));
    const likely = candidates[0]?.related ? candidates[0].line : null;
    const isPrinted = likely?.packSize && barcodeLookupKey(likely.barcode) === barcodeLookupKey(code);
    const product = boxLink
        ? catalogue.product(boxLink.productId)
        : catalogue.productsAt(barcodeLookupKey(code))[0];
    const firstStep =
        (caseLine && 'pieceOfCase') || (boxLink && 'strayBox') || (isPrinted && 'pieceOrCase') || 'options';
    return { candidates, likely, product, scale: scaleLabelChoices(code), firstStep };
}

/** Whether a box leaves open what the invoice's number counts: such boxes, other cases or their pieces. */
function unsettles(line, piecesPerBox, candidates) {
    const packing = packingOf(line);
    if (line.isExtra || packing === undefined) return false;
    if (packing !== 1) return packing !== piecesPerBox;
    const twins = candidates.filter((other) => other.line.productId === line.productId);
    const withFreeGoods = twins.reduce((sum, twin) => sum + twin.line.expectedQty, 0);
    return [line.expectedQty, withFreeGoods].every((pieces) => pieces % piecesPerBox !== 0);
}

/** The way through the Unknown code sheet: its current `step`, what is known, and what each answer does. */
export function useTeaching({ receiptId, question, onCounted, onClose }) {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();
    const signal = useFeedback();
    const explain = useFailureWords();
    const [clues] = useState(() => cluesTo(question, store.delivery(receiptId), store.catalogue));
    const [trail, setTrail] = useState([{ name: clues.firstStep, line: question.caseLine }]);
    const isAnswered = useRef(false);
    const go = (name, details) => setTrail([...trail, { name, ...details }]);

    /** A `line` without an id is a new extra one. */
    async function teach(line, lesson) {
        // The scan counts once, however many taps land.
        if (isAnswered.current) return;
        isAnswered.current = true;
        const target = line.id ? { lineId: line.id } : { extra: line };
        try {
            onCounted(
                await store.teach(receiptId, question.text, { barcode: question.code, ...target, ...lesson }),
            );
            onClose();
        } catch (error) {
            isAnswered.current = false;
            signal('error');
            toast(explain(error), { tone: 'danger' });
        }
    }

    function matchUnit(line) {
        // On a line of pieces, the prefix is more often a shop's own fixed code, until a second label differs.
        const mayBeScaleLabel = clues.scale && (allowsDecimals(line.unit) || line === clues.likely);
        if (mayBeScaleLabel) return go('scaleLabel', { line });
        return line.unit === 'case' && !line.isExtra ? go('pieceOfCase', { line }) : teach(line);
    }

    function mayOverwrite(line, piecesPerBox) {
        const known = store.catalogue.boxLinkFor(question.code);
        if (!known || (known.productId === line.productId && known.piecesPerBox === piecesPerBox)) {
            return true;
        }
        return confirm(
            overwriteQuestion(boxContent(store.catalogue, known), `${piecesPerBox} × ${line.description}`),
        );
    }

    async function linkBox(line, piecesPerBox) {
        if (!(await mayOverwrite(line, piecesPerBox))) return;
        if (unsettles(line, piecesPerBox, clues.candidates)) go('casesOrPieces', { line, piecesPerBox });
        else await teach(line, { piecesPerBox });
    }

    function addExtra() {
        const { product } = clues;
        if (!product) return go('extra');
        const unit = allowsDecimals(product.unit) ? product.unit : 'pcs';
        const line = { productId: product.id, code: product.code, description: product.description, unit };
        return teach(line, { piecesPerBox: question.boxLink?.piecesPerBox });
    }

    const back = trail.length > 1 ? () => setTrail(trail.slice(0, -1)) : null;
    return {
        ...question,
        ...clues,
        step: trail.at(-1),
        go,
        back,
        teach,
        matchUnit,
        linkBox,
        addExtra,
        ignore: onClose,
    };
}
