import { LINE_STATES } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, IconDisc, LINE_STATE_LOOK } from '../common/index.js';
import { verdictOf } from './reviewWords.js';

function StateCount({ state, count }) {
    const { tones, page } = useColors();
    const { icon, label } = LINE_STATE_LOOK[state];
    const tone = count ? state : 'muted';
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={[styles.count, { backgroundColor: count ? tones[state].tint : page }]}
        >
            <Icon name={icon} size={size.iconSmall} tone={tone} />
            <BayText variant="subheading" tone={tone}>
                {count}
            </BayText>
            <BayText variant="micro" tone={tone}>
                {label}
            </BayText>
        </View>
    );
}

/** The delivery in one sentence, over the number of lines in each state. */
export function Verdict({ tally, groups }) {
    const { tone, icon, title, detail } = verdictOf(tally, groups);
    return (
        <Card style={styles.card}>
            <View style={styles.top}>
                <IconDisc icon={icon} tone={tone} size={size.button} solid />
                <View style={styles.words}>
                    <BayText variant="heading" role="heading" aria-level={2}>
                        {title}
                    </BayText>
                    <BayText variant="label" tone={tone}>
                        {detail}
                    </BayText>
                </View>
            </View>
            <View style={styles.counts}>
                {LINE_STATES.map((state) => (
                    <StateCount key={state} state={state} count={tally[state]} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md, padding: space.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
    words: { flex: 1, gap: space.hair },
    counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    count: {
        flexGrow: 1,
        minWidth: '18%',
        alignItems: 'center',
        gap: space.hair,
        paddingVertical: space.sm,
        paddingHorizontal: space.hair,
        borderRadius: radius.md,
    },
});
