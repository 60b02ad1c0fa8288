import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraTurn } from '../../hooks/useCameraTurn.js';
import { pickPictures } from '../../utils/invoiceFiles.js';
import { ShownError } from '../../utils/ShownError.js';
import { themed } from '../../utils/themed.js';
import { growth, radius, space } from '../../utils/tokens.js';
import { CameraGate, CameraMessage } from '../capture/index.js';
import { BayText } from '../common/index.js';
import { ShutterBar } from './ShutterBar.js';

function hintFor({ photos, retaking, room }) {
    if (retaking) return `Retake page ${photos.indexOf(retaking) + 1}`;
    if (!room) return 'That is the most pages for one invoice';
    return photos.length
        ? 'Add the next page, if there is one'
        : 'Fit the whole page, flat and in good light';
}

function RunningCamera({ ref, hint, torch, onReady }) {
    const styles = useStyles();
    const [failed, setFailed] = useState(false);
    useEffect(() => () => onReady(false), [onReady, failed]);

    if (failed) {
        const action = { label: 'Try again', onPress: () => setFailed(false) };
        return (
            <CameraMessage
                icon="videocam-off"
                title="The camera did not start"
                message="Photos from the gallery still work."
                action={action}
            />
        );
    }
    return (
        <>
            <CameraView
                ref={ref}
                facing="back"
                enableTorch={torch}
                onCameraReady={() => onReady(true)}
                onMountError={() => setFailed(true)}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.guide} />
            <View style={styles.hint}>
                <BayText
                    variant="caption"
                    tone="onBrand"
                    centred
                    maxFontSizeMultiplier={growth.bar}
                    aria-live="polite"
                >
                    {hint}
                </BayText>
            </View>
        </>
    );
}

/** The camera that photographs pages into a `tray`. Children lie over the foot of its picture. */
export function PageCamera({ tray, children }) {
    const styles = useStyles();
    const camera = useRef(null);
    const hasTurn = useCameraTurn();
    const [isReady, setIsReady] = useState(false);
    const [torch, setTorch] = useState(false);

    async function shoot() {
        const picture = await camera.current.takePictureAsync().catch((cause) => {
            throw new ShownError('The camera took no picture. Try again.', { cause });
        });
        return [picture];
    }

    return (
        <View style={styles.ground}>
            <View style={styles.picture}>
                <CameraGate
                    purpose="Photograph the invoice, and Tallybay reads its lines."
                    instead="Photos from the gallery still work."
                >
                    {hasTurn && (
                        <RunningCamera ref={camera} hint={hintFor(tray)} torch={torch} onReady={setIsReady} />
                    )}
                </CameraGate>
                {children}
            </View>
            <ShutterBar
                hasCamera={isReady}
                hasRoom={tray.room > 0}
                isBusy={tray.isBusy}
                torch={torch}
                onTorch={setTorch}
                onShoot={() => tray.addFrom(shoot)}
                onGallery={() => tray.addFrom(pickPictures)}
            />
        </View>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        ground: { flex: 1, backgroundColor: camera.ground },
        picture: { flex: 1, overflow: 'hidden' },
        guide: {
            position: 'absolute',
            inset: space.xxl,
            borderWidth: space.hair,
            borderStyle: 'dashed',
            borderColor: camera.bracket,
            borderRadius: radius.md,
        },
        hint: {
            alignSelf: 'center',
            margin: space.md,
            paddingHorizontal: space.md,
            paddingVertical: space.xs,
            backgroundColor: camera.pill,
            borderRadius: radius.lg,
        },
    }),
);
