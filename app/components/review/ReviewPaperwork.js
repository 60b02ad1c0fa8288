import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../utils/dates.js';
import { countOf, receiptName } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { ReceiptExportRow } from '../reports/index.js';

/** The invoice behind a receipt: its details and its pages. */
export function ReviewPaperwork({ receipt }) {
    const navigation = useNavigation();
    const pageCount = receipt.reading.pages?.length;
    const hasPages = pageCount > 0 || receipt.source === 'photo';

    return (
        <RowGroup title="Invoice">
            <IconRow
                icon="business"
                label={receiptName(receipt)}
                detail={receipt.invoiceDate ? `Dated ${formatDay(receipt.invoiceDate)}` : 'No invoice date'}
            />
            {hasPages && (
                <IconRow
                    icon="document-text"
                    label="Open the invoice"
                    value={pageCount ? countOf(pageCount, 'page') : undefined}
                    onPress={() => navigation.navigate('InvoicePages', { receiptId: receipt.id })}
                />
            )}
            <ReceiptExportRow receipt={receipt} />
        </RowGroup>
    );
}
