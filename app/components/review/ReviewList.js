import { LINE_STATES } from '@tallybay/rules';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { BayText, LINE_STATE_LOOK, pageContent, StateBadge } from '../common/index.js';
import { ReviewLine } from './ReviewLine.js';
import { groupTotal } from './reviewWords.js';

const renderHeading = ({ section: { key: state, total } }) => (
    <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={`${LINE_STATE_LOOK[state].label}: ${total}`}
        style={styles.heading}
    >
        <StateBadge state={state} />
        <BayText variant="caption" tone="muted" style={styles.total}>
            {total}
        </BayText>
    </View>
);

/** A receipt's lines in their five groups, problems first, between what goes `above` and `below`. */
export function ReviewList({ groups, above, below, onOpenLine }) {
    const sections = useMemo(
        () =>
            LINE_STATES.filter((state) => groups[state].length).map((state) => ({
                key: state,
                data: groups[state],
                total: `${countOf(groups[state].length, 'line')} · ${groupTotal(state, groups[state])}`,
            })),
        [groups],
    );

    return (
        <SectionList
            sections={sections}
            renderSectionHeader={renderHeading}
            renderItem={({ item, index, section }) => (
                <ReviewLine
                    line={item}
                    state={section.key}
                    isFirst={index === 0}
                    isLast={index === section.data.length - 1}
                    onOpen={onOpenLine}
                />
            )}
            stickySectionHeadersEnabled={false}
            initialNumToRender={20}
            windowSize={7}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<View style={styles.stack}>{above}</View>}
            ListFooterComponent={<View style={[styles.stack, styles.below]}>{below}</View>}
        />
    );
}

const styles = StyleSheet.create({
    content: { ...pageContent, gap: 0 },
    stack: { gap: space.md },
    below: { marginTop: space.xl },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingTop: space.xl,
        paddingBottom: space.sm,
    },
    total: { flex: 1, textAlign: 'right', paddingRight: space.xs },
});
