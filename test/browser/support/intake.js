import { expect } from '@playwright/test';
import { withMoves } from './moves.js';

export const pdfFile = (buffer) => ({ name: 'invoice.pdf', mimeType: 'application/pdf', buffer });
export const jpegFile = (buffer) => ({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });

/** Runs in the page. Chromium's fake camera is too coarse for small print, so this one films a picture. */
function filmPicture(source) {
    navigator.mediaDevices.getUserMedia = async () => {
        const picture = Object.assign(new Image(), { src: source });
        await picture.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
            width: picture.width,
            height: picture.height,
        });
        const film = canvas.captureStream();
        const drawing = setInterval(
            () => (film.active ? canvas.getContext('2d').drawImage(picture, 0, 0) : clearInterval(drawing)),
            300,
        );
        return film;
    };
}

/** The means to work the screens from New receipt to "Start receiving". */
export function intakeOn(page) {
    const moves = withMoves(page);
    const { button, tap, tab, field, pick } = moves;

    async function fill(values) {
        for (const [name, value] of Object.entries(values)) {
            await (name === 'Unit' ? tab(value) : field(name).fill(value));
        }
    }

    const newReceipt = () => tab('New receipt');

    return {
        ...moves,
        fill,
        newReceipt,
        rows: page.getByRole('button', { name: /, [\d.]+\s(pcs?|cases?|kg|l)\b/ }),
        details: page.getByRole('button', { name: 'Invoice details' }),
        sees: (text) => expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible(),
        uploadPdf: (buffer) => newReceipt().then(() => pick('Upload PDF', pdfFile(buffer))),
        holdUp: (jpeg) => page.evaluate(filmPicture, `data:image/jpeg;base64,${jpeg.toString('base64')}`),

        async shoot() {
            await page.waitForFunction(
                () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
            );
            await tap('Photograph this page');
        },

        /** Gives the receipt as the server has it, once the Scan screen is up. */
        async startReceiving(client, invoiceNumber) {
            await tap('Start receiving');
            await expect(button('Review')).toBeVisible();
            const find = async () =>
                (await client.get('/receipt-history')).receipts.find(
                    (receipt) => receipt.status === 'receiving' && receipt.invoiceNumber === invoiceNumber,
                );
            await expect.poll(find).toBeTruthy();
            return client.get(`/receipts/${(await find()).id}`);
        },
    };
}
