import { StyleSheet, View } from 'react-native';
import { ROLES } from '../../utils/people.js';
import { useColors } from '../../utils/themed.js';
import { radius, size } from '../../utils/tokens.js';
import { BayText } from '../common/index.js';

/** A member's first letter, in the colour of their role. */
export function Monogram({ email, role }) {
    const { tone } = ROLES[role];
    const backgroundColor = useColors().tones[tone].solid;
    return (
        <View aria-hidden style={[styles.disc, { backgroundColor }]}>
            <BayText variant="subheading" tone="onBrand" allowFontScaling={false}>
                {email[0].toUpperCase()}
            </BayText>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        width: size.disc,
        height: size.disc,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
