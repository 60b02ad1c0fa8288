import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/common/index.js';
import { LayerHost } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useColors } from '../utils/themed.js';
import { splash } from '../utils/tokens.js';
import { BayTabs } from './BayTabs.js';
import { screensIn } from './screens/index.js';

const Stack = createStackNavigator();
// Each screen draws its own header and scrolls inside its card.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const FIXED_TITLE = { enabled: false };

/** One stack for each stage of a shift. The first screen listed for a stage is where it opens. */
export function BayNavigator() {
    const { stage, isManager } = useShift();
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

    const atWork = stage === 'ready';
    // The key drops the history and any open sheet when someone signs in or out.
    return (
        <NavigationContainer key={stage} theme={theme} documentTitle={FIXED_TITLE}>
            <LayerHost>
                <Stack.Navigator screenOptions={STACK_OPTIONS}>
                    {atWork && <Stack.Screen name="Tabs" component={BayTabs} />}
                    {screensIn(atWork ? 'stack' : stage, isManager).map(({ name, component, options }) => (
                        <Stack.Screen key={name} name={name} component={component} options={options} />
                    ))}
                </Stack.Navigator>
            </LayerHost>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: splash.ground },
});
