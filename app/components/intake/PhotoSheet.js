import { Image, StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { Sheet } from '../modals/index.js';

const TALLEST = 520;

/** One of a tray's photos at full width, to be retaken or removed. */
export function PhotoSheet({ photo, tray, onClose }) {
    const styles = useStyles();
    const closingAfter = (act) => () => {
        act(photo);
        onClose();
    };
    const footer = (
        <View style={styles.actions}>
            <ActionButton
                label="Remove"
                icon="trash-outline"
                kind="secondary"
                tone="danger"
                onPress={closingAfter(tray.remove)}
                style={styles.action}
            />
            <ActionButton
                label="Retake"
                icon="camera"
                kind="secondary"
                onPress={closingAfter(tray.retake)}
                style={styles.action}
            />
        </View>
    );
    return (
        <Sheet
            title={`Page ${tray.photos.indexOf(photo) + 1}`}
            subtitle="Every line should be sharp and in the picture."
            scroll={false}
            footer={footer}
            onClose={onClose}
        >
            <Image source={{ uri: photo.uri }} resizeMode="contain" style={styles.photo} />
        </Sheet>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        photo: {
            flexShrink: 1,
            height: TALLEST,
            borderRadius: radius.lg,
            backgroundColor: colors.camera.ground,
        },
        actions: { flexDirection: 'row', gap: space.sm },
        action: { flex: 1 },
    }),
);
