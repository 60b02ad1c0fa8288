import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';

// Polish has the most letters of its own to learn.
const WORD_LISTS = 'american-english ngerman french spanish portuguese italian dutch polish polish'.split(
    ' ',
);
const LONGEST_WORD = 10;

// Font files by name. The faces that most invoices use stand here more than once.
const WITH_GREEK = `
    LiberationSans-Regular LiberationSans-Regular LiberationSans-Regular LiberationSans-Regular
    LiberationSans-Bold LiberationSans-Bold LiberationSans-Italic LiberationSans-BoldItalic
    LiberationSansNarrow-Regular LiberationSansNarrow-Regular LiberationSansNarrow-Bold
    LiberationSerif-Regular LiberationSerif-Regular LiberationSerif-Bold LiberationSerif-Italic
    LiberationMono-Regular LiberationMono-Regular LiberationMono-Bold FreeMono FreeMono FreeMonoBold
    FreeSans FreeSans FreeSansBold FreeSerif Carlito-Regular Carlito-Regular Carlito-Bold
    DejaVuSans DejaVuSans DejaVuSans-Bold DejaVuSansCondensed DejaVuSansMono DejaVuSansMono-Bold DejaVuSerif
    OpenSans-Regular OpenSans-Semibold OpenSans-CondBold Roboto-Regular Roboto-Light RobotoCondensed-Regular
    Lato-Regular NotoMono-Regular NotoSansMono-Regular TerminusTTF-4.46.0 TerminusTTF-4.46.0
    unifont unifont AnonymousPro`;
const LATIN_ONLY = `
    NimbusSans-Regular NimbusSans-Bold NimbusSansNarrow-Regular NimbusMonoPS-Regular NimbusMonoPS-Bold
    NimbusRoman-Regular Caladea-Regular C059-Roman P052-Roman URWGothic-Book URWBookman-Light Inconsolata
    tahoma tahoma tahomabd NimbusSans-Regular NimbusSans-Regular CourierPrime CourierPrimeSans OCRB
    DotGothic16-Regular DotGothic16-Regular LeagueMono-Condensed PTN57F PTM55F`;

const namesIn = (list) => list.trim().split(/\s+/);

function wordsIn(path, encoding) {
    const lines = new TextDecoder(encoding).decode(readFileSync(path)).split(/\r?\n/);
    return lines.filter((line) => line.length <= LONGEST_WORD && /^\p{L}+$/u.test(line));
}

/** The fonts and words of each script, from Debian packages whose files lie under `share`. */
export function loadMaterial(share) {
    const fonts = namesIn(WITH_GREEK + LATIN_ONLY);
    const files = readdirSync(share, { recursive: true })
        .filter((path) => /\.[ot]tf$/.test(path))
        .sort();
    for (const name of new Set(fonts)) {
        const file = files.find((path) => parse(path).name.replaceAll(' ', '') === name);
        if (!file) throw new Error(`The font ${name} is missing. docs/photo-reading.md lists the packages.`);
        GlobalFonts.registerFromPath(join(share, file), name);
    }
    return {
        latin: { fonts, languages: WORD_LISTS.map((name) => wordsIn(join(share, 'dict', name))) },
        greek: {
            fonts: namesIn(WITH_GREEK),
            languages: [wordsIn(join(share, 'hunspell/el_GR.dic'), 'iso-8859-7')],
        },
    };
}
