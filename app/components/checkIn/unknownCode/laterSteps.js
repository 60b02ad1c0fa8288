import { allowsDecimals, formatQuantity, piecesPerBoxField } from '@tallybay/rules';
import { checked } from '../../../store/faults.js';
import { unitName } from '../../../utils/lineWords.js';
import { EntryForm } from '../EntryForm.js';
import { ExtraForm } from './ExtraForm.js';
import { LinePicker } from './LinePicker.js';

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
                        ? `The invoice says ${line.packSize}.`
                        : 'Each scan of such a box adds this many.'
                }
                inputMode="numeric"
                initial={String(line.packSize ?? boxLink?.piecesPerBox ?? '')}
                action="Link box"
                onEnter={(text) =>
                    linkBox(line, checked(piecesPerBoxField, /^\s*\d+\s*$/.test(text) && Number(text)))
                }
            />
        ),
    }),

    casesOrPieces({ step: { line, piecesPerBox }, teach }) {
        const billed = formatQuantity(line.expectedQty);
        return {
            title: `What does “${billed} ${unitName('case', line.expectedQty)}” mean here?`,
            subtitle: line.description,
            choices: [
                {
                    icon: 'cube',
                    tone: 'warning',
                    label: 'Boxes like this one',
                    detail: `Expect ${billed} × ${piecesPerBox} = ${formatQuantity(line.expectedQty * piecesPerBox)} pieces`,
                    onPress: () => teach(line, { piecesPerBox, billedIn: 'boxes' }),
                },
                {
                    icon: 'barcode',
                    label: 'The pieces inside it',
                    detail: `Expect ${billed} in all`,
                    onPress: () => teach(line, { piecesPerBox, billedIn: 'pieces' }),
                },
            ],
        };
    },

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
