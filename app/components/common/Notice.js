import { StyleSheet, View } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useColors } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from './BayText.js';
import { Icon } from './Icon.js';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

const iconOfTone = (tone) => TONE_ICONS[tone] ?? 'information-circle';

/** A tinted message inside a page, with an optional `action` of `{ label, onPress }`. */
export function Notice({ tone = 'brand', icon = iconOfTone(tone), title, message, action }) {
    const backgroundColor = useColors().tones[tone].tint;
    const [press, running] = useSinglePress(action?.onPress);
    return (
        <View
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite"
            style={[styles.notice, { backgroundColor }]}
        >
            <Icon name={icon} tone={tone} />
            <View style={styles.words}>
                {Boolean(title) && (
                    <BayText variant="label" tone={tone}>
                        {title}
                    </BayText>
                )}
                {Boolean(message) && (
                    <BayText variant="caption" tone={title ? 'text' : tone}>
                        {message}
                    </BayText>
                )}
                {action && (
                    <Touch label={action.label} onPress={press} disabled={running} style={styles.action}>
                        <BayText variant="label" tone={tone} style={styles.actionLabel}>
                            {action.label}
                        </BayText>
                        <Icon name="arrow-forward" size={size.iconSmall} tone={tone} />
                    </Touch>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.lg },
    words: { flex: 1, gap: space.hair, justifyContent: 'center' },
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: space.md,
        marginTop: -space.xs,
        marginBottom: -space.md,
    },
    actionLabel: { flexShrink: 1 },
});
