import { countOf } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';

const REASONS = [
    {
        attention: 'failedSend',
        label: 'Failed sends',
        icon: 'alert-circle',
        tone: 'missing',
        advice: 'to send again',
    },
    {
        attention: 'unreported',
        label: 'Never reported',
        icon: 'mail-unread',
        tone: 'warning',
        advice: 'with discrepancies',
        isOfPeriod: true,
    },
    {
        attention: 'changedAfterClosing',
        label: 'Changed after closing',
        icon: 'time',
        tone: 'warning',
        advice: 'to look over',
    },
];

/** The receipts that wait for a manager, by reason, or nothing if none does. */
export function Attention({ counts, open }) {
    const reasons = REASONS.filter(({ attention }) => counts[attention] > 0);
    if (!reasons.length) return null;
    return (
        <RowGroup title="Needs attention">
            {reasons.map(({ attention, advice, isOfPeriod = false, ...look }) => (
                <IconRow
                    key={attention}
                    detail={`${countOf(counts[attention], 'receipt')} ${advice}`}
                    onPress={() => open(look.label, { attention }, { isOfPeriod })}
                    {...look}
                />
            ))}
        </RowGroup>
    );
}
