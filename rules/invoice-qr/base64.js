import { toUint8Array } from 'js-base64';

/**
 * The bytes of base64 in either alphabet, padded, wrapped or neither; none if the text is not base64.
 * A space is a `+` that has passed through a web address.
 */
export function base64Bytes(text) {
    const digits = /^([\w+/ -]+)={0,2}$/.exec(text.replace(/[\r\n]/g, ''))?.[1];
    if (!digits || digits.length % 4 === 1) return new Uint8Array(0);
    return toUint8Array(digits.replace(/ /g, '+'));
}

export const utf8Text = (bytes) => new TextDecoder().decode(bytes);

export const base64Text = (text) => utf8Text(base64Bytes(text));
