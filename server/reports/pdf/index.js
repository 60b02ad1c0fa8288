import { receiptFileName } from '@tallybay/rules';

export const reportPdf = async ({ threads }, facts) => ({
    fileName: receiptFileName(facts.receipt, 'pdf'),
    type: 'application/pdf',
    body: Buffer.from(await threads.run(new URL('./drawReport.js', import.meta.url), facts)),
});

export const reportPictures = ({ threads }, facts) =>
    threads.run(new URL('./drawPictures.js', import.meta.url), facts);
