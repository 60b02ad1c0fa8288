import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';
import { AboveKeyboard, BrandWash, pageColumn } from '../common/index.js';
import { WelcomePitch } from './WelcomePitch.js';

/** What the app does on the gradient, over a card that keeps its form above the keyboard. */
export function WelcomeFrame({ children }) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <BrandWash style={styles.fill}>
            <AboveKeyboard homeBar={bottom} style={[styles.fill, { paddingTop: top }]}>
                <WelcomePitch />
                <View style={[styles.card, { paddingBottom: bottom }]}>
                    <ScrollView contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
                        {children}
                    </ScrollView>
                </View>
            </AboveKeyboard>
        </BrandWash>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        fill: { flex: 1 },
        card: {
            ...pageColumn,
            flexShrink: 1,
            borderTopLeftRadius: radius.header,
            borderTopRightRadius: radius.header,
            backgroundColor: colors.card,
        },
        form: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xxl, paddingBottom: space.xs },
    }),
);
