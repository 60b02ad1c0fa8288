// A doubt is a sentence for the receiver. One that is about a single field names it.
const ABOUT_FIELD = /\b(barcode|code|description)\b/i;
const ABOUT_QUANTITY = /\b(quantity|unit|pieces|decimals)\b/i;
const OTHER_READING = /^The (?:code|quantity) (?:could also be|could also mean|may be) (.*\d.*)\.$/;

/** 'description', 'quantity', 'code' or 'barcode', or null for a doubt about the whole line. */
export const fieldInDoubt = (doubt) =>
    ABOUT_FIELD.exec(doubt)?.[1].toLowerCase() ?? (ABOUT_QUANTITY.test(doubt) ? 'quantity' : null);

/** What a doubt says that its field could hold instead, or null. */
export const otherReadingIn = (doubt) => OTHER_READING.exec(doubt)?.[1] ?? null;
