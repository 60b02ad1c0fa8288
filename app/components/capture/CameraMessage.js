import { StyleSheet, View } from 'react-native';
import { growth, size, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { BayText, IconDisc } from '../common/index.js';

/** Stands where the camera's picture would be, and says why it is not there. */
export function CameraMessage({ icon, title, message, action, otherAction }) {
    return (
        <View style={styles.message}>
            <View style={styles.row}>
                <IconDisc icon={icon} tone="neutral" solid />
                <View style={styles.words}>
                    <BayText variant="strong" tone="onBrand" maxFontSizeMultiplier={growth.tight}>
                        {title}
                    </BayText>
                    <BayText variant="caption" tone="onBrandMuted" maxFontSizeMultiplier={growth.tight}>
                        {message}
                    </BayText>
                </View>
            </View>
            <View style={styles.actions}>
                {[otherAction, action].filter(Boolean).map((button) => (
                    <ActionButton
                        key={button.label}
                        kind="secondary"
                        compact
                        style={styles.action}
                        {...button}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    message: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: size.dialog,
        gap: space.md,
        padding: space.md,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    actions: { flexDirection: 'row', gap: space.sm },
    action: { flexGrow: 1, flexShrink: 1 },
});
