// A handheld presses the keys of a US keyboard. Each string is what those keys type on one layout,
// first plain and then with Shift.
const US = "1234567890-=qwertyuiop[]asdfghjkl;'zxcvbnm,./" + '!@#$%^&*()_+QWERTYUIOP{}ASDFGHJKL:"ZXCVBNM<>?';
const FRENCH =
    '&é"\'(-è_çà)=azertyuiop^$qsdfghjklmùwxcvbn,;:!' + '1234567890°+AZERTYUIOP¨£QSDFGHJKLM%WXCVBN?./§';
const FRENCH_APPLE =
    '&é"\'(§è!çà)-azertyuiop^$qsdfghjklmùwxcvbn,;:=' + '1234567890°_AZERTYUIOP¨*QSDFGHJKLM%WXCVBN?./+';
const GREEK =
    "1234567890-=;ςερτυθιοπ[]ασδφγηξκλ΄'ζχψωβνμ,./" + '!@#$%^&*()_+:΅ΕΡΤΥΘΙΟΠ{}ΑΣΔΦΓΗΞΚΛ¨"ΖΧΨΩΒΝΜ<>?';
const RUSSIAN =
    '1234567890-=йцукенгшщзхъфывапролджэячсмитьбю.' + '!"№;%:?*()_+ЙЦУКЕНГШЩЗХЪФЫВАПРОЛДЖЭЯЧСМИТЬБЮ,';

function retype(typed, meant) {
    const keys = new Map([...typed].map((character, key) => [character, meant[key]]));
    const press = (character) => keys.get(character) ?? keys.get(character.toLowerCase()) ?? character;
    return (text) => [...text].map(press).join('');
}

const fromGreek = retype(GREEK, US);

/** Each repair with the sign that it may be needed. */
const REPAIRS = [
    [/[Ͱ-Ͽ;:]/, fromGreek],
    // Some Greek layouts type a capital sigma for both S and W.
    [/Σ/, (text) => fromGreek(text.replace(/Σ/g, 'W'))],
    [/[Ѐ-ӿ]/, retype(RUSSIAN, US)],
    [/\D/, retype(FRENCH, US)],
    [/\D/, retype(FRENCH_APPLE, US)],
    // The other way round: a scanner set to French, on a phone set to English.
    [/[!@#$%^&*()]/, retype(US, FRENCH)],
];

export const undoCapsLock = (text) =>
    text.replace(/\p{L}/gu, (letter) =>
        letter === letter.toLowerCase() ? letter.toUpperCase() : letter.toLowerCase(),
    );

/** What the scanner may have read, if it and the phone disagree about the keyboard layout. */
export const layoutRepairs = (text) =>
    [text, undoCapsLock(text)].flatMap((typed) =>
        REPAIRS.filter(([sign]) => sign.test(typed)).map(([, repair]) => repair(typed)),
    );
