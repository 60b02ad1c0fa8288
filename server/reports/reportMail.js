import { countOf, describeReport, describeReportLine } from '@tallybay/rules';
import { composeMail } from '../mail/composeMail.js';

const LINES_LISTED = 50;

function itemOf(line) {
    const { state, verdict, counts } = describeReportLine(line);
    const detail = [line.code, counts, line.note && `Note: ${line.note}`].filter(Boolean).join(' · ');
    return { title: line.description, detail, badge: verdict, tone: state };
}

/** The `{ subject, html, text }` that goes with a report's PDF. */
export function reportMail(facts) {
    const { subject, outcome, summary, request, discrepancies } = describeReport(facts);
    const unlisted = discrepancies.length - LINES_LISTED;
    return composeMail({
        subject,
        preview: summary,
        heading: outcome,
        blocks: [
            discrepancies.length > 0 && { items: discrepancies.slice(0, LINES_LISTED).map(itemOf) },
            unlisted > 0 && {
                text: `The PDF lists ${countOf(unlisted, 'more discrepancy', 'more discrepancies')}.`,
            },
            request && { notice: request },
            { text: summary },
            { text: 'The full report is attached as a PDF.' },
        ],
        footnote: `A reply to this mail goes to ${facts.business.name}.`,
    });
}
