import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { useQuestionOpen } from '../../contexts/QuestionContext.js';
import { putKeyboardAway } from '../../utils/keyboard.js';
import { Beneath } from './Cover.js';

const SetLayersContext = createContext(null);
const LayerOpenContext = createContext(false);

/**
 * Draws each open `Layer` over its children. React Native's `Modal` is a second native window:
 * iOS cannot show two side by side or open a picker while one closes, and on Android it takes a
 * handheld scanner's keys away from the screen. Layers stay in the one window.
 */
export function LayerHost({ children }) {
    const [layers, setLayers] = useState(() => new Map());
    return (
        <SetLayersContext value={setLayers}>
            <LayerOpenContext value={layers.size > 0}>
                <Beneath covered={layers.size > 0}>{children}</Beneath>
                {[...layers].map(([id, layer], place) => (
                    <Beneath key={id} covered={place < layers.size - 1}>
                        {layer}
                    </Beneath>
                ))}
            </LayerOpenContext>
        </SetLayersContext>
    );
}

/** Shows its children above the whole app. They keep their screen's navigation, but no other context of it. */
export function Layer({ children }) {
    const id = useId();
    const setLayers = useContext(SetLayersContext);
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);

    useLayoutEffect(() => {
        const layer = (
            <NavigationContext value={navigation}>
                <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
            </NavigationContext>
        );
        setLayers((layers) => new Map(layers).set(id, layer));
    }, [id, setLayers, navigation, route, children]);

    useLayoutEffect(() => {
        putKeyboardAway();
        return () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id)));
    }, [id, setLayers]);

    return null;
}

/** Whether a sheet or a question lies over the screen. */
export function useCovered() {
    const questionOpen = useQuestionOpen();
    return useContext(LayerOpenContext) || questionOpen;
}
