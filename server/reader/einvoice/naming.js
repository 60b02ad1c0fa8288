import { tidyText } from '@tallybay/rules';
import { gtinIn, labelledValues } from '../table/items/codes.js';
import { spell } from '../table/vocabulary/lexicon.js';

const MARKED_CODE = /^[[(*{]((?=\S*[\d_-])[\p{L}\d._/+-]{3,})[\])*}] (?=.)/u;

/**
 * A line's description, and the code and barcode that its texts hold, as in "[A-12] Tea" or "EAN: 952…".
 * Some programs put them there and leave the fields meant for them empty.
 */
export function namingIn(texts, statedCode) {
    const tidy = texts.map(tidyText).filter(Boolean);
    const labelled = tidy.flatMap((one) =>
        labelledValues(one.split(' ').map((text) => ({ text, spelling: spell(text) }))),
    );
    const valueOf = (...roles) => labelled.find(({ role }) => roles.includes(role))?.value.text;
    // Some programs repeat the article number as the name, and say what it is in the description.
    const name = tidy.find((one) => one !== statedCode && /\p{L}/u.test(one)) ?? tidy[0];
    const wording = name === tidy[0] ? name : `${tidy[0]} ${name}`;
    return {
        description: wording?.replace(MARKED_CODE, ''),
        code:
            tidy.map((one) => MARKED_CODE.exec(one)?.[1]).find(Boolean) ??
            valueOf('supplierCode', 'code', 'item'),
        barcode: gtinIn(valueOf('barcode') ?? ''),
    };
}
