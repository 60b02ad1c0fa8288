import { calendarDate } from './invoice-qr/fields.js';
import { foldText } from './text.js';

const MONTHS = [
    'january, ιανουαρίου, ιανουάριος, januar, jänner, janvier, enero, janeiro, gennaio, januari, stycznia, styczeń',
    'february, φεβρουαρίου, φεβρουάριος, februar, février, febrero, fevereiro, febbraio, februari, lutego, luty',
    'march, μαρτίου, μάρτιος, märz, maerz, mrz, mars, marzo, março, maart, mrt, marca, marzec',
    'april, απριλίου, απρίλιος, avril, abril, aprile, kwietnia, kwiecień',
    'may, μαΐου, μάιος, mai, mayo, maio, maggio, mei, maja',
    'june, ιουνίου, ιούνιος, juni, juin, junio, junho, giugno, czerwca, czerwiec',
    'july, ιουλίου, ιούλιος, juli, juillet, julio, julho, luglio, lipca, lipiec',
    'august, αυγούστου, αύγουστος, août, agosto, augustus, sierpnia, sierpień',
    'september, σεπτεμβρίου, σεπτέμβριος, septembre, septiembre, setiembre, setembro, settembre, września, wrzesień',
    'october, οκτωβρίου, οκτώβριος, oktober, octobre, octubre, outubro, ottobre, października',
    'november, νοεμβρίου, νοέμβριος, novembre, noviembre, novembro, listopada',
    'december, δεκεμβρίου, δεκέμβριος, dezember, décembre, diciembre, dezembro, dicembre, grudnia, grudzień',
].map((names) => foldText(names).split(', '));

const LONGEST = 40;
const FILLERS = ['st', 'nd', 'rd', 'th', 'er', 'o', 'η', 'of', 'de', 'del', 'r'];

/** 1 to 12 for a month's name or its first letters, else 0. */
export function monthNamed(word) {
    const key = foldText(word);
    return MONTHS.findIndex((names) => names.some((name) => name.startsWith(key))) + 1;
}

/** The orders `[day, month, year]` in which a date's parts may have been meant, likeliest first. */
function ordersOf(parts) {
    const [first, second, third] = parts;
    if (parts.length === 1) {
        const [, ...dayFirst] = /^(\d\d)(\d\d)(\d\d|20\d\d)$/.exec(first) ?? [];
        const [, ...yearFirst] = /^(\d{4})(\d\d)(\d\d)$/.exec(first) ?? [];
        return [dayFirst, yearFirst.reverse()];
    }
    if (/^\d{4}$/.test(first)) return [[third, second, first]];
    return [parts, [second, first, third]];
}

function dayOf([day, month, year], today) {
    if (!/^\d\d?$/.test(day) || !/^(\d\d?|\D{3,})$/.test(month)) return null;
    const inYear = (fullYear) => calendarDate(fullYear, Number(month) || monthNamed(month), day);
    if (year) return /^(\d\d){1,2}$/.test(year) ? inYear(Number(year.padStart(4, '20'))) : null;
    // With no year, December's invoice is still last year's in January.
    const distance = (date) => Math.abs(new Date(date) - today);
    const years = [today.getFullYear(), today.getFullYear() - 1];
    return (
        years
            .map(inYear)
            .filter(Boolean)
            .sort((a, b) => distance(a) - distance(b))[0] ?? null
    );
}

/** A typed date as YYYY-MM-DD, or null. The day comes before the month wherever that makes a date. */
export function parseTypedDay(text, today = new Date()) {
    const typed = foldText(text);
    if (typed.length > LONGEST) return null;
    const parts = (typed.match(/\d+|\p{L}+/gu) ?? []).filter((part) => !FILLERS.includes(part));
    if (parts.length > 3) return null;
    return (
        ordersOf(parts)
            .map((order) => dayOf(order, today))
            .find(Boolean) ?? null
    );
}
