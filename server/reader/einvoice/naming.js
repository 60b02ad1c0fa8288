import { tidyText } from '@tallybay/rules';
import { gtinIn, looksLikeCode } from '../table/items/codes.js';
import { labelledValues } from '../table/items/labelled.js';
import { spell } from '../table/vocabulary/lexicon.js';

const MARKED_CODE = /^[[(*{]((?=\S*[\d_-])[\p{L}\d._/+-]{3,})[\])*}] (?=.)/u;
// Web shops pass on the HTML of their product texts.
const MARKUP = /<\/?(?:p|br|b|i|u|em|strong|span|div|ul|li)(?: [^<>]*)?\/?>|&nbsp;/gi;

/**
 * A line's description, and the code and barcode that its texts hold, as in "[A-12] Tea" or "EAN: 952…".
 * Some programs put them there and leave the fields meant for them empty.
 */
export function namingIn(texts, statedCode) {
    const tidy = texts
        .map((one) => tidyText(one.replace(MARKUP, ' ').replaceAll('&amp;', '&')))
        .filter(Boolean);
    const labelled = tidy.flatMap((one) =>
        labelledValues(one.split(' ').map((text) => ({ text, spelling: spell(text) }))),
    );
    const valueOf = (...roles) => labelled.find(({ role }) => roles.includes(role))?.value.text;
    // Some programs repeat the article number as the name, and say what it is in the description.
    const name = tidy.find((one) => one !== statedCode && /\p{L}/u.test(one)) ?? tidy[0];
    const wording = name === tidy[0] ? name : `${tidy[0]} ${name}`;
    const marked = tidy.map((one) => MARKED_CODE.exec(one)?.[1]).find((one) => one && looksLikeCode(one));
    return {
        description: marked && marked === (statedCode ?? marked) ? wording.replace(MARKED_CODE, '') : wording,
        code: marked ?? valueOf('supplierCode', 'code', 'item'),
        barcode: gtinIn(valueOf('barcode') ?? ''),
    };
}
