import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from '../../../server/reader/table/index.js';

const CHARACTER = { width: 6, height: 10, pitch: 13 };

/** The words of a page that is typed out in a fixed-width font. */
export function typedPage(text, origin = 'text') {
    const words = text.split('\n').flatMap((line, row) =>
        [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
            text: word,
            left: index * CHARACTER.width,
            right: (index + word.length) * CHARACTER.width,
            top: row * CHARACTER.pitch,
            bottom: row * CHARACTER.pitch + CHARACTER.height,
            confidence: 1,
        })),
    );
    return { width: 900, height: 1200, origin, words };
}

export const readTyped = (pages, origin) => readTable([pages].flat().map((text) => typedPage(text, origin)));

/** A line in short, as "code | barcode | description | 2 case of 12", ending in "?" if it is doubted. */
export function inShort({ code, barcode, description, quantity, freeQuantity, unit, packSize, doubts }) {
    const delivered = freeQuantity ? `${quantity}+${freeQuantity}` : quantity;
    const count = `${delivered} ${unit}${packSize ? ` of ${packSize}` : ''}${doubts.length ? '?' : ''}`;
    return [code, barcode, description, count].filter(Boolean).join(' | ');
}

/** Declares a test that typed pages give exactly these lines. */
export function reads(what, pages, expected, origin) {
    test(`reads ${what}`, () => assert.deepEqual(readTyped(pages, origin).lines.map(inShort), expected));
}

/** As `reads`, for a page so unclear that a doubt is allowed. */
export function finds(what, pages, expected) {
    const withoutDoubts = (line) => inShort({ ...line, doubts: [] });
    test(`finds ${what}`, () => assert.deepEqual(readTyped(pages).lines.map(withoutDoubts), expected));
}
