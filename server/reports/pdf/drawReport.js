import { describeReport } from '@tallybay/rules';
import { INK } from './look.js';
import { drawOpening } from './opening.js';
import { PAGE, Paper } from './Paper.js';
import { drawTable } from './table.js';

const NUMBER_WIDTH = 90;

/** The PDF of a report's facts. It runs in a thread. */
export default function drawReport(facts) {
    const report = describeReport(facts);
    const { business, receipt, madeAt } = facts;
    const paper = new Paper({
        Title: report.subject,
        Author: business.name,
        Creator: 'Tallybay',
        CreationDate: madeAt,
    });

    drawOpening(paper, facts, report);
    drawTable(paper, 'Discrepancies', report.discrepancies);
    drawTable(paper, 'Correct lines', report.groups.correct);

    const about = [
        report.title,
        receipt.invoiceNumber && `Invoice ${receipt.invoiceNumber}`,
        'Counted with Tallybay',
    ];
    const foot = (text, box) => paper.write([{ text, size: 8, color: INK.muted }], box, PAGE.bottom + 18);
    return paper.finish((number, count) => {
        foot(about.filter(Boolean).join('  ·  '), { x: PAGE.left, width: PAGE.inner - NUMBER_WIDTH });
        foot(`Page ${number} of ${count}`, { x: PAGE.left, width: PAGE.inner, align: 'right' });
    });
}
