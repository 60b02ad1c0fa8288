import { palettes } from '@tallybay/app/utils/tokens.js';
import escape from 'escape-html';
import { mark, svg } from './brand/artwork.js';

const colors = palettes.light;

const STYLE = `
    * { box-sizing: border-box }
    body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: ${colors.text}; background: ${colors.page} }
    header { background: linear-gradient(90deg, ${colors.gradient}); border-radius: 0 0 24px 24px }
    nav, main { max-width: 860px; margin: auto; padding: 16px 20px }
    nav { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px }
    nav svg { width: 40px; height: 40px }
    nav a { color: ${colors.onBrand}; font-weight: 600 }
    a { color: ${colors.brand}; text-decoration: none }
    a:hover { text-decoration: underline }
    h1 { margin: 8px 0; font-size: 26px }
    p, small { color: ${colors.muted} }
    small { display: block }
    .card { display: block; margin: 12px 0; padding: 16px; border: 0; border-radius: 16px;
        background: ${colors.card}; box-shadow: ${colors.shadow}; break-inside: avoid }
    @media print { header { display: none } body { background: none } .card { box-shadow: none } }`;

/** The frame of the pages beside the preview: the inbox and the barcode sheet. */
export const deskPage = (title, body) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title><link rel="icon" href="/favicon.png"><style>${STYLE}</style>
<header><nav>
    ${svg(mark(1))}<a href="/">App</a><a href="/inbox">Inbox</a>
    <a href="/demo/invoice.pdf">Demo invoice</a><a href="/demo/barcodes">Demo barcodes</a>
</nav></header>
<main><h1>${escape(title)}</h1>${body}</main>
</html>`;
