import { useDevice } from '../contexts/DeviceContext.js';
import { useShift } from '../contexts/ShiftContext.js';
import { fetchReceiptCsv, fetchReportPages, fetchReportPdf } from '../services/reports.js';
import { ShownError } from '../utils/ShownError.js';

function untilSent(store, receiptId) {
    return new Promise((resolve, reject) => {
        const stop = store.subscribe(check);
        function check() {
            const isWaiting = store.unsent().some((change) => change.receiptId === receiptId);
            const { isOnline, fault } = store.sync.status;
            if (isWaiting && isOnline && !fault) return;
            stop();
            if (isWaiting) {
                reject(
                    Object.assign(new ShownError('Your counts have not reached the server yet.'), {
                        isOffline: !isOnline,
                    }),
                );
            } else resolve();
        }
        check();
    });
}

/** What the server draws up for a receipt. None of it is asked for while the server lacks this phone's counts. */
export function useReceiptPapers(receipt) {
    const { api, store } = useShift();
    const { files } = useDevice();
    const fetchWhenSent = (fetchPaper) => untilSent(store, receipt.id).then(() => fetchPaper(api, receipt));
    return {
        fetchPages: () => fetchWhenSent(fetchReportPages),
        sharePdf: async () => files.share(await fetchWhenSent(fetchReportPdf)),
        shareCsv: async () => files.share(await fetchWhenSent(fetchReceiptCsv)),
    };
}
