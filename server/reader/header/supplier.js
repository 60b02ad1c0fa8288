import { LIMITS, tidyText } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { findLabels } from './labels.js';
import { legalFormsIn, NOT_A_NAME, OWN_DETAILS, POSTCODE, STREET, TRADE_WORD } from './nameWords.js';
import { bestOf, wordsBefore } from './sheet.js';
import { spelling } from './spelling.js';

const SEPARATOR = /\s*[|·•●▪]\s*|\s+[-–—*/]\s+/;
const DOMAIN = /(?:@|www\.|https?:\/\/(?!www))([\p{L}\d-]{4,})\./giu;
const WEBSITE = /^(?:web\S* )?www\.([\p{L}\d-]{4,}(?:\.\p{L}+)+)$/iu;
const BANK = /(bank|banc[ao]|banque|sparkasse|τρ[αά]πεζα)(?!\p{L})/iu;

const isAddress = (text) => (STREET.test(text) && /\d|s\/n/i.test(text)) || POSTCODE.test(text);
const trailingForm = (text) =>
    legalFormsIn(text).find(({ start }) =>
        /\p{L}.*[^\d\s]\s*$|\p{L}{4} \d{1,4} $/u.test(text.slice(0, start)),
    );

/** A name without its legal form, for telling whether two mentions are of one firm. */
const coreOf = (name) => spelling(name.slice(0, trailingForm(name)?.start).replace(/^the /i, ''));

function areAlike(a, b) {
    const [short, long] = [a, b].sort((x, y) => x.length - y.length);
    return short.length >= 4 && long.includes(short);
}

function namesDomain(name, core, domain) {
    const firstWord = spelling(name.match(/\S{4,}/)?.[0]);
    return (
        core.includes(domain) ||
        [core, firstWord].some((start) => start.length >= 4 && domain.startsWith(start))
    );
}

/** The name that a text starts with, up to its legal form or to where an address or a label begins. */
function leadingName(text) {
    let [name] = text.replace(/^[^\p{L}\d"“«]+/u, '').split(SEPARATOR);
    const form = trailingForm(name);
    if (form) {
        // Forms come in pairs too: "Pty Ltd".
        const end = legalFormsIn(name).reduce(
            (at, next) => (next.start <= at + 3 ? Math.max(at, next.end) : at),
            form.end,
        );
        name = name.slice(0, name[end] === '.' ? end + 1 : end);
    } else {
        name = name.replace(/,[^,]*\d.*$|\s*\([^)]*\d.*$| au capital.*/i, '');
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
        )
            return null;
    }
    name = name.replace(/[\s,;-]+$/, '');
    const isName =
        /\p{L}{2}/u.test(name) &&
        spelling(name).length >= 3 &&
        !/[:@]|www\.|https?/i.test(name) &&
        name.split(' ').length <= 11;
    return isName && (form || !NOT_A_NAME.test(name)) && !findDates(name).length
        ? tidyText(name.slice(0, LIMITS.nameLength))
        : null;
}

function mentionIn(phrase, sheet, parties) {
    const opening =
        parties.headings.find((heading) => heading.phrase === phrase) ??
        phrase.labels.find(({ field, end }) => field === 'name' && /^[\s.]*:/.test(phrase.text.slice(end)));
    // "Bank name" and "State name" are not the firm's.
    if (opening && wordsBefore({ phrase, start: opening.start }).length) return [];
    const text = opening ? phrase.text.slice(opening.end).replace(/^\s*[/(][^:]*:?/, '') : phrase.text;
    const name = leadingName(text);
    if (!name) return [];
    const caption = sheet.captionOf(phrase);
    const isNamed = Boolean(opening) || ['name', 'party'].includes(caption?.labels[0]?.field);
    return {
        name,
        core: coreOf(name),
        phrase,
        rest: text.slice(text.indexOf(name) + name.length),
        isNamed,
        isOtherValue: Boolean(caption) && !isNamed && caption.labels[0]?.field !== 'title',
        heading: parties.headingOver((isNamed && caption) || phrase),
    };
}

/** The evidence, at this one place on the page, that a mention is the supplier's name. */
function scoreMention(mention, { sheet, mentions, domains }) {
    const { name, core, phrase, rest, heading } = mention;
    const block = sheet.blockUnder(phrase);
    const under = block.map(({ text }) => text);
    const depth = sheet.depthOf(phrase);
    const hasForm = Boolean(trailingForm(name)) || legalFormsIn(name)[0]?.end >= 3;
    const hasAddress = [rest, ...under.slice(0, 4)].some(isAddress);
    const leadsBlock =
        heading &&
        (mention.isNamed ||
            mentions.find((other) => other.heading?.phrase === heading.phrase && !other.isOtherValue) ===
                mention);
    const evidence = [
        [4, hasForm],
        [2, !hasForm && TRADE_WORD.test(name)],
        [4, domains.some((domain) => namesDomain(name, core, domain))],
        [3, Math.max(0, 1 - depth / 0.15)],
        [3, depth < 0.3 && sheet.prominenceOf(phrase)],
        [1.5, hasForm && sheet.isAtFoot(phrase)],
        [2, isAddress(rest)],
        [1, isAddress(under[0] ?? '')],
        [1, hasAddress],
        [2, [rest, ...under].some((text) => OWN_DETAILS.test(text))],
        [1, [phrase, ...block].some(({ labels }) => labels.some(({ field }) => field === 'vat'))],
        // A firm labels its customer's name, and its own only under a heading.
        [heading?.of === 'seller' ? 1.5 : -1.5, mention.isNamed],
        [-2.5, !hasForm && !hasAddress && sheet.isInTableRow(phrase)],
        [-2.5, !hasAddress && !heading && depth > 0.25 && !sheet.isAtFoot(phrase)],
        [leadsBlock ? 8 : 1, heading?.of === 'seller' && heading.score],
        [-8, heading && heading.of !== 'seller' && heading.score],
        [-4, mention.isOtherValue],
        [-4, /\s\d+\p{L}?$/u.test(name) && (POSTCODE.test(rest) || POSTCODE.test(under[0] ?? ''))],
        [-5, BANK.test(name)],
        [-3, /^\p{Ll}+( \p{Ll}|$)|( \p{Ll}+){3}| \p{Ll}{1,3}$|^[^(]*\)/u.test(name) && (hasForm ? 0.5 : 1)],
        [-6, 1 - phrase.confidence],
    ];
    return {
        ...mention,
        leadsBlock,
        score: evidence.reduce((sum, [weight, share]) => sum + weight * (share || 0), 0),
    };
}

/** The supplier's name and the phrases that mention it, and those that name other firms; never the buyer. */
export function findSupplier(sheet, parties, buyer) {
    const mentions = sheet.phrases.flatMap((phrase) => mentionIn(phrase, sheet, parties));
    const domains = sheet.phrases
        .flatMap((phrase) =>
            [...phrase.text.matchAll(DOMAIN)].map((match) => ({ phrase, name: spelling(match[1]) })),
        )
        .filter(({ phrase }) => parties.leaningOf(phrase) > -0.3)
        .map(({ name }) => name);
    const scored = mentions.map((mention) => scoreMention(mention, { sheet, mentions, domains }));

    const buyerCore = coreOf(buyer?.name ?? '');
    const isBuyer = ({ core }) =>
        core === buyerCore || (areAlike(core, buyerCore) && Math.abs(core.length - buyerCore.length) <= 4);
    const byFirm = new Map();
    for (const mention of scored) byFirm.set(mention.core, [...(byFirm.get(mention.core) ?? []), mention]);

    const firms = [...byFirm.values()]
        .filter(([first]) => !isBuyer(first))
        .map((all) => {
            const best = bestOf(all, -Infinity);
            const isAddressee = all.some(
                ({ leadsBlock, heading }) => leadsBlock && heading.of === 'buyer' && heading.score > 0.7,
            );
            return { ...best, score: best.score + (all.length > 1 ? 1 : 0) - (isAddressee ? 4 : 0) };
        });
    const supplier = bestOf(firms, 2.8);
    const phrasesWhere = (test) => scored.filter(test).map(({ phrase }) => phrase);
    const isSupplier = ({ core }) => supplier && (core === supplier.core || areAlike(core, supplier.core));
    return {
        // A name that is only in a logo is often spelled out by the web address.
        name:
            supplier?.name ?? sheet.phrases.map(({ text }) => WEBSITE.exec(text)?.[1]).find(Boolean) ?? null,
        isSure: supplier?.score >= 6,
        ownPhrases: phrasesWhere(isSupplier),
        otherPhrases: phrasesWhere(
            (mention) =>
                !isSupplier(mention) &&
                (isBuyer(mention) || (trailingForm(mention.name) && !BANK.test(mention.name))),
        ),
    };
}
