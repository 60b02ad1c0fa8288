import {
    allowsDecimals,
    billedQtyOf,
    formatAmount,
    formatQuantity,
    packingOf,
    piecesPerBoxField,
} from '@tallybay/rules';
import { checked } from '../../../store/faults.js';
import { EntryForm } from '../EntryForm.js';
import { ExtraForm } from './ExtraForm.js';
import { LinePicker } from './LinePicker.js';

const typedPieces = (text) => checked(piecesPerBoxField, /^\s*\d+\s*$/.test(text) && Number(text));

/** The questions that follow a first answer. Each takes what `useTeaching` gives. */
export const laterSteps = {
    unitLine: ({ code, candidates, matchUnit, addExtra }) => ({
        title: 'Which line is it?',
        subtitle: code,
        scroll: false,
        children: <LinePicker candidates={candidates} onPick={matchUnit} onExtra={addExtra} />,
    }),

    boxLine: ({ code, candidates, go, addExtra }) => ({
        title: 'What is in the box?',
        subtitle: code,
        scroll: false,
        children: (
            <LinePicker
                candidates={candidates}
                onPick={(line) => go('pieces', { line })}
                onExtra={addExtra}
            />
        ),
    }),

    pieces: ({ step: { line }, boxLink, linkBox }) => ({
        title: 'How many in the box?',
        subtitle: line.description,
        children: (
            <EntryForm
                label={{ kg: 'Kilos per box', l: 'Litres per box' }[line.unit] ?? 'Pieces per box'}
                icon="cube-outline"
                hint={
                    line.packSize
                        ? `This line has ${line.packSize} in a case.`
                        : 'Each scan of such a box adds this many.'
                }
                inputMode="numeric"
                initial={String(line.packSize ?? boxLink?.piecesPerBox ?? '')}
                action="Link box"
                onEnter={(text) => linkBox(line, typedPieces(text))}
            />
        ),
    }),

    casesOrPieces({ step: { line, piecesPerBox }, go, teach }) {
        const [billed, packing] = [billedQtyOf(line), packingOf(line)];
        const holding = (packSize) => ({
            detail:
                packSize === 1
                    ? `Expect ${formatQuantity(billed)} in all`
                    : `Expect ${formatQuantity(billed)} × ${packSize} = ${formatQuantity(billed * packSize)} pieces`,
            onPress: () => teach(line, { piecesPerBox, packSize }),
        });
        const boxes = {
            icon: 'cube',
            tone: 'warning',
            label: 'Boxes like this one',
            ...holding(piecesPerBox),
        };
        const pieces = { icon: 'barcode', label: 'The pieces inside it', ...holding(1) };
        const cases = packing
            ? { label: `Cases of ${packing}`, ...holding(packing) }
            : {
                  label: 'Cases of another size',
                  detail: 'Such as several of these boxes',
                  onPress: () => go('caseSize', { line, piecesPerBox }),
              };
        return {
            title: `What does “${formatAmount(billed, packing === 1 ? 'pcs' : 'case')}” mean here?`,
            subtitle: line.description,
            choices: packing === 1 ? [pieces, boxes] : [boxes, { icon: 'layers', ...cases }, pieces],
        };
    },

    pieceOfCase: ({ step: { line }, go, teach }) => ({
        title: 'One piece, or a case?',
        subtitle: line.description,
        choices: [
            {
                icon: 'barcode',
                label: 'One piece from a case',
                detail: 'Each scan adds 1 piece',
                onPress: () => go('caseSize', { line }),
            },
            {
                icon: 'cube',
                tone: 'warning',
                label: 'A case of several pieces',
                detail: 'Each scan adds them all',
                onPress: () => go('caseSize', { line, isScanned: true }),
            },
            {
                icon: 'pricetag',
                tone: 'neutral',
                label: 'A case that is one item',
                detail: `Expect ${formatQuantity(line.expectedQty)} in all`,
                onPress: () => teach(line, { packSize: 1 }),
            },
        ],
    }),

    caseSize: ({ step: { line, piecesPerBox, isScanned }, teach }) => ({
        title: 'How many in a case?',
        subtitle: line.description,
        children: (
            <EntryForm
                label="Pieces per case"
                icon="cube-outline"
                hint={`The invoice bills ${formatAmount(line.expectedQty, 'case')}.`}
                inputMode="numeric"
                action="Save"
                onEnter={(text) => {
                    const packSize = typedPieces(text);
                    return teach(line, { packSize, piecesPerBox: isScanned ? packSize : piecesPerBox });
                }}
            />
        ),
    }),

    extra: ({ code, matchUnit }) => ({
        title: 'Extra item',
        subtitle: code,
        children: <ExtraForm code={code} onAdd={matchUnit} />,
    }),

    scaleLabel({ step: { line }, scale, teach }) {
        const isWeighed = allowsDecimals(line.unit);
        const weights = (isWeighed ? scale.weights : []).map(({ weight, barcode }) => ({
            icon: 'scale',
            label: `${formatQuantity(weight)} ${line.unit}`,
            onPress: () => teach(line, { barcode }),
        }));
        return {
            title: isWeighed ? 'Which weight is on the label?' : 'Is this a scale label?',
            subtitle: line.description,
            choices: [
                ...weights,
                {
                    icon: 'pricetag',
                    tone: 'neutral',
                    label: isWeighed ? 'None of these' : 'Yes, each pack differs',
                    detail: isWeighed
                        ? 'You type the weight after each scan'
                        : 'Each of this item’s labels adds 1',
                    onPress: () => teach(line, { barcode: scale.weightless }),
                },
                {
                    icon: 'barcode',
                    tone: 'neutral',
                    label: 'Not a scale label',
                    detail: 'Every pack has this same code',
                    onPress: () => teach(line),
                },
            ],
        };
    },
};
