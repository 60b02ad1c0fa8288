import { describeReport, receiptFileName } from '@tallybay/rules';
import { useMemo, useRef, useState } from 'react';
import { ActionButton } from '../components/buttons/index.js';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { Notice, Page, SlimHeader } from '../components/common/index.js';
import { DeliveryGate } from '../components/delivery/index.js';
import { ToggleRow } from '../components/inputs/index.js';
import { useToast } from '../components/modals/index.js';
import { MailPreview, PdfSheet, RecipientChips } from '../components/reports/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useCarefulBack } from '../hooks/useCarefulBack.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { useReportDraft } from '../hooks/useReportDraft.js';
import { useIsOnline } from '../hooks/useStore.js';
import { receiptName } from '../utils/wording.js';

function SendReport({ receiptId }) {
    const { business } = useShift().profile;
    const receipt = useDelivery(receiptId, (delivery) => delivery.receipt);
    const lines = useDelivery(receiptId, (delivery) => delivery.lines);
    const report = useMemo(() => describeReport({ business, receipt, lines }), [business, receipt, lines]);
    const draft = useReportDraft(receipt);
    const isOnline = useIsOnline();
    const toast = useToast();
    const scroll = useRef(null);
    const [showsPdf, setShowsPdf] = useState(false);

    const { leave, isLeaving } = useCarefulBack(draft.recipients.hasAdditions);

    async function send() {
        if (!(await draft.send())) return scroll.current.scrollTo({ y: 0 });
        toast(isOnline ? 'Sending the report…' : 'Report queued. Will process when online', {
            tone: 'neutral',
            icon: 'paper-plane',
        });
        return leave();
    }

    const lacksAddress = draft.supplier && !draft.supplier.email && !draft.addressToKeep;
    return (
        <Page
            scrollRef={scroll}
            header={<SlimHeader title="Send report" subtitle={receiptName(receipt)} right={<SyncMark />} />}
            footer={<ActionButton label="Send" icon="paper-plane" busy={isLeaving} onPress={send} />}
        >
            {report.isProvisional && (
                <Notice
                    tone="warning"
                    message="This receipt is still open, so its report is marked provisional."
                />
            )}
            <RowGroup title="To" note={lacksAddress && `${draft.supplier.name} has no e-mail address yet.`}>
                <RecipientChips recipients={draft.recipients} iconOf={draft.iconOf} />
                {draft.addressToKeep && (
                    <ToggleRow
                        label="Remember for this supplier"
                        detail={draft.addressToKeep}
                        value={draft.remembers}
                        onChange={draft.setRemembers}
                    />
                )}
            </RowGroup>
            <MailPreview report={report}>
                <IconRow
                    icon="document-attach"
                    label="See the PDF"
                    detail={receiptFileName(receipt, 'pdf')}
                    onPress={() => setShowsPdf(true)}
                />
            </MailPreview>
            {showsPdf && <PdfSheet receipt={receipt} onClose={() => setShowsPdf(false)} />}
        </Page>
    );
}

export function SendReportScreen({ route }) {
    return (
        <DeliveryGate receiptId={route.params.receiptId} title="Send report">
            <SendReport receiptId={route.params.receiptId} />
        </DeliveryGate>
    );
}
