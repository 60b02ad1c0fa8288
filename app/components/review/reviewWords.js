import { countDiscrepancies, countLines, formatAmounts, LINE_STATES, totalsByUnit } from '@tallybay/rules';
import { differenceOf } from '../../utils/lineWords.js';
import { countOf, listOf } from '../../utils/wording.js';

const AFTER_AMOUNT = {
    missing: 'short',
    partial: 'short',
    over: 'too many',
    extra: 'not invoiced',
    correct: 'received',
};

/** "12 pcs + 1.5 kg short": what a group of lines comes to, each unit apart. */
export function groupTotal(state, lines) {
    const quantityOf = (line) => (state === 'correct' ? line.receivedQty : Math.abs(differenceOf(line)));
    return `${formatAmounts(totalsByUnit(lines, quantityOf))} ${AFTER_AMOUNT[state]}`;
}

/** "1 missing and 2 partial" */
export const discrepancyCounts = (tally) =>
    listOf(
        LINE_STATES.filter((state) => state !== 'correct' && tally[state]).map(
            (state) => `${tally[state]}\u00a0${state}`,
        ),
    );

export function verdictOf(tally, groups) {
    if (!countLines(tally)) {
        return {
            tone: 'neutral',
            icon: 'file-tray',
            title: 'Nothing to check yet',
            detail: 'This receipt has no lines.',
        };
    }
    if (!countDiscrepancies(tally)) {
        const detail =
            tally.correct === 1
                ? 'The line matches the invoice.'
                : `All ${tally.correct} lines match the invoice.`;
        return { tone: 'success', icon: 'checkmark-done', title: 'Everything arrived', detail };
    }
    const short = [...groups.missing, ...groups.partial];
    const detail = [
        ['missing', short],
        ['over', groups.over],
        ['extra', groups.extra],
    ]
        .filter(([, lines]) => lines.length)
        .map((group) => groupTotal(...group))
        .join('\n');
    if (!short.length) return { tone: 'over', icon: 'arrow-up', title: 'More arrived than invoiced', detail };
    const invoiced = countOf(countLines(tally) - tally.extra, 'line');
    return {
        tone: 'danger',
        icon: 'alert',
        title: `${short.length} of ${invoiced} ${short.length === 1 ? 'is' : 'are'} short`,
        detail,
    };
}
