import { toUint8Array } from 'js-base64';

/**
 * The bytes of base64 in either alphabet, padded, wrapped or neither; none if the text is not base64.
 * A space is a `+` that has passed through a web address.
 */
export function base64Bytes(text) {
    const digits = text.replace(/ /g, '+').replace(/[\r\n=]/g, '');
    try {
        return toUint8Array(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));
    } catch {
        return new Uint8Array(0);
    }
}

export const utf8Text = (bytes) => new TextDecoder().decode(bytes);

export const base64Text = (text) => utf8Text(base64Bytes(text));
