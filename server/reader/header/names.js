import { LIMITS, tidyText } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { findLabels } from './labels.js';
import { AMERICAN_TOWN, legalFormsIn, NOT_A_NAME, PLACE, POSTCODE, STREET } from './nameWords.js';
import { spelling } from './spelling.js';

const SEPARATOR = /\s*[|·•●▪]\s*|\s+[-–—*/]\s+|(?<= \p{Ll}{5,20}|\p{Ll}{7})\. (?=\p{Lu})/u;
// A name may go on after a dash, to say its trade: "Solmar - Comércio de Peixe, Lda."
const DASHED_NAME = /^[^\d|·•–-]+ [-–] [^\d|·•–-]+, (?:Unipessoal,? )?(?:Lda|S\.?[AL]|Inc)(?!\p{L})\.?/iu;
const REGISTER_ENTRY = /\bHR[AB] \d+/;

export const isAddress = (text) =>
    (STREET.test(text) && /\d|s\/n/i.test(text)) || POSTCODE.test(text.replace(REGISTER_ENTRY, ''));
export const trailingForm = (text) =>
    legalFormsIn(text).find(({ start }) =>
        /\p{L}.*[^\d\s]\s*$|\p{L}{4} \d{1,4} $/u.test(text.slice(0, start)),
    );

/** A name without its legal form, for telling whether two mentions are of one firm. */
export const coreOf = (name) => spelling(name.slice(0, trailingForm(name)?.start).replace(/^the /i, ''));

export function areAlike(a, b) {
    const [short, long] = [a, b].sort((x, y) => x.length - y.length);
    return short.length >= 4 && long.includes(short);
}

/** The name that a text starts with, up to its legal form or to where an address or a label begins. */
export function leadingName(text) {
    const opening = text.replace(/^[^\p{L}\d"“«]+/u, '');
    let [name] = DASHED_NAME.exec(opening) ?? opening.split(SEPARATOR);
    if (AMERICAN_TOWN.test(name)) return null;
    const form = trailingForm(name);
    if (form) {
        // Forms come in pairs too: "Pty Ltd".
        const end = legalFormsIn(name).reduce(
            (at, next) => (next.start <= at + 3 ? Math.max(at, next.end) : at),
            form.end,
        );
        name = name.slice(0, name[end] === '.' ? end + 1 : end);
    } else {
        if (PLACE.test(name)) return null;
        name = name.replace(/,[^,]*\d.*$|\s*\([^)]*\d.*$| au capital.*/i, '');
        // A house number may follow with no comma: "Acme Tools 701 Lake Ave".
        name = name.replace(/^(\D+ \D+) (\d+ \p{L}.*)/u, (whole, firm, place) =>
            STREET.test(place) && !STREET.test(firm) ? firm : whole,
        );
        // Or a street of one word: "Acme Tools Quellweg 2 70173 Stuttgart".
        name = name.replace(/^(\D+ \D+) (\S+) \d+\p{L}? \d{4,5} .*/u, (whole, firm, street) =>
            STREET.test(street) && street.length > 6 ? firm : whole,
        );
        name = name.slice(
            0,
            findLabels(name).find(({ field, start }) => field === 'vat' && start > 0)?.start,
        );
        if (isAddress(name) || /\d{4}/.test(name) || name.split(' ').length > 7) return null;
        const labels = findLabels(name);
        if (
            labels.some(
                ({ field, key, start }) =>
                    (start === 0 && (key.length > 3 || key === spelling(name) || /\d/.test(name))) ||
                    (field === 'title' && key.length > 5),
            )
        ) {
            return null;
        }
    }
    name = name.replace(/[\s,;-]+$/, '');
    const isName =
        ((/\p{L}{2}/u.test(name) && spelling(name).length >= 3) || /^\p{Lu}&\p{Lu}$/u.test(name)) &&
        !legalFormsIn(name).some(({ start, end }) => start === 0 && end >= name.length - 1) &&
        !/[:@]|www\.|https?/i.test(name) &&
        name.split(' ').length <= 11;
    return isName && (form || !NOT_A_NAME.test(name)) && !findDates(name).length
        ? tidyText(name.slice(0, LIMITS.nameLength))
        : null;
}
