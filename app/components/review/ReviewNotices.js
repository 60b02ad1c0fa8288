import { useShift } from '../../contexts/ShiftContext.js';
import { useColleagueName } from '../../hooks/useColleagueName.js';
import { formatMoment } from '../../utils/dates.js';
import { countOf } from '../../utils/wording.js';
import { Notice } from '../common/index.js';
import { RepeatNotice } from '../delivery/index.js';

/** Whatever a person should know of a receipt before trusting its figures. */
export function ReviewNotices({ receipt, recounts, onOpenLine }) {
    const { store, isManager } = useShift();
    const nameOf = useColleagueName();

    return (
        <>
            {recounts.length > 0 && (
                <Notice
                    tone="warning"
                    icon="repeat"
                    title={`Recount ${countOf(recounts.length, 'line')}`}
                    message={`Two people typed a quantity for ${recounts[0].description} without seeing each other’s, so both were added.`}
                    action={{ label: 'Recount', onPress: () => onOpenLine(recounts[0].id) }}
                />
            )}
            {receipt.changedAfterClosing && (
                <Notice
                    tone="warning"
                    icon="time"
                    title="Changed after closing"
                    message="Work from another phone arrived late. It is counted here, but not in any report sent before."
                    action={isManager && { label: 'Mark as seen', onPress: () => store.markSeen(receipt.id) }}
                />
            )}
            {Boolean(receipt.duplicateOf) && <RepeatNotice firstId={receipt.duplicateOf} />}
            {receipt.status === 'closed' && (
                <Notice
                    tone="neutral"
                    icon="lock-closed"
                    title="Closed"
                    message={`${nameOf(receipt.closedBy)} · ${formatMoment(receipt.closedAt)}`}
                />
            )}
        </>
    );
}
