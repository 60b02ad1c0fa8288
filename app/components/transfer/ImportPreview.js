import { formatQuantity } from '@tallybay/rules';
import { SectionList, StyleSheet } from 'react-native';
import { space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, pageContent } from '../common/index.js';
import { PreviewSummary } from './PreviewSummary.js';

const renderRow = ({ item: { row, name, message }, section }) => (
    <Card accessible style={styles.row}>
        <BayText variant="label">
            <BayText variant="label" tone={section.tone}>
                Row {row}
            </BayText>
            {name && ` · ${name}`}
        </BayText>
        <BayText variant="caption" tone="muted">
            {message}
        </BayText>
    </Card>
);

const renderTitle = ({ section: { title, data, count } }) => (
    <BayText variant="label" tone="muted" role="heading" aria-level={2} style={styles.title}>
        {title}
        {count > data.length && ` (the first ${formatQuantity(data.length)})`}
    </BayText>
);

/** A list's summary, then each row that is left out or overwrites a box link. */
export function ImportPreview({ preview }) {
    const { counts, problems, replaced } = preview;
    const sections = [
        { title: 'Left out', tone: 'danger', data: problems, count: counts.problems },
        { title: 'Overwritten box links', tone: 'warning', data: replaced, count: counts.replaced },
    ];
    return (
        <SectionList
            sections={sections.filter(({ count }) => count > 0)}
            keyExtractor={({ row }) => String(row)}
            renderItem={renderRow}
            renderSectionHeader={renderTitle}
            stickySectionHeadersEnabled={false}
            ListHeaderComponent={<PreviewSummary preview={preview} />}
            contentContainerStyle={[pageContent, styles.list]}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: space.sm },
    title: { marginTop: space.sm, paddingHorizontal: space.xs },
    row: { gap: space.hair, paddingVertical: space.md },
});
