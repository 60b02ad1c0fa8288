import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePageCount } from '../../hooks/useInvoicePages.js';
import { useStore } from '../../hooks/useStore.js';
import { formatDay } from '../../utils/dates.js';
import { countOf, receiptName } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { InvoiceDetailsSheet } from '../extraction/index.js';
import { ReceiptExportRow } from '../reports/index.js';

/** The invoice behind a receipt: its details, which can be corrected until it is closed, and its pages. */
export function ReviewPaperwork({ receipt }) {
    const navigation = useNavigation();
    const store = useStore();
    const pageCount = usePageCount(receipt);
    const [isEditing, setIsEditing] = useState(false);

    async function save(fields) {
        await store.editReceipt(receipt.id, fields);
        setIsEditing(false);
    }

    return (
        <>
            <RowGroup title="Invoice">
                <IconRow
                    icon="business"
                    label={receiptName(receipt)}
                    detail={
                        receipt.invoiceDate ? `Dated ${formatDay(receipt.invoiceDate)}` : 'No invoice date'
                    }
                    onPress={receipt.status === 'closed' ? undefined : () => setIsEditing(true)}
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
            {isEditing && (
                <InvoiceDetailsSheet details={receipt} onSave={save} onClose={() => setIsEditing(false)} />
            )}
        </>
    );
}
