import { describeReportLine } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { RowGroup } from '../cards/index.js';
import { BayText, Icon, LINE_STATE_LOOK } from '../common/index.js';

const LINES_SHOWN = 5;

function Discrepancy({ line }) {
    const { state, verdict, counts } = describeReportLine(line);
    return (
        <View style={styles.line}>
            <Icon name={LINE_STATE_LOOK[state].icon} tone={state} />
            <View style={styles.words}>
                <BayText variant="label">{line.description}</BayText>
                <BayText variant="caption" tone="muted">
                    <BayText variant="label" tone={state}>
                        {verdict}
                    </BayText>{' '}
                    · {counts}
                </BayText>
            </View>
        </View>
    );
}

/** The mail as its recipients will read it. The child stands for its attachment. */
export function MailPreview({ report, children }) {
    const { subject, outcome, summary, request, discrepancies } = report;
    return (
        <RowGroup title="What they get">
            <View style={styles.subject}>
                <BayText variant="caption" tone="muted">
                    Subject
                </BayText>
                <BayText variant="label">{subject}</BayText>
            </View>
            {children}
            <View style={styles.body}>
                <BayText variant="subheading">{outcome}</BayText>
                {discrepancies.slice(0, LINES_SHOWN).map((line) => (
                    <Discrepancy key={line.id} line={line} />
                ))}
                {discrepancies.length > LINES_SHOWN && (
                    <BayText variant="label" tone="muted">
                        and {discrepancies.length - LINES_SHOWN} more
                    </BayText>
                )}
                {request && (
                    <BayText variant="label" tone="brand">
                        {request}
                    </BayText>
                )}
                <BayText variant="caption" tone="muted">
                    {summary}
                </BayText>
            </View>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    subject: { gap: space.hair, paddingVertical: space.md },
    body: { gap: space.md, paddingTop: space.lg, paddingBottom: space.md },
    line: { flexDirection: 'row', gap: space.sm },
    words: { flex: 1 },
});
