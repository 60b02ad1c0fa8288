import { StyleSheet, View } from 'react-native';
import { themed, useColors } from '../../utils/themed.js';
import { radius, size } from '../../utils/tokens.js';

/** One slice of the card that a long list's rows form together, tinted if it has a `tone`. */
export function CardSlice({ isFirst, isLast, tone, style, children }) {
    const styles = useStyles();
    const tint = useColors().tones[tone]?.tint;
    return (
        <View
            style={[
                styles.slice,
                isFirst && styles.first,
                isLast && styles.last,
                tint && [styles.tinted, { backgroundColor: tint }],
                style,
            ]}
        >
            {children}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        slice: {
            borderWidth: size.rule,
            borderTopWidth: 0,
            borderColor: colors.line,
            backgroundColor: colors.card,
        },
        tinted: { borderBottomColor: colors.card },
        first: { borderTopWidth: size.rule, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
        last: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
    }),
);
