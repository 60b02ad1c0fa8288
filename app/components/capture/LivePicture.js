import { CameraView } from 'expo-camera';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { themed } from '../../utils/themed.js';
import { space } from '../../utils/tokens.js';
import { AimMarks } from './AimMarks.js';
import { CameraMessage } from './CameraMessage.js';
import { isHandheldTyping } from './handheldListeners.js';
import { TorchButton } from './TorchButton.js';
import { useFrameClock } from './useFrameClock.js';

/** The running camera of a `Viewfinder`, with its marks and torch. */
export function LivePicture({ sightings, barcodeTypes, hint, paused, isTrusted, onScan, torch, onTorch }) {
    const styles = useStyles();
    const now = useFrameClock();
    const [successes, setSuccesses] = useState(0);
    const [failed, setFailed] = useState(false);

    // The camera may hold on to the first handler that it is given.
    const latest = useRef(null);
    useLayoutEffect(() => {
        latest.current = async (text) => {
            const frame = { paused: paused || isHandheldTyping(), trusted: isTrusted?.(text) };
            if (!sightings.isScan(text, now(), frame)) return;
            if ((await onScan(text)) === true) setSuccesses((count) => count + 1);
        };
    });
    const readFrame = useCallback((reading) => {
        // The camera hides readings equal to the last for 500 ms. Dated, each is new, so every sighting arrives.
        reading.seenAt = Date.now();
        latest.current(reading.raw ?? reading.data);
    }, []);

    useLayoutEffect(() => () => sightings.cameraStopped(now()), [sightings, now]);

    if (failed) {
        return (
            <CameraMessage
                icon="videocam-off"
                title="The camera did not start"
                message="Another app may be using it."
                action={{ label: 'Try again', onPress: () => setFailed(false) }}
            />
        );
    }
    return (
        <>
            <CameraView
                facing="back"
                enableTorch={torch}
                barcodeScannerSettings={{ barcodeTypes }}
                onBarcodeScanned={readFrame}
                onCameraReady={() => sightings.cameraStarted(now())}
                onMountError={() => setFailed(true)}
                style={StyleSheet.absoluteFill}
            />
            <AimMarks hint={hint} successes={successes} />
            <TorchButton isOn={torch} onChange={onTorch} style={[styles.torch, !torch && styles.unlit]} />
        </>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        torch: { position: 'absolute', top: space.sm, right: space.sm },
        unlit: { backgroundColor: camera.pill },
    }),
);
