import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { INK } from './look.js';

const { resolve } = createRequire(import.meta.url);

const FONTS = {
    regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    otherScripts: resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
};

const BEYOND_INTER = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u;

// Inter would print 6x330 with a multiplication sign and -> as an arrow. Only such text has that turned
// off, because PDFKit does not cache the layout of text with features.
const featuresFor = (text) => (/\d[x*]|[<>]/.test(text) ? { calt: false } : undefined);

export const PAGE = { width: 595.28, height: 841.89, left: 40, inner: 515.28, top: 40, bottom: 785 };

/**
 * A4 pages to draw on. A text is `{ text, size, bold, color }`, and texts are set one under another in a
 * box `{ x, width, align }`. `y` is how far down the page has been filled.
 */
export class Paper {
    y = 0;

    constructor(info) {
        const options = { size: 'A4', margin: 0, bufferPages: true, lang: 'en-GB', displayTitle: true };
        this.document = new PDFDocument({ ...options, info, font: FONTS.regular });
    }

    #pen({ text, size = 9, bold }) {
        const font = BEYOND_INTER.test(text) ? 'otherScripts' : bold ? 'bold' : 'regular';
        return this.document.font(FONTS[font]).fontSize(size);
    }

    #setting = ({ text }, { width, align }) => ({ width, align, lineGap: 1.5, features: featuresFor(text) });

    heightOf(texts, box) {
        return texts
            .filter((part) => part?.text)
            .reduce(
                (sum, part) => sum + this.#pen(part).heightOfString(part.text, this.#setting(part, box)),
                0,
            );
    }

    /** Gives the height at which the texts end. */
    write(texts, box, top) {
        let y = top;
        for (const part of texts.filter((candidate) => candidate?.text)) {
            y = this.#pen(part)
                .fillColor(part.color ?? INK.text)
                .text(part.text, box.x, y, this.#setting(part, box)).y;
        }
        return y;
    }

    panel({ x = PAGE.left, width = PAGE.inner, y = this.y, height, radius = 6 }, color) {
        this.document.roundedRect(x, y, width, height, radius).fill(color);
    }

    rule(y = this.y) {
        this.document.rect(PAGE.left, y, PAGE.inner, 0.5).fill(INK.line);
    }

    hasRoomFor = (height) => this.y + height <= PAGE.bottom;

    turn() {
        this.document.addPage();
        this.y = PAGE.top;
    }

    /** Calls `drawFoot(number, count)` on each page, and gives the file's bytes. */
    finish(drawFoot) {
        const { count } = this.document.bufferedPageRange();
        for (let page = 0; page < count; page += 1) {
            this.document.switchToPage(page);
            drawFoot(page + 1, count);
        }
        this.document.end();
        return buffer(this.document);
    }
}
