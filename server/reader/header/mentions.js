import { coreOf, leadingName, trailingForm } from './names.js';
import {
    BEFORE_NAME,
    legalFormsIn,
    NAMES_ITSELF,
    POSTCODE,
    SIGNED_FOR,
    STREET,
    TRADE_WORD,
    UNFINISHED_NAME,
} from './nameWords.js';
import { wordsBefore } from './sheet.js';

const isOnlyTrade = (text) =>
    text
        .trim()
        .split(' ')
        .every((word) => TRADE_WORD.test(word));

/** The second line of a name that wraps: after "Sons &", as a legal form alone, or in the same large type. */
function wrapOf(phrase, sheet) {
    if (/\d/.test(phrase.text) || trailingForm(phrase.text)) return null;
    const next = sheet.below(phrase, 0.7);
    if (!next || Math.abs(next.size - phrase.size) > 0.1 * phrase.size || /[\d:]/.test(next.text)) {
        return null;
    }
    const whole = `${phrase.text} ${next.text}`;
    const form = legalFormsIn(whole).at(-1);
    const endsInForm = form?.end >= whole.length - 1;
    const isOneName =
        UNFINISHED_NAME.test(phrase.text) ||
        (sheet.prominenceOf(phrase) > 0.5 && phrase.words.length + next.words.length <= 3) ||
        (sheet.prominenceOf(phrase) > 0.2 && isOnlyTrade(next.text)) ||
        (endsInForm &&
            (trailingForm(whole)?.start <= phrase.text.length + 1 ||
                sheet.prominenceOf(phrase) > 0.2 ||
                [phrase.text, next.text.slice(0, legalFormsIn(next.text)[0]?.start)].some(isOnlyTrade)));
    return isOneName && leadingName(phrase.text) && leadingName(whole) ? next : null;
}

/** A name that the sender says is its own, as in "Cheques payable to…". */
function mentionInSentence(phrase, sheet) {
    const signed = SIGNED_FOR.lead.exec(phrase.text);
    const lead =
        signed && SIGNED_FOR.caption.test(sheet.below(phrase, 7)?.text)
            ? signed
            : NAMES_ITSELF.exec(phrase.text);
    const name = lead && leadingName(phrase.text.slice(lead.index + lead[0].length));
    return name && /^\p{Lu}/u.test(name)
        ? { name, core: coreOf(name), phrase, rest: '', isClaimed: true }
        : null;
}

/** Till rolls print the tax number and then the name. */
function afterTaxNumber(text, [label]) {
    const rest =
        label?.field === 'vat' &&
        label.start === 0 &&
        text.slice(label.end).match(/^[ .:]+\S*\d\S* (.*)/)?.[1];
    return rest && trailingForm(rest) ? rest : text;
}

/** The rest of a letterhead that is all on one line, with a wide gap after the name. */
function addressBeside(phrase, sheet) {
    const { text = '', left } = sheet.rightOf(phrase) ?? {};
    return left - phrase.right < 0.06 * sheet.width && STREET.test(text) && POSTCODE.test(text) ? text : '';
}

function mentionIn(phrase, wrap, sheet, parties) {
    const opening =
        parties.headings.find((heading) => heading.phrase === phrase) ??
        phrase.labels.find(({ field, end }) => field === 'name' && /^[\s.]*:/.test(phrase.text.slice(end)));
    // "Bank name" and "State name" are not the firm's.
    if (opening && wordsBefore({ phrase, start: opening.start }).length) return [];
    const whole = wrap ? `${phrase.text} ${wrap.text}` : phrase.text;
    const text = opening
        ? whole.slice(opening.end).replace(/^\s*[/(][^:]*:?/, '')
        : afterTaxNumber(whole, phrase.labels).replace(BEFORE_NAME, '');
    const name = leadingName(text);
    const isTitle = phrase.labels.some(
        ({ field, start, end }) =>
            field === 'title' && start === 0 && end >= whole.indexOf(name) + name?.length,
    );
    if (!name || isTitle || sheet.rightOf(phrase)?.text.startsWith(':')) return [];
    const caption = sheet.captionOf(phrase);
    const isNamed = Boolean(opening) || ['name', 'party'].includes(caption?.labels[0]?.field);
    return {
        name,
        core: coreOf(name),
        phrase,
        rest: text.slice(text.indexOf(name) + name.length) || addressBeside(phrase, sheet),
        isNamed,
        isOtherValue: Boolean(caption) && !isNamed && caption.labels[0]?.field !== 'title',
        heading: parties.headingOver((isNamed && caption) || phrase),
    };
}

/** Every place on a page that may be a firm's name. */
export function findMentions(sheet, parties) {
    const wraps = new Set();
    return sheet.phrases.flatMap((phrase) => {
        if (wraps.has(phrase)) return [];
        const wrap = wrapOf(phrase, sheet);
        wraps.add(wrap);
        return mentionInSentence(phrase, sheet) ?? mentionIn(phrase, wrap, sheet, parties);
    });
}
