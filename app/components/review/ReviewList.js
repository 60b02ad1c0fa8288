import { LINE_STATES } from '@tallybay/rules';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';
import { BayText, LINE_STATE_LOOK, pageContent, StateBadge } from '../common/index.js';
import { ReviewLine } from './ReviewLine.js';
import { groupTotal } from './reviewWords.js';

// Correct lines need no attention, and hundreds of them would bury what stands below.
const CORRECT_AT_FIRST = 10;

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

/** A receipt's five groups, problems first, or only the `chosen` one, between what goes `above` and `below`. */
export function ReviewList({ groups, chosen, above, below, onOpenLine }) {
    const [showsAll, setShowsAll] = useState(false);
    const sections = useMemo(
        () =>
            (chosen ? [chosen] : LINE_STATES.filter((state) => groups[state].length)).map((state) => {
                const lines = groups[state];
                const isFolded = state === 'correct' && !chosen && !showsAll;
                const data = isFolded ? lines.slice(0, CORRECT_AT_FIRST) : lines;
                const total = `${countOf(lines.length, 'line')} · ${groupTotal(state, lines)}`;
                return { key: state, data, total, folded: lines.length - data.length };
            }),
        [groups, chosen, showsAll],
    );

    return (
        <SectionList
            sections={sections}
            renderSectionHeader={renderHeading}
            renderSectionFooter={({ section: { folded } }) =>
                folded > 0 && (
                    <ActionButton
                        label={`Show ${folded} more`}
                        kind="quiet"
                        compact
                        onPress={() => setShowsAll(true)}
                    />
                )
            }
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
