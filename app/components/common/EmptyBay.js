import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { size, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/ActionButton.js';
import { BayPicture } from './BayPicture.js';
import { BayText } from './BayText.js';

const SMALL_PICTURE = 0.6;

/**
 * An empty or failed state: a drawing, what happened and what to do next.
 * `action` holds the props of an `ActionButton`; further buttons go in as children.
 */
export function EmptyBay({ picture = 'pallet', title, message, action, style, children }) {
    const isShort = useIsShortScreen();
    return (
        <View style={[styles.bay, isShort && styles.close, style]}>
            <BayPicture name={picture} scale={isShort ? SMALL_PICTURE : 1} />
            <View style={styles.block}>
                <BayText variant="heading" role="heading" aria-level={2} centred>
                    {title}
                </BayText>
                {Boolean(message) && (
                    <BayText tone="muted" centred>
                        {message}
                    </BayText>
                )}
            </View>
            {Boolean(action || children) && (
                <View style={styles.block}>
                    {action && <ActionButton {...action} />}
                    {children}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bay: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
    close: { gap: space.md, padding: 0 },
    block: { width: '100%', maxWidth: size.dialog, gap: space.sm },
});
