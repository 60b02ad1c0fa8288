import { isPackSize, packSizeIn } from '../items/packSize.js';
import { best } from '../lists.js';
import { overlap } from '../page/geometry.js';
import { textOf } from '../page/tokens.js';
import { likelyMeasureOf } from '../vocabulary/measures.js';
import { numberWithRole } from './proof.js';

const MEASURE_BY_MEANING = { cases: 'case', pieces: 'pcs', weight: 'kg' };

/** The unit as printed: glued to the count, beside it, or in the nearest column of units. */
function printedUnit({ row, cells, cellBelow }, count, layout) {
    if (count.unit) return count.unit;
    const column = best(
        layout.columns.filter(
            ({ role, isHeaded }, at, all) => role === 'unit' && (isHeaded || all[at - 1]?.role !== 'weight'),
        ),
        (one) => overlap(one, count.column ?? one),
    );
    const listed = cells.get(column)?.findLast((token) => token.kind === 'unit' || token.kind === 'word');
    const [next, more] = row.tokens.filter((token) => token.left > count.token?.left);
    const startsOtherCell =
        !next?.tight &&
        (layout.names.some((name) => cells.get(name).includes(next)) ||
            (listed?.kind === 'unit' && listed.left < count.token?.left && more?.tight));
    if (next?.kind === 'unit' && !startsOtherCell) return next.text;
    const [before] = cells.get(count.column) ?? [];
    if (before?.kind === 'unit' && !before.tight) return before.text;
    if (count.column !== layout.quantity || count.role === 'weight') return undefined;
    return cellBelow?.length === 1 && cellBelow[0].kind === 'unit' ? cellBelow[0].text : listed?.text;
}

/** What the count is multiplied by to give pieces: in the row's arithmetic, in the table's, or as in "2 x 6". */
function multiplierOf({ row }, { count, pack, evidence }, layout, packSize) {
    if (evidence === 'proven') return pack?.role === 'weight' ? undefined : pack?.value;
    const fromCount = textOf(row.tokens.filter(({ left }) => left >= count.token?.left));
    const spelledOut = Number(/^\d+ [x×] (\d+)( |$)/.exec(fromCount)?.[1]);
    return spelledOut || (layout.forms.has('packed') ? packSize : undefined);
}

/** What the chosen count is a count of: its `unit` as printed, the `measure` that means, and any `packSize`. */
export function readMeasure(entry, choice, layout) {
    const { count } = choice;
    const unit = printedUnit(entry, count, layout);
    const others = new Map([...entry.numbers].filter(([column]) => column !== count.column));
    const valueOf = (...roles) => numberWithRole(others, ...roles)?.value;
    const multiplier = multiplierOf(entry, choice, layout, valueOf('pack'));
    if (isPackSize(multiplier)) return { unit, measure: 'case', packSize: multiplier };

    const measure =
        (unit && likelyMeasureOf(unit)) ??
        count.column?.meanings.map((meaning) => MEASURE_BY_MEANING[meaning]).find(Boolean) ??
        (layout.price?.meanings.includes('weight') && count.value % 1 ? 'kg' : undefined) ??
        (layout.countsPacks && isPackSize(valueOf('pack')) ? 'case' : undefined);
    const ratio =
        measure === 'case' ? valueOf('pieces', 'quantity') / count.value : count.value / valueOf('cases');
    const packText = textOf(entry.cells.get(layout.columns.find(({ role }) => role === 'pack')) ?? []);
    return { unit, measure, packSize: [valueOf('pack'), packSizeIn(packText), ratio].find(isPackSize) };
}
