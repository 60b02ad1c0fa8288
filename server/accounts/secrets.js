import { createHash, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

export const hashOf = (text) => createHash('sha256').update(String(text)).digest('base64url');

/** For six digits, which a fast hash would give away in a second to whoever could read the database. */
export const slowHashOf = async (code, salt) =>
    (await promisify(scrypt)(code, salt, 32, { cost: 4096 })).toString('base64url');

export const randomCode = ({ alphabet, length }) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
