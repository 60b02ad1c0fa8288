import { useNavigation } from '@react-navigation/native';
import { useReadingRetry } from '../../hooks/useReadingRetry.js';
import { Notice } from '../common/index.js';
import { RepeatNotice } from '../delivery/index.js';
import { failureWords, waitingWords } from './draftWords.js';
import { LateReading } from './LateReading.js';

/** How the reading stands, once lines have taken its place on the screen. */
function ReadingAside({ receipt, state }) {
    const retry = useReadingRetry(receipt, state);
    if (state.stage === 'waiting') {
        const isOffline = state.step === 'offline';
        return (
            <Notice
                tone={isOffline ? 'neutral' : 'brand'}
                icon={isOffline ? 'cloud-offline' : 'hourglass'}
                title={waitingWords(receipt.reading, state.step).title}
                message="The lines that you type stay as they are."
            />
        );
    }
    if (!state.failure || (state.stage === 'header-only' && !retry)) return null;
    return (
        <Notice
            tone="warning"
            {...failureWords(state)}
            action={retry && { label: 'Retry', onPress: retry }}
        />
    );
}

/** Whatever a person should know of a draft before receiving against it. */
export function DraftNotices({ draft }) {
    const navigation = useNavigation();
    const { receipt, state, lines, offered, isReadingInUse, repeatedId } = draft;
    const { isCreditNote, mayMissLines, pages } = receipt.reading;
    const openPages = () => navigation.navigate('InvoicePages', { receiptId: receipt.id });
    return (
        <>
            {Boolean(repeatedId) && <RepeatNotice firstId={repeatedId} />}
            {isCreditNote && (
                <Notice
                    tone="warning"
                    icon="arrow-undo"
                    title="This is a credit note"
                    message="It lists goods that go back or are refunded, not a delivery."
                />
            )}
            {lines.length > 0 && <ReadingAside receipt={receipt} state={state} />}
            {offered.length > 0 && <LateReading draft={draft} />}
            {Boolean(mayMissLines && isReadingInUse) && (
                <Notice
                    tone="warning"
                    icon="calculator"
                    title="A line may be missing"
                    message="The amounts do not add up to the invoice’s total."
                    action={pages?.length > 0 && { label: 'Compare with the invoice', onPress: openPages }}
                />
            )}
        </>
    );
}
