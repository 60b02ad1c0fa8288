import { buffer } from 'node:stream/consumers';
import dayjs from 'dayjs';
import PdfDocument from 'pdfkit';
import { BUSINESS, WHOLESALER } from './shop.js';

const COLUMNS = [
    { heading: 'Code', width: 60, of: (line) => line.code },
    { heading: 'Barcode', width: 95, of: (line) => line.barcode ?? '' },
    { heading: 'Description', width: '*', of: (line) => line.description },
    { heading: 'Qty', width: 38, x: 'right', of: (line) => String(line.quantity) },
    { heading: 'Unit', width: 38, x: 'right', of: (line) => line.unit },
    { heading: 'Price', width: 50, x: 'right', of: (line) => line.price.toFixed(2) },
    { heading: 'Amount', width: 60, x: 'right', of: (line) => (line.quantity * line.price).toFixed(2) },
];

/** Today's invoice from the demo wholesaler, numbered by the minute so that each download is a new one. */
export function drawInvoice(now = dayjs()) {
    const { name, email, prefix, products } = WHOLESALER;
    const total = products.reduce((sum, line) => sum + line.quantity * line.price, 0);
    const pdf = new PdfDocument({ size: 'A4', margin: 48 });
    const bold = (size = 10) => pdf.font('Helvetica-Bold', size);
    const plain = () => pdf.font('Helvetica', 10);

    bold(20).text(name);
    plain().text('1 Example Quay, Sampleton').text(email).moveDown(2);
    bold(14).text('Invoice').moveDown(0.3);
    plain().text(`Invoice number: ${prefix}-${now.format('MMDDHHmm')}`);
    plain()
        .text(`Invoice date: ${now.format('D MMMM YYYY')}`)
        .moveDown(2);
    bold().text('Bill to');
    plain().text(BUSINESS.name).text(`VAT number: ${BUSINESS.vatNumber}`).moveDown(2);

    pdf.table({
        defaultStyle: { padding: [8, 4, 5], border: [0, 0, 0.5, 0], borderColor: 'silver' },
        columnStyles: COLUMNS.map(({ width, x = 'left' }) => ({ width, align: { x } })),
        data: [
            COLUMNS.map(({ heading }) => ({ text: heading, backgroundColor: 'whitesmoke' })),
            ...products.map((line) => COLUMNS.map((column) => column.of(line))),
        ],
    });

    bold(12)
        .moveDown()
        .text(`Total £${total.toFixed(2)}`, { align: 'right' })
        .moveDown(3);
    plain().fillColor('dimgrey').text('A made-up invoice for trying Tallybay.');
    pdf.end();
    return buffer(pdf);
}
