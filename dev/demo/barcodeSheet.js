import bwip from 'bwip-js';
import escape from 'escape-html';
import { deskPage } from '../deskPage.js';
import { DEMO_QR_HEADER_ONLY, DEMO_QR_WITH_LINES } from '../standIns/taxServices.js';
import { BOX, SUPPLIERS, WHOLESALER } from './shop.js';

const STYLE = `
    .labels { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 16px 56px }
    figure { text-align: center }
    figure svg { display: block; height: 96px; max-width: 100%; margin: 12px auto 6px }
    figure.qrcode svg { height: 190px }
    code { user-select: all; overflow-wrap: anywhere }
    .qrcode code { display: block; font-size: 10px }`;

const [stray] = SUPPLIERS[1].products;

const LABELS = [
    ...WHOLESALER.products
        .filter(({ barcode }) => barcode)
        .map(({ description, quantity, barcode }) => [
            description,
            `${quantity} on the invoice`,
            'ean13',
            barcode,
        ]),
    [
        `Box of ${BOX.pieces}: ${BOX.product.description}`,
        'Unknown until you link it',
        'interleaved2of5',
        BOX.barcode,
    ],
    [stray.description, 'Not on the invoice', 'ean13', stray.barcode],
];

const QR_CODES = [
    ['A Greek e-invoice', 'Its lines come from a stand-in service', 'qrcode', DEMO_QR_WITH_LINES],
    ['A Portuguese invoice', 'Holds a number and a date, but no lines', 'qrcode', DEMO_QR_HEADER_ONLY],
];

const label = ([title, note, bcid, text]) => `
    <figure class="card ${bcid}">
        <figcaption><b>${escape(title)}</b><small>${note}</small></figcaption>
        ${bwip.toSVG({ bcid, text, ...(bcid !== 'qrcode' && { height: 14 }) })}<code>${escape(text)}</code>
    </figure>`;

export const barcodeSheet = () =>
    deskPage(
        'Barcodes for the demo invoice',
        `<style>${STYLE}</style>
        <p>Print this page and show the codes to the camera one at a time. With no camera, type or paste a code
        on the Scan screen and press Enter, as a handheld scanner would. The cheddar has no barcode: tap its line.</p>
        <div class="labels">${LABELS.map(label).join('')}</div>
        <h2>Invoice QR codes</h2>
        <div class="labels">${QR_CODES.map(label).join('')}</div>`,
    );
