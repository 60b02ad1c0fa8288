import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePageCount } from '../../hooks/useInvoicePages.js';
import { useStore } from '../../hooks/useStore.js';
import { differingFields } from '../../store/actions/lines.js';
import { formatDay } from '../../utils/dates.js';
import { countOf, supplierOf } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { InvoiceDetailsSheet } from '../extraction/index.js';
import { ReceiptExportRow } from '../reports/index.js';

/** The invoice behind a receipt: its details, which can be corrected until it is closed, and its pages. */
export function ReviewPaperwork({ receipt }) {
    const navigation = useNavigation();
    const store = useStore();
    const pageCount = usePageCount(receipt);
    // Only what was typed is saved, since a colleague may change the rest while the form is open.
    const [opened, setOpened] = useState(null);
    const date = receipt.invoiceDate ? formatDay(receipt.invoiceDate) : 'No date';

    async function save(fields) {
        await store.editReceipt(receipt.id, differingFields(opened, fields));
        setOpened(null);
    }

    return (
        <>
            <RowGroup title="Invoice">
                <IconRow
                    icon="business"
                    label={supplierOf(receipt)}
                    detail={`${receipt.invoiceNumber || 'No number'} · ${date}`}
                    onPress={receipt.status === 'closed' ? undefined : () => setOpened(receipt)}
                />
                {pageCount > 0 && (
                    <IconRow
                        icon="document-text"
                        label="Open the invoice"
                        value={countOf(pageCount, 'page')}
                        onPress={() => navigation.navigate('InvoicePages', { receiptId: receipt.id })}
                    />
                )}
                <ReceiptExportRow receipt={receipt} />
            </RowGroup>
            {opened && <InvoiceDetailsSheet details={opened} onSave={save} onClose={() => setOpened(null)} />}
        </>
    );
}
