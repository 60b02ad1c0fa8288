import { recogniseUnit } from '@tallybay/rules';
import { Lexicon, spell } from './lexicon.js';

const MEASURES = new Lexicon({
    // Goods are billed in these, but the app cannot count in them.
    other: `g gr grs gram grams γρ t to ton tons tonne tn lb lbs oz ml cl hl gal m mt mts mtr mtrs metre metres
        meter meters metro metros metri μέτρα lfm lm mb ft yd m2 qm mq sqm sqft m3 cbm mc dz doz dozen docena pal
        pallet gm gms gramm grammes gramos grammi tonnes tonnen toneladas pound pounds gallon gallons yds yard yards
        feet lf sf metr metry μέτρο τμ dzn douzaine dúzia pallets palette paletten palet paleta plt bancale`,
    time: `h hr hrs hour hours hur ώρες std stunde stunden heure heures hora horas ore uur uren godz day days week
        weeks month months tag tage monat monate jour jours mois días giorni dagen godzina godziny`,
    // Listed here too for the spellings that OCR and narrow columns make of them.
    pcs: 'τεμ τμχ τεμάχια pieces unidad unidade',
    case: 'κιβ κιβώτια carton karton',
    kg: 'κιλά κιλό',
});

/** One of the app's units, `other`, `time`, or null for a word that is no measure. */
export function measureOf(text) {
    const spelling = spell(text);
    return recogniseUnit(text) ?? MEASURES.meaningOf(spelling) ?? recogniseUnit(spelling);
}

/** As `measureOf`, for a word that stands where a unit belongs and may be misread or cut short. */
export const likelyMeasureOf = (text) => measureOf(text) ?? MEASURES.guess(spell(text))[0] ?? null;
