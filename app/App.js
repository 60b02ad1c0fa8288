import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons.js';
import { useFonts } from 'expo-font';
import * as Splash from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from './components/buttons/index.js';
import { SafetyNet } from './components/common/index.js';
import { ToastProvider } from './components/modals/index.js';
import { DeviceContext } from './contexts/DeviceContext.js';
import { ShiftProvider } from './contexts/ShiftContext.js';
import { BayNavigator } from './navigation/BayNavigator.js';
import { PaletteContext } from './utils/themed.js';
import { palettes } from './utils/tokens.js';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

Splash.preventAutoHideAsync();

/** The whole app. Its entry point hands in the device's services and the server's address. */
export function App({ vault, storage, files, crashReporter, apiUrl }) {
    const device = useMemo(
        () => ({ vault, storage, files, crashReporter, apiUrl }),
        [vault, storage, files, crashReporter, apiUrl],
    );
    const colors = palettes[useColorScheme()] ?? palettes.light;
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const canDraw = fontsLoaded || Boolean(fontError);

    useEffect(() => {
        if (canDraw) Splash.hide();
    }, [canDraw]);

    if (!canDraw) return null;
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="light" />
                <DeviceContext value={device}>
                    <PaletteContext value={colors}>
                        <SafetyNet crashReporter={crashReporter}>
                            <TapShield>
                                <ToastProvider>
                                    <ShiftProvider>
                                        <BayNavigator />
                                    </ShiftProvider>
                                </ToastProvider>
                            </TapShield>
                        </SafetyNet>
                    </PaletteContext>
                </DeviceContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
