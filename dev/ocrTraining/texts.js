const LATIN = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const GREEK = 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ';
const RARE_LETTERS = 'àâãäåçèêëìîïñòôõöøùûüßąćęłńśźżčšžjqwxyz';
const UNITS = 'kg Kg KG g G gr GR ml ML cl CL l L lt m cm mm MM x X oz lb pcs PCS Stk St ud UN szt EA V W %';
const GREEK_UNITS = 'ΤΕΜ ΤΜΧ τεμ τμχ Τεμ ΚΙΒ κιβ ΚΙΛ κιλ Κιλά γρ ΓΡ λτ ΦΠΑ ΑΦΜ Φ.Π.Α. Α.Φ.Μ. Δ.Ο.Υ.';

/** Makes up what the cells of an invoice hold, from a language's `words` and some `brands` in Latin letters. */
export function writerOf({ whole, pick, some, chance }, { words, brands, isGreek }) {
    const run = (signs, least, most) => some(least, most, () => pick(signs)).join('');
    const digits = (least, most) =>
        run('001123456789', least, most).replace(/(.)./g, (pair, first) =>
            chance(0.1) ? first + first : pair,
        );
    const integer = () => String(whole(0, pick([2, 9, 30, 99, 999])));
    const unit = () => pick((isGreek && chance(0.5) ? GREEK_UNITS : UNITS).split(' '));

    function decimal() {
        const [mark, grouping] = pick([',.', ',.', '.,', '.,', ', ']);
        const thousands = chance(0.12) ? grouping + digits(3, 3) : '';
        const places = pick([1, 2, 2, 2, 2, 3, 3, 4]);
        return integer() + thousands + mark + (chance(0.25) ? '0'.repeat(places) : digits(places, places));
    }

    function code() {
        const letters = isGreek && chance(0.4) ? GREEK : LATIN;
        if (chance(0.15)) return run(letters + '0123456789'.repeat(2), 5, 10);
        const initials = () =>
            chance(0.4) ? pick(brands).slice(0, whole(2, 4)).toUpperCase() : run(letters, 1, 3);
        const parts = some(2, 3, () => (chance(0.45) ? initials() : pick(['', '', '0']) + digits(1, 4)));
        const text = parts.join(pick(['', '', '', '-', '-', '-', '.', '/', ' ', pick('-_')]));
        return chance(0.05) ? text.toLowerCase() : text;
    }

    function word() {
        if (chance(0.15)) return pick(brands);
        if (!isGreek && chance(0.08)) {
            return pick(words).replace(/./g, (own) => (chance(0.3) ? pick(RARE_LETTERS) : own));
        }
        const choice = some(1, 5, () => pick(words));
        const chosen = choice.find((one) => /[^ -~]/.test(one)) ?? choice[0];
        return chance(0.2) ? chosen.slice(0, whole(1, 4)) + pick(['', '.']) : chosen;
    }

    function phrase() {
        const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
        const capitals = (text) => text.toLocaleUpperCase(isGreek ? 'el' : 'en');
        const inCase = pick([
            capitals,
            capitals,
            capitalised,
            (text) => (chance(0.3) ? capitalised(text) : text),
        ]);
        const piece = () => (chance(0.82) ? inCase(word()) : pick([measure, measure, integer, code])());
        const joint = () =>
            chance(0.8)
                ? ' '
                : pick([', ', '. ', '.', '-', ' - ', '/', ' / ', ': ', "'", ' & ', '@', '; ', ' | ']);
        return some(1, 3, piece).reduce((text, next) => text + joint() + next);
    }

    const measure = () =>
        (chance(0.25) ? integer() + pick(['x', 'X', ' x ', '*', '/']) : '') +
        (chance(0.8) ? integer() + pick(['', '0']) : decimal()) +
        pick(['', '', ' ']) +
        unit();
    const date = () => [digits(2, 2), digits(2, 2), digits(2, 4)].join(pick('./-:'));
    const dressed = (make, forms) => () => pick(forms.split('~')).replace('^', make);
    const money = dressed(decimal, '^ €~^€~€^~€ ^~$^~$^~R$ ^~US$^~RM^~£^~^%~^ %~-^~^-~^ EUR~^ zł');
    const marked = dressed(
        () => pick([phrase, code, integer])(),
        '(^)~(^)~[^]~^:~^:~#^~*^~^"~"^"~N° ^~^!~^?~+^~= ^~<^>~^%',
    );
    const serial = () => digits(4, pick([6, 8, 13]));
    const figures = [
        integer,
        integer,
        decimal,
        decimal,
        money,
        serial,
        serial,
        code,
        code,
        code,
        measure,
        date,
    ];
    return {
        word,
        figure: () => pick(figures)(),
        countAndName: () => [pick([integer, decimal])(), pick([phrase, unit, decimal])()],
        anything: () =>
            chance(isGreek ? 0.65 : 0.42) ? phrase() : pick([...figures, marked, marked, unit])(),
    };
}
