import { StyleSheet, View } from 'react-native';
import { useColors } from '../../utils/themed.js';
import { font, radius, size, space } from '../../utils/tokens.js';
import { BayText } from './BayText.js';
import { Icon } from './Icon.js';

/** The word and icon of each line state. The state's name is also its tone. */
export const LINE_STATE_LOOK = {
    correct: { label: 'Correct', icon: 'checkmark-circle' },
    partial: { label: 'Partial', icon: 'contrast' },
    missing: { label: 'Missing', icon: 'close-circle' },
    over: { label: 'Over', icon: 'arrow-up-circle' },
    extra: { label: 'Extra', icon: 'add-circle' },
};

/** A status as an icon and a word on a tint, so that colour is never the only sign. */
export function Badge({ label, icon, tone = 'neutral', style }) {
    const backgroundColor = useColors().tones[tone].tint;
    return (
        <View style={[styles.badge, { backgroundColor }, style]}>
            {icon && <Icon name={icon} size={size.iconSmall} tone={tone} />}
            <BayText variant="caption" tone={tone} style={styles.word}>
                {label}
            </BayText>
        </View>
    );
}

/** The badge of a line state: `correct`, `partial`, `missing`, `over` or `extra`. */
export function StateBadge({ state }) {
    return <Badge tone={state} {...LINE_STATE_LOOK[state]} />;
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: space.hair,
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.lg,
    },
    word: { flexShrink: 1, fontFamily: font.semibold, paddingHorizontal: space.hair },
});
