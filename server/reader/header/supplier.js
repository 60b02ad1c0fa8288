import { group, pairs } from 'd3-array';
import { findMentions } from './mentions.js';
import { areAlike, coreOf, isAddress, trailingForm } from './names.js';
import {
    ADDRESSED_PERSON,
    CUSTOMER_NUMBER,
    legalFormsIn,
    OWN_DETAILS,
    POSTCODE,
    REGISTRATION,
    STREET,
    TRADE_WORD,
} from './nameWords.js';
import { shareRow } from './phrases.js';
import { bestOf } from './sheet.js';
import { spelling } from './spelling.js';

const LEAST_SCORE = 2.8;
const MOST_SENDER_LINES = 3;
const MOST_LETTERHEAD_MENTIONS = 4;
const WINDOW_ON_THE_RIGHT = ['fr', 'es', 'it', 'pt'];
const WINDOW_FROM = 0.45;
const DOMAIN = /(?:@|www\.|https?:\/\/(?!www))([\p{L}\d-]{4,})\./giu;
const WEBSITE = /^(?:web\S* )?www\.([\p{L}\d-]{4,}(?:\.\p{L}+)+)$/iu;
const BANK = /(bank|banc[ao]|banque|sparkasse|τρ[αά]πεζα)(?!\p{L})/iu;

function namesDomain(name, core, domain) {
    const firstWord = spelling(name.match(/\S{4,}/)?.[0]);
    return (
        core.includes(domain) ||
        [core, firstWord].some((start) => start.length >= 4 && domain.startsWith(start))
    );
}

/** Whether a name opens a letter's address: next to a person's title, or under the sender's one-line address. */
function isAddressed({ phrase, heading }, block, { sheet, senderLines }) {
    if (heading) return false;
    return (
        [sheet.lineAbove(phrase), block[0]].some((line) => line && ADDRESSED_PERSON.test(line.text)) ||
        senderLines.some(
            (line) => Math.abs(line.left - phrase.left) < phrase.size && sheet.below(line, 3) === phrase,
        )
    );
}

/** Whether a block stands where a window envelope shows it: on the right, beside or under an address on the left. */
function isInWindow({ phrase, heading }, block, { sheet, title, mentions }) {
    if (!WINDOW_ON_THE_RIGHT.includes(title?.language)) return false;
    if (heading || phrase.left < WINDOW_FROM * sheet.width || sheet.prominenceOf(phrase) > 0.2) return false;
    const { bottom } = block.at(-1) ?? phrase;
    return mentions
        .slice(0, MOST_LETTERHEAD_MENTIONS)
        .some(
            (other) =>
                !other.heading &&
                other.phrase.right < phrase.left &&
                other.phrase.top < bottom + phrase.size &&
                sheet.blockUnder(other.phrase, 2).some(({ text }) => isAddress(text)),
        );
}

/** The evidence, at this one place on the page, that a mention is the supplier's name. */
function scoreMention(mention, page) {
    const { sheet, mentions, domains } = page;
    const { name, core, phrase, rest, heading } = mention;
    const block = sheet.blockUnder(phrase);
    const under = block.map(({ text }) => text);
    const depth = sheet.depthOf(phrase);
    const hasForm = Boolean(trailingForm(name)) || legalFormsIn(name)[0]?.end >= 3;
    const hasAddress = [rest, ...under.slice(0, 4)].some(isAddress);
    const hasOwnDetails = [rest, ...under].some((text) => OWN_DETAILS.test(text));
    const leadsBlock =
        heading &&
        (mention.isNamed ||
            mentions.find((other) => other.heading?.phrase === heading.phrase && !other.isOtherValue) ===
                mention);
    const isAtFoot = sheet.isAtFoot(phrase);
    // Only the sender says where it is registered.
    const isClaimed =
        mention.isClaimed ||
        ((hasForm || isAddress(rest) || legalFormsIn(rest)[0]?.start <= 3) &&
            [rest, ...(isAtFoot ? under.slice(0, 1) : [])].some((text) => REGISTRATION.test(text)));
    const isNamedAsSeller =
        mention.isNamed &&
        (heading
            ? heading.of === 'seller'
            : mentions.some(
                  (other) => other.isNamed && other.heading?.of === 'buyer' && other.phrase.top > phrase.top,
              ));
    const evidence = [
        [4, hasForm || isClaimed],
        [mention.isClaimed ? 4.5 : 1, isClaimed],
        [2, !hasForm && TRADE_WORD.test(name)],
        [4, domains.some((domain) => namesDomain(name, core, domain))],
        [3, Math.max(0, 1 - depth / 0.15)],
        // A letterhead in larger type outweighs the legal form of the customer's name under it.
        [2, depth < 0.02 && sheet.prominenceOf(phrase) > 0.2 && (hasAddress || hasOwnDetails)],
        [3, depth < 0.3 && sheet.prominenceOf(phrase)],
        [1.5, (hasForm || isClaimed) && isAtFoot],
        [2, isAddress(rest)],
        [1, isAddress(under[0] ?? '') || (/\d/.test(under[0] ?? '') && POSTCODE.test(under[1] ?? ''))],
        [1, hasAddress],
        [2, hasOwnDetails],
        [1, [phrase, ...block].some(({ labels }) => labels.some(({ field }) => field === 'vat'))],
        // A firm labels its customer's name, and its own only where headings tell the two apart.
        [isNamedAsSeller ? 1.5 : -1.5, mention.isNamed],
        [-2.5, !hasForm && !hasAddress && sheet.isInTableRow(phrase)],
        [-2.5, !hasAddress && !heading && !isClaimed && depth > 0.25 && !isAtFoot],
        [-4, hasAddress && isAddressed(mention, block, page)],
        [-4.5, hasAddress && !hasOwnDetails && !isAtFoot && isInWindow(mention, block, page)],
        [
            -4,
            mention !== mentions[0] &&
                !hasOwnDetails &&
                CUSTOMER_NUMBER.test(sheet.rightOf(phrase)?.text ?? ''),
        ],
        [leadsBlock ? 8 : 1, heading?.of === 'seller' && heading.score],
        [-8, heading && heading.of !== 'seller' && heading.score],
        [-4, mention.isOtherValue],
        // A province or a country ends an address.
        [-3, !hasForm && !hasAddress && POSTCODE.test(sheet.lineAbove(phrase)?.text)],
        [-2, !hasForm && STREET.test(sheet.lineAbove(phrase)?.words.at(-1).text)],
        [-4, /\s\d+\p{L}?$/u.test(name) && (POSTCODE.test(rest) || POSTCODE.test(under[0] ?? ''))],
        [-4, !hasForm && name.search(STREET) === 0 && under[0]?.search(POSTCODE) === 0],
        [-8, CUSTOMER_NUMBER.test(name) || /^to,/i.test(name)],
        // Among goods, "KG" is no legal form.
        [-4, name.endsWith(' KG') && !hasAddress && !isAtFoot && sheet.isInTableRow(phrase)],
        [-5, BANK.test(name)],
        [-3, /^\p{Ll}+( \p{Ll}|$)|( \p{Ll}+){3}| \p{Ll}{1,3}$|^[^(]*\)/u.test(name) && (hasForm ? 0.5 : 1)],
        [-6, 1 - phrase.confidence],
    ];
    return {
        ...mention,
        leadsBlock,
        hasAddress,
        isAtFoot,
        isClaimed,
        isLetterhead: hasOwnDetails || sheet.isAtHead(phrase),
        score: evidence.reduce((sum, [weight, share]) => sum + weight * (share || 0), 0),
    };
}

/** Only the customer has two addresses side by side, one for the invoice and one for the goods. */
function standsTwiceAbreast(mentions) {
    const addressed = mentions.filter(
        ({ hasAddress, heading, isAtFoot }) => hasAddress && !isAtFoot && heading?.of !== 'seller',
    );
    return pairs(addressed).some(
        ([a, b]) => shareRow(a.phrase, b.phrase) && Math.abs(a.phrase.size / b.phrase.size - 1) < 0.1,
    );
}

/** A logo gives a name in short or by its initials, and the address or the small print gives it in full. */
function spellsOut({ name, core, phrase, hasAddress }, short, sheet) {
    if (trailingForm(short.name) || !name.includes(' ')) return false;
    const initials = spelling(name.match(/(?<!\p{L})\p{L}/gu).join(''));
    const isLogo = !short.name.includes(' ') && hasAddress;
    if (initials.startsWith(short.core) || (isLogo && core.startsWith(short.core))) return true;
    const holdsIt = core.includes(short.core) && areAlike(core, short.core);
    return trailingForm(name) && (holdsIt || (isLogo && sheet.below(short.phrase, 1) === phrase));
}

/** The supplier's name and the phrases that mention it, and those that name other firms; never the buyer. */
export function findSupplier(sheet, { parties, title, buyer }) {
    const mentions = findMentions(sheet, parties);
    const senderLines = mentions
        .filter(({ rest, phrase }) => POSTCODE.test(rest) && sheet.depthOf(phrase) < 0.3)
        .map(({ phrase }) => phrase)
        .slice(0, MOST_SENDER_LINES);
    const domains = sheet.phrases
        .flatMap((phrase) =>
            [...phrase.text.matchAll(DOMAIN)].map((match) => ({ phrase, name: spelling(match[1]) })),
        )
        .filter(({ phrase }) => parties.leaningOf(phrase) > -0.3)
        .map(({ name }) => name);
    const scored = mentions.map((mention) =>
        scoreMention(mention, { sheet, title, mentions, domains, senderLines }),
    );

    const buyerCore = coreOf(buyer?.name ?? '');
    const isBuyer = ({ core }) =>
        core === buyerCore || (areAlike(core, buyerCore) && Math.abs(core.length - buyerCore.length) <= 4);
    const firms = [...group(scored, ({ core }) => core).values()]
        .filter(([first]) => !isBuyer(first))
        .map((all) => {
            const best = bestOf(all, -Infinity);
            const isAddressee = all.some(
                ({ leadsBlock, heading }) => leadsBlock && heading.of === 'buyer' && heading.score > 0.7,
            );
            const doubt = (isAddressee ? 4 : 0) + (standsTwiceAbreast(all) ? 8 : 0);
            return {
                ...best,
                score: best.score + (all.length > 1 ? 1 : 0) - doubt,
            };
        });
    const supplier = bestOf(firms, LEAST_SCORE);
    const fuller =
        supplier && scored.find((other) => other.score > LEAST_SCORE && spellsOut(other, supplier, sheet));
    const phrasesWhere = (test) => scored.filter(test).map(({ phrase }) => phrase);
    const isSupplier = ({ core }) => supplier && (core === supplier.core || areAlike(core, supplier.core));
    return {
        // A name that is only in a logo is often spelled out by the web address.
        name:
            (fuller || supplier)?.name ??
            sheet.phrases.map(({ text }) => WEBSITE.exec(text)?.[1]).find(Boolean) ??
            null,
        score: supplier?.score ?? 0,
        isClaimed: Boolean(supplier?.isClaimed),
        isLetterhead: Boolean(supplier?.isLetterhead),
        ownPhrases: phrasesWhere(isSupplier),
        otherPhrases: phrasesWhere(
            (mention) =>
                !isSupplier(mention) &&
                (isBuyer(mention) ||
                    (trailingForm(mention.name) && !mention.isAtFoot && !BANK.test(mention.name))),
        ),
    };
}
