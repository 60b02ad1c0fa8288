import { otherReadingIn } from '@tallybay/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { BayText, Icon } from '../common/index.js';
import { Chip } from '../inputs/index.js';

/** Highlights the field `name` of a form with its `doubts`. Another reading that they name is one tap away. */
export function DoubtedField({ control, name, doubts, setValue, children }) {
    const styles = useStyles();
    const [value, unit] = useWatch({ control, name: [name, 'unit'] });
    const [asRead] = useState(value);
    const other = doubts.map(otherReadingIn).find(Boolean);
    // Beside a count of cases, the other figure is often that of their pieces.
    const isOffered = Boolean(other) && !(name === 'quantity' && unit === 'case');
    const offer = value === other ? asRead : other;

    return (
        <View role="group" aria-label={`Check the ${name}`} style={styles.panel}>
            <View style={styles.top}>
                <View style={styles.reasons}>
                    <Icon name="warning" size={size.iconSmall} tone="warning" style={styles.sign} />
                    <BayText variant="caption" tone="warning" style={styles.words}>
                        {doubts.join('\n')}
                    </BayText>
                </View>
                {isOffered && Boolean(offer) && (
                    <Chip
                        label={`Use ${offer}`}
                        onPress={() => setValue(name, offer, { shouldDirty: true, shouldValidate: true })}
                        style={styles.offer}
                    />
                )}
            </View>
            {children}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        panel: {
            gap: space.xs,
            marginHorizontal: -space.sm,
            padding: space.sm,
            borderRadius: radius.lg,
            backgroundColor: colors.tones.warning.tint,
        },
        top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
        reasons: { flexGrow: 1, flexBasis: '55%', flexDirection: 'row', gap: space.xs },
        sign: { marginTop: size.rule },
        words: { flex: 1 },
        offer: { marginBottom: -space.xs },
    }),
);
