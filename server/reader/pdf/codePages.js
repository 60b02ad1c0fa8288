const UPPER_HALF = Uint8Array.from({ length: 95 }, (_, at) => 0xa1 + at);

const lettersIn = (encoding) => [...new TextDecoder(encoding).decode(UPPER_HALF)];

/** How a text layer gives away that it names its bytes by the wrong code page. */
const MIX_UPS = [
    // Old Greek fonts. These are "ΦΠΑ" and "ΑΦΜ", one of which every Greek invoice has.
    { sign: /Ö\.?Ð\.?Á|Á\.?Ö\.?Ì/, stated: lettersIn('latin1'), meant: lettersIn('windows-1253') },
    // A file saved again by another program: "N∫", "DescripciÛn".
    { sign: /^N[∫∞]|[a-z]{2}[ÛÈÒ‰][a-z]/, stated: lettersIn('macintosh'), meant: lettersIn('latin1') },
];

/** The words in the letters that the page shows. */
export function inTrueCodePage(words) {
    const { stated, meant } = MIX_UPS.find(({ sign }) => words.some(({ text }) => sign.test(text))) ?? {};
    const mended = (text) => text.replace(/[^ -~]/g, (letter) => meant[stated.indexOf(letter)] ?? letter);
    return stated ? words.map((word) => ({ ...word, text: mended(word.text) })) : words;
}
