import { LINE_STATES } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, IconDisc, LINE_STATE_LOOK } from '../common/index.js';
import { verdictOf } from './reviewWords.js';

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: growth.bar };

function StateCount({ state, count, isChosen, onPress }) {
    const { tones, page } = useColors();
    const { icon, label } = LINE_STATE_LOOK[state];
    const look = isChosen ? ['onBrand', tones[state].solid] : [state, tones[state].tint];
    const [tone, backgroundColor] = count ? look : ['muted', page];
    const filter = {
        role: 'checkbox',
        'aria-checked': isChosen,
        accessibilityHint: 'Shows only these lines',
        onPress,
    };
    const [Tile, tileProps] = count ? [Touch, filter] : [View, { role: 'group', accessible: true }];
    return (
        <Tile aria-label={`${label}: ${count}`} style={[styles.count, { backgroundColor }]} {...tileProps}>
            <Icon name={icon} size={size.iconSmall} tone={tone} />
            <BayText variant="subheading" tone={tone} {...ONE_LINE}>
                {count}
            </BayText>
            <BayText variant="micro" tone={tone} {...ONE_LINE}>
                {label}
            </BayText>
        </Tile>
    );
}

/** The delivery in one sentence, over the number of lines in each state. A tap makes a state the `chosen` one. */
export function Verdict({ tally, groups, chosen, onChoose }) {
    const { tone, icon, title, detail } = verdictOf(tally, groups);
    return (
        <Card style={styles.card}>
            <View style={styles.top}>
                <IconDisc icon={icon} tone={tone} solid />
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
                    <StateCount
                        key={state}
                        state={state}
                        count={tally[state]}
                        isChosen={state === chosen}
                        onPress={() => onChoose(state === chosen ? null : state)}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md, padding: space.md },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
    words: { flex: 1, gap: space.hair },
    counts: { flexDirection: 'row', gap: space.xs },
    count: {
        flex: 1,
        alignItems: 'center',
        gap: space.hair,
        paddingVertical: space.sm,
        paddingHorizontal: space.hair,
        borderRadius: radius.md,
    },
});
