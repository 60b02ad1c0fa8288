import { searchFor } from '@tallybay/rules';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { newestFirst, RECENT_CLOSED_KEPT } from '../store/Mirror.js';
import { useReceiptHistory } from './useReceiptHistory.js';
import { useStoredInFront } from './useStore.js';

const TYPING_PAUSE_MS = 250;

const isClosed = ({ status }) => status === 'closed';
const FILTERS = { all: () => true, open: (receipt) => !isClosed(receipt), closed: isClosed };

/** The phone's receipts under a filter and a search, and the server's older ones when the user looks for them. */
export function useReceiptList(filter, search) {
    const onPhone = useStoredInFront((store) => store.receipts());
    const [hasReachedEnd, setHasReachedEnd] = useState(false);
    const [settledSearch] = useDebounce(search.trim(), TYPING_PAUSE_MS);

    const closedCount = onPhone.filter(isClosed).length;
    const mayHaveOlder = filter !== 'open' && closedCount >= RECENT_CLOSED_KEPT;
    const history = useReceiptHistory(
        { status: 'closed', search: settledSearch },
        { enabled: mayHaveOlder && (hasReachedEnd || Boolean(settledSearch)) },
    );

    const receipts = useMemo(() => {
        const known = new Set(onPhone.map(({ id }) => id));
        const matches = searchFor(search);
        return [...onPhone, ...history.receipts.filter(({ id }) => !known.has(id))]
            .filter(
                (receipt) => FILTERS[filter](receipt) && matches(receipt.supplierName, receipt.invoiceNumber),
            )
            .sort(newestFirst);
    }, [onPhone, history.receipts, filter, search]);

    function more() {
        setHasReachedEnd(true);
        history.older.more();
    }
    return {
        receipts,
        older: { ...history.older, more },
        openCount: onPhone.length - closedCount,
        isBare: !onPhone.length,
    };
}
