import { StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { growth, radius, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from '../common/BayText.js';

/** A choice of one among a few `options`, each `{ value, label, count? }`. `label` names the choice. */
export function Segments({ label, options, value, onChange, style }) {
    const styles = useStyles();
    return (
        <View role="tablist" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => {
                const chosen = option.value === value;
                const tone = chosen ? 'brand' : 'muted';
                return (
                    <Touch
                        key={option.value}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        <View style={[styles.face, chosen && styles.chosen]}>
                            <BayText
                                variant="label"
                                tone={tone}
                                centred
                                maxFontSizeMultiplier={growth.control}
                                style={styles.label}
                            >
                                {option.label}
                            </BayText>
                            {option.count != null && (
                                <View style={[styles.count, chosen && styles.chosenCount]}>
                                    <BayText
                                        variant="micro"
                                        tone={tone}
                                        maxFontSizeMultiplier={growth.control}
                                    >
                                        {option.count}
                                    </BayText>
                                </View>
                            )}
                        </View>
                    </Touch>
                );
            })}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        track: { flexDirection: 'row', borderRadius: radius.lg, backgroundColor: colors.sunken },
        segment: { flexGrow: 1, flexShrink: 1, padding: space.xs },
        face: {
            flexGrow: 1,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.sm,
            padding: space.xs,
            borderRadius: radius.md,
        },
        chosen: { backgroundColor: colors.raised, boxShadow: colors.shadow },
        label: { flexShrink: 1 },
        count: {
            paddingHorizontal: space.sm,
            paddingVertical: space.hair,
            borderRadius: radius.pill,
            backgroundColor: colors.card,
        },
        chosenCount: { backgroundColor: colors.tones.brand.tint },
    }),
);
