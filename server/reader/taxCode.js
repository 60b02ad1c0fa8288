import { readFileSync } from 'node:fs';
import { describeInvoiceQr } from '@tallybay/rules';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the library would fetch its WebAssembly from a CDN.
prepareZXingModule({
    overrides: {
        wasmBinary: readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'))),
    },
});

/** What the tax QR code on a page (a sharp image) says of the invoice, or null if there is none. */
export async function findTaxCode(picture) {
    const { data, info } = await picture
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    // Brazil prints its access key as a Code 128.
    const codes = await readBarcodes(
        { data, width: info.width, height: info.height },
        { formats: ['QRCode', 'Code128'] },
    );
    return codes.map(({ text }) => describeInvoiceQr(text)).find(({ isInvoice }) => isInvoice) ?? null;
}
