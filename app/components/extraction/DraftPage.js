import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDiscard } from '../../hooks/useDiscard.js';
import { useDraft } from '../../hooks/useDraft.js';
import { usePagesAhead } from '../../hooks/useInvoicePages.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { RoundButton } from '../buttons/index.js';
import { Page, SlimHeader } from '../common/index.js';
import { SyncMark } from '../sync/index.js';
import { DraftActions } from './DraftActions.js';
import { DraftLineSheet } from './DraftLineSheet.js';
import { DraftNotices } from './DraftNotices.js';
import { DraftTable } from './DraftTable.js';
import { needsCheck } from './draftWords.js';
import { InvoiceCard } from './InvoiceCard.js';
import { NoLinesYet } from './NoLinesYet.js';
import { OtherWays } from './OtherWays.js';

/** A draft from its first moment to "Start receiving". */
export function DraftPage({ receipt, storedEdits, onStart }) {
    const navigation = useNavigation();
    const draft = useDraft(receipt, storedEdits);
    const askToDiscard = useDiscard();
    const [task, setTask] = useState(null);
    const hasLines = draft.lines.length > 0;
    const toCheck = draft.lines.filter(needsCheck);
    usePagesAhead(receipt, toCheck);

    const openLine = useCallback((row) => setTask({ row }), []);
    const addLine = () => setTask({ besideReading: draft.isReadingInUse && draft.readingId });
    const checkFrom = (row) => setTask({ row, round: [...new Set([row, ...toCheck])] });
    const [discard] = useSinglePress(async () => {
        if (await askToDiscard({ ...receipt, ...draft.details })) {
            navigation.popTo('Tabs', { screen: 'Receipts' });
        }
    });

    const controls = (
        <>
            <SyncMark />
            <RoundButton icon="trash-outline" label="Discard draft" kind="glass" onPress={discard} />
        </>
    );
    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Invoice lines" subtitle="Draft" right={controls} />}
            footer={
                <DraftActions
                    draft={draft}
                    toCheck={toCheck}
                    onAdd={addLine}
                    onCheck={checkFrom}
                    onStart={onStart}
                />
            }
        >
            <DraftTable
                draft={draft}
                onOpen={openLine}
                onAdd={addLine}
                above={
                    <>
                        <InvoiceCard draft={draft} />
                        <DraftNotices draft={draft} />
                        {!hasLines && <NoLinesYet draft={draft} />}
                    </>
                }
                below={<OtherWays draft={draft} />}
            />
            {task && <DraftLineSheet key={task.row?.key} draft={draft} task={task} onNext={setTask} />}
        </Page>
    );
}
