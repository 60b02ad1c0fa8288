import { Router } from 'express';
import { barcodeSheet } from './barcodeSheet.js';
import { drawInvoice } from './invoice.js';

export const demoPages = Router()
    .get('/demo/barcodes', (_request, response) => response.send(barcodeSheet()))
    .get('/demo/invoice.pdf', async (_request, response) =>
        response.attachment('demo-invoice.pdf').send(await drawInvoice()),
    );
