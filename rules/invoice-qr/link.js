// A plain host and nothing else before the path: Node's URL and Expo's read other characters differently.
const WEB_ADDRESS = /^https?:\/\/[a-z\d.-]+(:80|:443)?([/?#][^\p{Cc}\p{Cs}]*)?$/iu;

/** Looks up parameters by name in any letter case. An absent one is an empty string. */
export function parametersOf(query) {
    const values = new Map();
    new URLSearchParams(query).forEach((value, name) => {
        if (!values.has(name.toLowerCase())) values.set(name.toLowerCase(), value);
    });
    return (name) => values.get(name.toLowerCase()) ?? '';
}

const NO_LINK = { host: '', path: '', page: '', query: '', fragment: '', parameter: () => '' };

/**
 * Takes a web address apart; any other text gives empty parts. `path` has no final slash, and `page` is the
 * host and path in lower case, for matching.
 */
export function readLink(text) {
    if (!WEB_ADDRESS.test(text)) return NO_LINK;
    try {
        const url = new URL(text);
        const host = url.hostname.toLowerCase();
        const path = url.pathname.replace(/\/$/, '');
        return {
            host,
            path,
            page: host + path.toLowerCase(),
            query: url.search,
            fragment: url.hash.slice(1),
            parameter: parametersOf(url.search),
        };
    } catch {
        return NO_LINK;
    }
}
