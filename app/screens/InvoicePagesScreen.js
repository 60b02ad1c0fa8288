import { useState } from 'react';
import { EmptyBay, Page, SlimHeader } from '../components/common/index.js';
import { DeliveryGate } from '../components/delivery/index.js';
import { PageTurner, PageView } from '../components/invoicePages/index.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { usePageCount } from '../hooks/useInvoicePages.js';
import { receiptName } from '../utils/wording.js';

function InvoicePages({ receiptId, page = 0, region }) {
    const receipt = useDelivery(receiptId, (delivery) => delivery.receipt);
    const count = usePageCount(receipt);
    const [chosen, setChosen] = useState(page);
    const number = Math.min(chosen, count - 1);

    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Invoice" subtitle={receiptName(receipt)} square />}
            footer={count > 1 && <PageTurner number={number} count={count} onTurn={setChosen} />}
        >
            {count > 0 && (
                <PageView
                    key={number}
                    receipt={receipt}
                    number={number}
                    region={region?.page === number ? region : null}
                />
            )}
            {count === 0 && (
                <EmptyBay
                    picture="invoice"
                    title="No pages to show yet"
                    message="They appear here once the invoice has been sent and read."
                />
            )}
        </Page>
    );
}

/** Its params are `receiptId`, the `page` to open at, counted from 0, and a line's `region` to mark. */
export function InvoicePagesScreen({ route }) {
    return (
        <DeliveryGate receiptId={route.params.receiptId} title="Invoice">
            <InvoicePages {...route.params} />
        </DeliveryGate>
    );
}
