import { recogniseUnit } from '@tallybay/rules';

// The codes of UN/ECE Recommendations 20 and 21 that a receiver would not know, or that mean something else
// when printed on paper.
const CODES_BY_WORD = {
    pcs: 'NIU KT ZZ XZZ XAE XBH XBL XBR XCI XCL XCU XCY XDR XJC XKI XNE XNT XPJ XPL XPO XPT XRL XSH XST XTB XTN XVI',
    cases: 'X4G XBC XCB XFC XMC XOU XSW',
    kg: 'KG 58',
    l: 'LT',
    g: 'GRM',
    t: 'TNE',
    lb: 'LBR',
    ml: 'MLT',
    hl: 'HLT',
    cm: 'CMT',
    m: 'MTR LM',
    km: 'KMT',
    'm²': 'MTK',
    'm³': 'MTQ',
    kWh: 'KWH',
    dozen: 'DZN',
    hundred: 'CEN',
    thousand: 'MIL',
    bundles: 'XBE',
    pallets: 'XPX X8A',
    minutes: 'MIN',
    hours: 'HUR LH',
    days: 'DAY',
    weeks: 'WEE',
    months: 'MON',
    years: 'ANN',
    'per cent': 'P1',
    'lump sum': 'LS',
    'service units': 'E48',
};

const WORD_BY_CODE = new Map(
    Object.entries(CODES_BY_WORD).flatMap(([word, codes]) => codes.split(' ').map((code) => [code, word])),
);

/** An e-invoice's unit code as something that `recogniseUnit` or a person understands. */
export function unitOf(written = '') {
    const code = written.toUpperCase();
    // Older invoices write the codes of packages without their X.
    const known = [code, `X${code}`].find((one) => WORD_BY_CODE.has(one) || recogniseUnit(one));
    return WORD_BY_CODE.get(known) ?? known ?? written;
}
