import { receiptFileName } from '@tallybay/rules';
// Its manual asks that the main thread load it first, so that its libraries outlive any other thread.
import 'sharp';

export const reportPdf = async ({ threads }, facts) => ({
    fileName: receiptFileName(facts.receipt, 'pdf'),
    type: 'application/pdf',
    body: Buffer.from(await threads.run(new URL('./drawReport.js', import.meta.url), facts)),
});

export const reportPictures = ({ threads }, facts) =>
    threads.run(new URL('./drawPictures.js', import.meta.url), facts);
