import { Image, StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { BayText } from '../common/index.js';

/** The pages taken so far, in order. */
export function PhotoTray({ photos, retaking, onOpen }) {
    const styles = useStyles();
    return (
        <View style={styles.tray}>
            {photos.map((photo, place) => (
                <Touch
                    key={photo.uri}
                    label={`Page ${place + 1}`}
                    accessibilityHint="Retake or remove it"
                    onPress={() => onOpen(photo)}
                    style={[styles.page, photo === retaking && styles.retaking]}
                >
                    <Image source={{ uri: photo.uri }} style={styles.photo} />
                    <View style={styles.number}>
                        <BayText variant="micro" tone="onBrand" centred maxFontSizeMultiplier={growth.tight}>
                            {place + 1}
                        </BayText>
                    </View>
                </Touch>
            ))}
        </View>
    );
}

const useStyles = themed(({ camera, tones, lift }) =>
    StyleSheet.create({
        tray: { position: 'absolute', left: space.md, bottom: space.md, flexDirection: 'row', gap: space.sm },
        page: {
            width: size.target + space.xs,
            height: size.button + space.md,
            borderWidth: space.hair,
            borderColor: camera.ink,
            borderRadius: radius.sm,
            boxShadow: lift,
        },
        retaking: { borderColor: camera.bracket, opacity: 0.6 },
        photo: { flex: 1, borderRadius: radius.sm - space.hair },
        number: {
            position: 'absolute',
            top: -space.sm,
            right: -space.xs,
            minWidth: space.xl,
            padding: space.xs - 1,
            borderRadius: radius.pill,
            backgroundColor: tones.brand.solid,
        },
    }),
);
