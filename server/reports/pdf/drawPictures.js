import { openPdf } from '../../reader/pdf/index.js';
import drawReport from './drawReport.js';

const PAGES_SHOWN = 3;

/** The first pages of a report as pictures, since a phone has no PDF view of its own. It runs in a thread. */
export default async function drawPictures(facts) {
    const pdf = await openPdf(await drawReport(facts));
    try {
        const pages = [];
        for (let index = 0; index < Math.min(pdf.pageCount, PAGES_SHOWN); index += 1) {
            const picture = await pdf.pictureOf(index, { longEdge: 1600 });
            const jpeg = await picture.jpeg({ quality: 75 }).toBuffer();
            pages.push(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
        }
        return { pageCount: pdf.pageCount, pages };
    } finally {
        await pdf.close();
    }
}
