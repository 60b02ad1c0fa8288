import { best } from '../lists.js';
import { spell } from '../vocabulary/lexicon.js';
import { meanChanceOf } from './chances.js';

const SHORTEST_CODE_IN_A_WORD = 4;

/** The tokens that spell a code: a run of them, or else one that has a label before it or wraps after it. */
function tokensOfCode(code, rows) {
    const whole = spell(code);
    const tokens = rows.flatMap((row) => row.tokens).filter(({ spelling }) => spelling);
    const runs = tokens.map((_, start) => {
        let [end, spelt] = [start, ''];
        while (whole.startsWith(spelt + tokens[end]?.spelling)) spelt += tokens[end++].spelling;
        return { spelt, run: tokens.slice(start, end) };
    });
    const exact = runs.filter(({ spelt }) => spelt && spelt === whole).map(({ run }) => run);
    const labelled = tokens.find(
        ({ spelling }) => whole.length >= SHORTEST_CODE_IN_A_WORD && spelling.endsWith(whole),
    );
    const wrapped = runs.find(({ spelt }) => spelt.length >= SHORTEST_CODE_IN_A_WORD)?.run;
    return best(exact, (run) => meanChanceOf(run, 'code')) ?? (labelled ? [labelled] : (wrapped ?? []));
}

/** The tokens of an item's rows, each with the `side` of its main row that it stands on and the `part` that it was read as. */
export function placesOf({ row, rows: listed, count, code, nameTokens }) {
    const rows = [...new Set(listed)];
    const isCount = ({ left, top }) => left === count.token?.left && top === count.token.top;
    const codeTokens = tokensOfCode(code, rows);
    const partOf = (token) => {
        if (isCount(token)) return 'quantity';
        if (codeTokens.includes(token)) return 'code';
        return nameTokens.includes(token) ? 'name' : 'other';
    };
    return rows.flatMap(({ tokens, index }) =>
        tokens.map((token) => ({ token, side: Math.sign(index - row.index), part: partOf(token) })),
    );
}
