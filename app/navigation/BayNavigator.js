import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/common/index.js';
import { LayerHost, QuestionProvider } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useColors } from '../utils/themed.js';
import { splash } from '../utils/tokens.js';
import { BayStack } from './BayStack.js';

const FIXED_TITLE = { enabled: false };

/** The launch screen, and then a fresh stack for each stage of a shift. */
export function BayNavigator() {
    const { stage } = useShift();
    const { page } = useColors();
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
        [page],
    );

    if (stage === 'loading') {
        return (
            <View style={styles.splash}>
                <Logo size={splash.logo} />
            </View>
        );
    }

    // The key drops the history and any open sheet or question when someone signs in or out.
    return (
        <NavigationContainer key={stage} theme={theme} documentTitle={FIXED_TITLE}>
            <QuestionProvider>
                <LayerHost>
                    <BayStack />
                </LayerHost>
            </QuestionProvider>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: splash.ground },
});
