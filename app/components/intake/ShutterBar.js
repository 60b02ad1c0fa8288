import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { themed, useColors } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { RoundButton, Touch } from '../buttons/index.js';
import { TorchButton } from '../capture/index.js';

/** The gallery, the shutter and the torch. */
export function ShutterBar({ hasCamera, hasRoom, isBusy, torch, onTorch, onShoot, onGallery }) {
    const styles = useStyles();
    const { camera } = useColors();
    const [shoot] = useSinglePress(onShoot);
    const [openGallery] = useSinglePress(onGallery);
    const canAdd = hasRoom && !isBusy;

    return (
        <View style={styles.bar}>
            <RoundButton
                icon="images"
                label="Choose from gallery"
                kind="glass"
                disabled={!canAdd}
                onPress={openGallery}
            />
            <Touch
                label="Photograph this page"
                aria-busy={isBusy}
                disabled={!hasCamera || !canAdd}
                onPress={shoot}
                style={styles.ring}
            >
                <View aria-hidden style={styles.shutter}>
                    {isBusy && <ActivityIndicator color={camera.ground} />}
                </View>
            </Touch>
            <TorchButton isOn={torch} onChange={onTorch} />
        </View>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-evenly',
            padding: space.md,
        },
        ring: {
            padding: space.xs,
            borderWidth: space.xs,
            borderColor: camera.ink,
            borderRadius: radius.pill,
        },
        shutter: {
            width: size.button,
            height: size.button,
            justifyContent: 'center',
            borderRadius: radius.pill,
            backgroundColor: camera.ink,
        },
    }),
);
