export const SIGN_IN_CODE = Object.freeze({ digits: 6, minutes: 10, tries: 5 });

/** A sign-in that no phone has used for this long ends by itself. */
export const SESSION_IDLE_DAYS = 180;

/** The alphabet holds no two characters that are easily taken for each other, such as O and 0 or U and V. */
export const INVITE_CODE = Object.freeze({ length: 8, alphabet: '34679ACDEFHJKMNPRTWXY' });

export const MOST_MANAGEMENT_EMAILS = 20;

const LATIN_LETTERS = 'AEHKMNPTXY' + 'ACEHKMPTXY';
const SAME_LOOKING = 'ΑΕΗΚΜΝΡΤΧΥ' + 'АСЕНКМРТХУ';

/** On a Greek or Cyrillic keyboard, people type the capital that looks the same. */
export const withLatinLetters = (code) =>
    code.replace(/./gu, (letter) => LATIN_LETTERS[SAME_LOOKING.indexOf(letter)] ?? letter);

/** An invite code as typed, without its letter case, spaces and dashes. */
export const plainInviteCode = (text) =>
    withLatinLetters(text.toUpperCase().replace(/[\s\p{Pd}\p{Cf}]/gu, ''));

/** "ACDE 3467" */
export const formatInviteCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** What an invitation's QR code holds. A phone's own camera opens the app with it. */
export const inviteLink = (code) => `tallybay://join/${code}`;

/** The code of the invitation link in a text, or null. */
export const linkedInviteCode = (text) =>
    /tallybay:\/\/join\/([A-Z\d]{8})\b/i.exec(text)?.[1].toUpperCase() ?? null;

/** What the invite field keeps of typing, or of a whole invitation pasted into it. */
export function inviteCodeIn(text) {
    const named = /code:\s*([A-Z\d]{4}[ -]?[A-Z\d]{4})\b/i.exec(text)?.[1];
    return plainInviteCode(linkedInviteCode(text) ?? named ?? text)
        .replace(/[^A-Z\d]/g, '')
        .slice(0, INVITE_CODE.length);
}

/** What the sign-in field keeps of typing, or of a line of the mail pasted into it. */
export const signInCodeIn = (text) =>
    /\d{6}(?!\d)/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE.digits);

/**
 * What becomes of a business when `member` goes. `members` are in the order of joining. `heir` is set only
 * if no manager would be left: the member with `successorId`, or else the longest-standing one.
 */
export function afterLeaving(members, member, successorId) {
    const others = members.filter(({ id }) => id !== member.id);
    const needsHeir = others.length > 0 && !others.some(({ role }) => role === 'manager');
    const heir = needsHeir ? (others.find(({ id }) => id === successorId) ?? others[0]) : null;
    return { others, heir, endsBusiness: !others.length };
}
