import { groupByState } from '@tallybay/rules';
import { useCallback, useMemo, useState } from 'react';
import { Page, SlimHeader } from '../components/common/index.js';
import { DeliveryGate } from '../components/delivery/index.js';
import { ReportSends } from '../components/reports/index.js';
import {
    ReviewActions,
    ReviewList,
    ReviewNotices,
    ReviewPaperwork,
    StrayScans,
    Verdict,
} from '../components/review/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { receiptName } from '../utils/wording.js';

function Review({ receiptId, navigation }) {
    const receipt = useDelivery(receiptId, (delivery) => delivery.receipt);
    const lines = useDelivery(receiptId, (delivery) => delivery.lines);
    const groups = useMemo(() => groupByState(lines), [lines]);
    const [asked, setAsked] = useState(null);
    const chosen = groups[asked]?.length ? asked : null;
    if (asked !== chosen) setAsked(null);
    const recounts = lines.filter((line) => line.needsRecount);
    const openLine = useCallback(
        (lineId) => navigation.navigate('LineCount', { receiptId, lineId }),
        [navigation, receiptId],
    );

    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Review" subtitle={receiptName(receipt)} right={<SyncMark />} />}
            footer={<ReviewActions receipt={receipt} recountCount={recounts.length} />}
        >
            <ReviewList
                groups={groups}
                chosen={chosen}
                onOpenLine={openLine}
                above={
                    <>
                        <Verdict tally={receipt.tally} groups={groups} chosen={chosen} onChoose={setAsked} />
                        <ReviewNotices receipt={receipt} recounts={recounts} onOpenLine={openLine} />
                        <ReportSends receiptId={receiptId} />
                    </>
                }
                below={<ReviewPaperwork receipt={receipt} />}
            />
            {receipt.status === 'receiving' && <StrayScans receiptId={receiptId} />}
        </Page>
    );
}

export function ReviewScreen({ route, navigation }) {
    return (
        <DeliveryGate receiptId={route.params.receiptId} title="Review">
            <Review receiptId={route.params.receiptId} navigation={navigation} />
        </DeliveryGate>
    );
}
