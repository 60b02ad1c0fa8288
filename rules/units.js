import { foldText } from './text.js';

/** What a line can be counted in. */
export const UNITS = ['pcs', 'case', 'kg', 'l'];

// Whatever is sold and scanned as one thing (a bottle, a roll, a retail pack) is a piece.
// `codes` are those of UN/ECE Recommendations 20 and 21, which e-invoices use; `others` come from tax services.
const SPELLINGS = {
    pcs: {
        codes: 'H87 C62 EA NIU PCE NAR NMP NPR PR SET XPP XUN XPK XPA XBO XBG XSA XRO XCA XCX XJR XTU XBA XKG XBJ',
        en: `pcs pc piece pieces each unit units unt item items no nos pack packs pk pck pkg pkt pkts packet packets
            bottle bottles btl btls can cans tin tins jar jars bag bags bg sack sacks roll rolls rl pair pairs
            prs sets kit tub tubs tube tubes keg kegs drum pail bunch ream reams sheet sheets eaches bundle bdl punnet sleeve
            reel coil vial loaf drums pails bunches`,
        el: `τεμ τμχ τεμάχιο τεμάχια τεμαχ φιάλη φιάλες φιαλ πακέτο πακέτα πακ συσκευασία συσκ ζεύγος ζεύγη
            ρολό ρολά δοχείο δοχεία σακί σακιά σετ μάτσο βαρέλι ζευγάρι δέμα βάζο σακούλα`,
        de: `st stk stck stück stueck flasche flaschen fl dose dosen ds packung packungen pckg beutel
            rolle rollen paar satz glas becher eimer fass bund kanister tüte schale tafel`,
        fr: `pièce pièces pces u unité unités bouteille bouteilles bt btle bte boîte boîtes sac sacs sachet
            sachets paquet paquets pqt rouleau rouleaux rlx paire paires pot pots bidon seau fût botte barquette
            flacon bocal brique`,
        es: `ud uds un und unds uni unid unidad unidades pza pzas pieza piezas bot botella botellas lata latas
            bolsa bolsas paq paquete paquetes rollo rollos par pares saco sacos barril brl garrafa bote manojo
            juego tarro estuche blister`,
        pt: 'unidade pç pçs peça peças pct pacote pacotes frasco rolo rolos emb embalagem jogo jg balde pcte galão',
        it: `pz pezzo pezzi nr n num cad conf cf confezione confezioni bottiglia bottiglie rotolo rotoli paio
            sacco fusto busta vaschetta barattolo flacone`,
        nl: 'stuk stuks stks fles flessen blik zak zakken rol pak pakken emmer bos',
        pl: 'szt sztuka sztuki sztuk op opak opakowanie kpl komplet butelka but rolka para worek puszka słoik wiadro ryza',
        others: 'kom ko komad komada ком комад ks copë',
    },
    case: {
        codes: 'XBX XCT XCS XCR XPU BX CT CS CR',
        en: 'case cases cse box boxes ctn ctns carton cartons crate crates tray trays outer outers bxs cas',
        el: 'κιβ κβ κιβώτιο κιβώτια κούτα κούτες κουτί κουτιά χαρτοκιβώτιο τελάρο τελάρα',
        de: 'karton kartons kart kar ka ki krt kt ktn kiste kisten kasten kästen kst gebinde geb kolli steige',
        fr: 'colis col caisse caisses crt cart cagette plateau fardeau',
        es: 'caja cajas caj cja cj cjs cjn bulto bultos cartones bandeja fardo fardos',
        pt: 'caixa caixas cx cxa cxs fd grade engradado',
        it: 'cartone cartoni collo colli cassa casse scatola scatole',
        nl: 'doos dozen krat kratten omdoos',
        pl: 'kartony kartonów skrzynka skrzynki zgrzewka zgrzewki zgrz',
        others: 'kut kutija kuti',
    },
    kg: {
        codes: 'KGM',
        en: 'kg kgs kgr kilo kilos kilogram kilograms',
        el: 'κιλό κιλά κιλ κγ χγρ χλγ χιλιόγραμμα',
        de: 'kilogramm',
        fr: 'kilogramme kilogrammes',
        es: 'kilogramo kilogramos',
        pt: 'quilo quilos quilograma quilogramas',
        it: 'chilo chili chilogrammo chilogrammi',
        pl: 'kilogramy kilogramów',
        others: 'кг',
    },
    l: {
        codes: 'LTR',
        en: 'l lt lts ltrs lit litre litres liter liters',
        el: 'λίτρο λίτρα λιτ λτ',
        es: 'litro litros',
        it: 'litri',
        pl: 'litr litry litrów',
        others: 'litar litër л лит',
    },
};

const spelling = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

const UNIT_BY_SPELLING = new Map(
    Object.entries(SPELLINGS).flatMap(([unit, languages]) =>
        Object.values(languages)
            .join(' ')
            .split(/\s+/)
            .map((word) => [spelling(word), unit]),
    ),
);

/** The unit that a printed word or an e-invoice code stands for, or null if it names none. */
export const recogniseUnit = (text) => UNIT_BY_SPELLING.get(spelling(text)) ?? null;
