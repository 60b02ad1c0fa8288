import { tidyText } from '@tallybay/rules';
import { DomUtils, parseDocument, Parser } from 'htmlparser2';

const MAX_NESTING = 200;
const MAX_ELEMENTS = 100_000;

function isWithinLimits(html) {
    let depth = 0;
    let elements = 0;
    let isWithin = true;
    const parser = new Parser({
        onopentagname() {
            isWithin &&= ++depth <= MAX_NESTING && ++elements <= MAX_ELEMENTS;
            if (!isWithin) parser.pause();
        },
        onclosetag: () => depth--,
    });
    parser.write(html);
    return isWithin;
}

/** A page's document. Parsing slows with the square of the nesting, so a page past the limits counts as blank. */
export const parseHtml = (html) => parseDocument(isWithinLimits(html) ? html : '');

export const textOf = (node) => (node ? tidyText(DomUtils.textContent(node)) : '');
