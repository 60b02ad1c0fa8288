import { formatAmount } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useColleagueName } from '../../hooks/useColleagueName.js';
import { formatMoment } from '../../utils/dates.js';
import { signed, UNIT_LABELS } from '../../utils/lineWords.js';
import { ActionButton } from '../buttons/index.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { BayText } from '../common/index.js';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

const KINDS = {
    unit: { icon: 'barcode', label: 'Scan' },
    box: { icon: 'cube', label: 'Box scan' },
    manual: { icon: 'hand-left', label: 'By hand' },
    undo: { icon: 'arrow-undo', label: 'Undo', tone: 'neutral' },
};

const BALANCING = { icon: 'git-compare', label: 'Kept at 0', tone: 'neutral' };

/** A line's events, newest first, with who and when. */
export function CountHistory({ events: all, unit }) {
    // Each event is shown in the unit that it was counted in, so what makes up for a change of unit is left out.
    const events = all.filter(({ isBalancing, perCase }) => !(isBalancing && perCase));
    const nameOf = useColleagueName();
    const [shown, setShown] = useState(FIRST_SHOWN);

    function rowOf({ id, kind, typedQty, qtyAdded, perCase, userId, at, isUndone, isBalancing }) {
        const { icon, label, tone } = isBalancing ? BALANCING : KINDS[kind];
        const who = isBalancing ? 'Two phones took away the same goods' : nameOf(userId);
        const countedIn = (perCase === 1 && 'case') || (perCase && 'pcs') || unit;
        const named = countedIn === unit ? label : `${label}, in ${UNIT_LABELS[countedIn].toLowerCase()}`;
        const act = typedQty == null ? named : `Set to ${formatAmount(typedQty, countedIn)}`;
        return (
            <IconRow
                key={id}
                icon={icon}
                tone={isUndone ? 'neutral' : tone}
                label={isUndone ? `${act}, undone` : act}
                detail={`${who} · ${formatMoment(at)}`}
                right={
                    <BayText
                        variant="subheading"
                        tone={isUndone ? 'muted' : 'text'}
                        style={isUndone && styles.struck}
                    >
                        {signed(qtyAdded)}
                    </BayText>
                }
            />
        );
    }

    return (
        <RowGroup title="History">
            {!events.length && <IconRow icon="time" tone="neutral" label="Nothing counted yet" />}
            {events.slice(0, shown).map(rowOf)}
            {events.length > shown && (
                <ActionButton
                    kind="quiet"
                    compact
                    label={`Show earlier (${events.length - shown})`}
                    onPress={() => setShown(shown + MORE_SHOWN)}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
