import { formatQuantity, LINE_STATES } from '@tallybay/rules';
import { INK, lookOf } from './look.js';
import { PAGE } from './Paper.js';

const RECEIVERS_NAMED = 6;
const FULL = { x: PAGE.left, width: PAGE.inner };

const caption = (text) => ({ text, size: 8, color: INK.muted });

function columns(count, gap) {
    const width = (PAGE.inner - gap * (count - 1)) / count;
    return Array.from({ length: count }, (_, place) => ({ x: PAGE.left + place * (width + gap), width }));
}

const formatDay = (day) => new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

const formatMoment = (moment, timeZone) =>
    `${moment.toLocaleString('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone })} (${timeZone})`;

function drawPair(paper, sides) {
    const boxes = columns(2, 24);
    paper.rule();
    paper.y = Math.max(...sides.map((texts, place) => paper.write(texts, boxes[place], paper.y + 10))) + 8;
}

function drawDetails(paper, { business, receipt, receivers, madeAt }) {
    const party = (role, name, vat) => [
        caption(role),
        { text: name || 'Not stated', size: 11, bold: true },
        vat && { text: `VAT number ${vat}` },
    ];
    const fact = (name, text) => [caption(name), { text: text || 'Not stated', size: 9.5 }];
    const others = receivers.length - RECEIVERS_NAMED;
    const names = receivers.slice(0, RECEIVERS_NAMED).join(', ') + (others > 0 ? ` and ${others} more` : '');

    drawPair(paper, [
        party('Supplier', receipt.supplierName, receipt.supplierVat),
        party('Delivered to', business.name, business.vatNumber),
    ]);
    drawPair(paper, [fact('Invoice number', receipt.invoiceNumber), fact('Received by', names)]);
    drawPair(paper, [
        fact('Invoice date', receipt.invoiceDate && formatDay(receipt.invoiceDate)),
        fact(
            receipt.closedAt ? 'Received on' : 'Counted up to',
            formatMoment(receipt.closedAt ?? madeAt, business.timeZone),
        ),
    ]);
    paper.rule();
}

function drawTiles(paper, groups) {
    const height = 44;
    columns(LINE_STATES.length, 8).forEach((box, place) => {
        const count = groups[LINE_STATES[place]].length;
        const { label, ...look } = lookOf(LINE_STATES[place]);
        const { color, tint } = count ? look : { color: INK.muted, tint: INK.sunken };
        paper.panel({ ...box, height }, tint);
        paper.write(
            [
                { text: formatQuantity(count), size: 15, bold: true, color },
                { text: label, size: 8, color },
            ],
            { ...box, align: 'center' },
            paper.y + 7,
        );
    });
    paper.y += height;
}

/** The top of the first page: the parties, the invoice and how the delivery turned out. */
export function drawOpening(paper, facts, { title, outcome, summary, request, groups, isProvisional }) {
    paper.panel({ x: 0, width: PAGE.width, height: 8, radius: 0 }, INK.solid);

    const color = isProvisional ? lookOf('partial').color : INK.brand;
    paper.y = paper.write([{ text: title, size: 22, bold: true, color }], FULL, PAGE.top) + 12;
    drawDetails(paper, facts);
    paper.y = paper.write([{ text: outcome, size: 14, bold: true }], FULL, paper.y + 18) + 3;
    const words = [
        { text: summary, size: 9.5 },
        { text: request, size: 9.5, bold: true },
    ];
    paper.y = paper.write(words, FULL, paper.y) + 12;
    drawTiles(paper, groups);
}
