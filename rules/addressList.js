import { emailField } from './schemas/fields.js';
import { tidyText } from './text.js';

const QUOTED_NAME = /"[^"<>]{0,200}"\s{0,9}(?=<)/g;
const NAMED = /^([^<>]*)<([^<>]*)>$/;
const SURNAME = /^\p{Lu}[\p{L}'’ -]*$/u;

/** What one entry of the list holds in the way of addresses, good or bad. */
function candidatesIn(entry, next = '') {
    const [, name, address] = NAMED.exec(entry) ?? [];
    if (address) return [...name.split(' ').filter((word) => /.@./.test(word)), address];
    // Outlook writes "Surname, Name <address>" without quotes.
    if (SURNAME.test(entry) && NAMED.exec(next)?.[1]) return [];
    const words = entry.split(' ');
    return words.every((word) => word.includes('@')) ? words : [entry];
}

/** Reads e-mail addresses as people type or paste them. What is no address comes back in `bad`. */
export function readAddressList(text) {
    const entries = text
        .replace(QUOTED_NAME, '')
        .replace(/>/g, '>,')
        .split(/[,;\n\t]/)
        .map(tidyText)
        .filter(Boolean);
    const addresses = new Set();
    const bad = [];
    for (const candidate of entries.flatMap((entry, place) => candidatesIn(entry, entries[place + 1]))) {
        const { data } = emailField.safeParse(candidate.replace(/^(['"])(.*)\1$/, '$2'));
        if (data) addresses.add(data);
        else bad.push(candidate);
    }
    return { addresses: [...addresses], bad };
}
