import { periodFileName, receiptFileName } from '@tallybay/rules';
import { getLocales } from 'expo-localization';
import { answerOf } from './apiClient.js';

const FILE_TIMEOUT_MS = 5 * 60_000;

async function fetchFile(api, path, { name, type, params }) {
    const call = api.get(path, { params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });
    return { name, type, bytes: new Uint8Array(await answerOf(call)) };
}

// The user's spreadsheet most likely writes numbers as their phone does.
const fetchCsv = (api, path, name, params) =>
    fetchFile(api, path, {
        name,
        type: 'text/csv',
        params: { ...params, decimalMark: getLocales()[0].decimalSeparator === ',' ? ',' : '.' },
    });

export const fetchReceiptCsv = (api, receipt) =>
    fetchCsv(api, `/receipts/${receipt.id}/export`, receiptFileName(receipt, 'csv'));

export const fetchPeriodCsv = (api, overview) =>
    fetchCsv(api, '/export', periodFileName(overview), { period: overview.period });

export const fetchReportPdf = (api, receipt) =>
    fetchFile(api, `/receipts/${receipt.id}/report`, {
        name: receiptFileName(receipt, 'pdf'),
        type: 'application/pdf',
    });

export const fetchReportPages = (api, receipt) =>
    answerOf(api.get(`/receipts/${receipt.id}/report/pages`, { timeout: FILE_TIMEOUT_MS }));

export const fetchOverview = (api, period) => answerOf(api.get('/overview', { params: { period } }));
