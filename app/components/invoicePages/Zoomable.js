import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { themed } from '../../utils/themed.js';
import { motion, size, space } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/index.js';
import { keepInFrame, zoomAround } from './geometry.js';

const STEP = 2.5;

function createZoom(picture, frame) {
    let view = { scale: 1, x: 0, y: 0 };
    const shown = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
    const fromCentre = (x, y) => ({ x: x - frame.width / 2, y: y - frame.height / 2 });

    function show(next, duration) {
        view = keepInFrame(next, picture, frame);
        for (const [name, toValue] of Object.entries(view)) {
            if (duration) Animated.timing(shown[name], { toValue, duration, useNativeDriver: true }).start();
            else shown[name].setValue(toValue);
        }
    }
    const zoomBy = (factor, point) => show(zoomAround(view, factor, point), motion.settle);

    const gestures = [
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
            show(zoomAround(view, scaleChange, fromCentre(focalX, focalY))),
        ),
        Gesture.Pan()
            .averageTouches(true)
            .onChange(({ changeX, changeY }) => show({ ...view, x: view.x + changeX, y: view.y + changeY })),
        Gesture.Tap()
            .numberOfTaps(2)
            .maxDistance(space.xxl)
            .onStart(({ x, y }) => zoomBy(view.scale > 1 ? 0 : STEP, fromCentre(x, y))),
    ];
    return {
        zoomBy,
        gesture: Gesture.Simultaneous(...gestures.map((gesture) => gesture.runOnJS(true))),
        transform: [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }],
    };
}

/** A picture of `size` in a `frame`, zoomed by a pinch, a double tap or, for gloves and one hand, two buttons. */
export function Zoomable({ label, size: { width, height }, frame, children }) {
    const styles = useStyles();
    const { gesture, transform, zoomBy } = useMemo(
        () => createZoom({ width, height }, frame),
        [width, height, frame],
    );
    return (
        <>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.frame}>
                    <Animated.View accessible role="img" aria-label={label} style={{ transform }}>
                        {children}
                    </Animated.View>
                </View>
            </GestureDetector>
            <View style={styles.buttons}>
                <RoundButton
                    icon="add"
                    label="Zoom in"
                    repeats
                    kind="glass"
                    onPress={() => zoomBy(STEP)}
                    style={styles.button}
                />
                <RoundButton
                    icon="remove"
                    label="Zoom out"
                    repeats
                    kind="glass"
                    onPress={() => zoomBy(1 / STEP)}
                    style={styles.button}
                />
            </View>
        </>
    );
}

const useStyles = themed(({ camera, glass }) =>
    StyleSheet.create({
        frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
        buttons: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
        button: { borderWidth: size.rule, borderColor: glass, backgroundColor: camera.ground },
    }),
);
