// What company names and the lines around them look like.

const alternatives = (list) =>
    list
        .trim()
        .split(/\s*,\s*/)
        .join('|');
const dotted = (list) =>
    list
        .split(' ')
        .map((letters) => [...letters].join(String.raw`(?:\. ?)?`))
        .join('|');
const wholeWord = (pattern, flags) =>
    new RegExp(String.raw`(?<![\p{L}\d@.])(?:${pattern})(?![\p{L}\d@])`, flags);

const SPELLED_FORMS = alternatives(String.raw`
    Ges\.? ?m\.? ?b\.? ?H, e\. ?U, oHG, s\.c, Soc\.? Coop(?:\.? Agr)?, S\.? ?(?:A|de R\.? ?L)\.? de C\.? ?V,
    Spółka (?:z ograniczoną odpowiedzialnością|z o\. ?o|jawna|akcyjna|cywilna|komandytowa), Αν[ωώ]νυμ(?:η|ος) Εταιρε?[ιί]α,
    g?GmbH(?: ?(?:&|und|\+) ?Co\.?(?: ?KG)?)?, mbH, e\. ?K, Ltda?, Ltée, Limited, Limitada, Lda, Inc, Incorporated, Corp, Corporation,
    Company, & ?Co, (?<!\x2c )Co\., LLC, LLP, PLC, Pty, Pvt, Sdn\.? ?Bhd, Eireli, Unipessoal, S\.? ?Coop, Oy, ApS, Kft, d\.o\.o, s\.r\.o,
    Sp\.? ?z ?o\.? ?o, Sp\. ?[jk], S\.?r\.?l\.?s?, S\.p\.A, S\.?n\.?c, S\.a\.s, S\.?[aà]\.?r\.?l`);
const INITIAL_FORMS = dotted(
    'SASU SAS SAU SAC SLU SLL SCP SpA SPA SA SL CB CA EIRL EURL EARL GAEC SCEA SPRL AG KG OHG GbR UG BVBA BV NV VOF AB ΑΕΒΕ ΑΒΕΕ ΜΑΕ ΜΕΠΕ ΕΠΕ ΙΚΕ ΑΕ ΟΕ ΕΕ ABEE AEBE IKE AE OE',
);

/** The legal forms in a text, such as "GmbH" and "S.L.", in order. Initials count only in capitals. */
export const legalFormsIn = (text) =>
    LEGAL_FORMS.flatMap((form) => [...text.matchAll(form)])
        .map(({ 0: form, index }) => ({ start: index, end: index + form.length }))
        .sort((a, b) => a.start - b.start);

const KILOGRAM = '(?<=(?:AU|AL|DE|EN|PER|POR|PRO|PESO) )KG';
const LEGAL_FORMS = [
    wholeWord(SPELLED_FORMS, 'giu'),
    wholeWord(`(?!${KILOGRAM})(?<!/ ?)(?:${INITIAL_FORMS}|S/A|A/S|eG)`, 'gu'),
];

export const TRADE_WORD = wholeWord(
    alternatives(String.raw`
    enterprises?, trading, traders, wholesale, supplies, supply, distri\p{L}*, industries, foods, sons, brothers, group[eo]?, grupp?o,
    ste, société, ets, \p{L}*handel, comercial, hermanos, hnos, fratelli, hurtownia, handlow\p{L}+, azienda, cooperativa, αφοί, σια, εμπορική`),
    'iu',
);

export const STREET = wholeWord(
    alternatives(String.raw`
    street, st, road, rd, avenue, ave?, avda, avenida, lane, drive, way, blvd, boulevard, bd, suite, unit, estate, highway, hwy, parkway, pkwy, rodovia, estrada, paseo, p\.? ?o\.? box, jalan, rue, chemin,
    route, allée, quai, impasse, place, square, z\.?[ai]\.?c?, calle, c/\p{L}*, carrer, ctra, carretera, autov[ií]a, camino, plaza, pol, polígono, rua, via, viale, piazza, corso, ul, al,
    οδός, λεωφ\p{L}*, χλμ, postfach, postbus, \p{L}*(?:stra(?:ss|ß)e|str|weg|allee|platz|gasse|straat|laan|plein|kade)`),
    'iu',
);

export const POSTCODE =
    /(?<![\d.,/-])(\d{4,6}|\d\d-\d{3}|\d{3} \d\d|\d{4,5}-\d{3})[ ,-]+\p{Lu}|\p{L}[ ,-]+\d{5,6}$|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/u;

/** Address lines whose part before the comma would pass for a name: "Av. Brasil, 44" and "Dayton, OH 45402". */
export const PLACE = new RegExp(String.raw`^${STREET.source}[^,]*, ?\d`, 'iu');
export const AMERICAN_TOWN = /^[^,]+, \p{L}{2} \d{5}/u;

/** What a firm prints about itself, and seldom about its customer. */
export const OWN_DETAILS = new RegExp(
    String.raw`@|www\.|\+\d\d|` +
        wholeWord(
            alternatives(
                'tel, tél, telf, tlf, tfno, telefone?, teléfono, phone, ph, fone, fax, τηλ, iban, siret, rcs, hrb, kvk, rea, γεμη, krs, capital, capitale',
            ),
            'u',
        ).source,
    'iu',
);

export const REGISTRATION = wholeWord(
    alternatives(String.raw`
    registered (?:in|office), company (?:no|number|reg\p{L}*), r\.?c\.?s, au capital, hr[ab], amtsgericht, inscrita, reg(?:istro|\.) merc\p{L}*,
    cap(?:itale?|\.) ?soc\p{L}*, reg(?:istro|\.) imp\p{L}*, kapitał, krs`),
    'iu',
);

/** What a firm writes just before its own name in a note. */
export const NAMES_ITSELF = wholeWord(
    alternatives(String.raw`
    ^invoice from, trading (?:name|style|division) of, (?:che(?:que|ck)s?|payments?)(?: should| to)?(?: be made)? payable to, account holder, kontoinhaber(?:in)?, à l.ordre de,
    responsable del tratamiento(?: es)?, titolare del trattamento(?: è)?, t\.n\.v, ten name van, δικαιο[υύ]χος`),
    'iu',
);

/** What may stand before a name in a letterhead, a greeting or a footer, and is no part of it. */
export const BEFORE_NAME =
    /^(?:welcome to|willkommen bei|bienvenue chez|bienvenidos? a|abs\.:?|(?:copyright )?© ?\d{4}|(?:tax )?invoice [-–|]) (?=\p{L})/iu;

/** In India, "For Acme Traders" stands over the place for the seller's signature. */
export const SIGNED_FOR = {
    lead: /^for(?: and on behalf of)?[ ,:]+/i,
    caption: /signat|proprietor|partner/i,
};

/** Words too common to head a party's block except before a colon, alone or after the title: "Factura de:". */
export const PREPOSITIONS = {
    seller: /^ ?(?:from|von|de|da|van|od|από) ?:/iu,
    buyer: /^ ?(?:for|à|a|para|voor|dla) ?:/iu,
};

export const ADDRESSED_PERSON =
    /^(?:(?:mrs?|ms|mme|monsieur|madame|herrn?|frau|dhr|mevr|attn|attention|fao|t\.a\.v|z\. ?hd?|à l.attention)(?!\p{L})|M\. |firma$)/iu;

/** The label of a customer's number, which is often printed level with the customer's name. */
export const CUSTOMER_NUMBER =
    /^(?:(?:n[°ºo]|c[oó]d\p{L}*)\.? )?(?:cust(?:omer)?|cliente?|kunden?|klant)[ .-]*(?:n[or°º]|num|#|:? ?\d)/iu;

export const UNFINISHED_NAME =
    /\p{Lu}\S* (?:&|[Aa]nd|AND|[Uu]nd|UND|d[aeo]s?|D[AEO]S?|DEL|[yeYE]|et|ET|ΚΑΙ)$/u;

/** Phrases that open with these are stamps, greetings and notes, never names. */
export const NOT_A_NAME = new RegExp(
    String.raw`^(?:${alternatives(String.raw`
    original\p{L}*, oryginał, copy, copia, cópia, copie, kopi[ae], dupli[ck]\p{L}+, πρωτ[οό]τυπο, αντ[ιί]γραφο, draft, paid, sample, specimen, (?:\S+ )?(?:\S+ )?logo,
    e\.? ?& ?o\.?e, thank\p{L}*, please, dear, welcome, terms, total\p{L}*, subtotal, balance, amount, description, notes?, powered by, generated, merci, gracias, vielen dank, sehr geehrte,
    add?ress?e?, anschrift, indirizzo, direcci[oó]n, domicilio, morada, endereço, διε[υύ]θυνση, e-?mail, web, contact\p{L}*, firma$, for$`)})(?!\p{L})`,
    'iu',
);
