import { useCallback, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../contexts/ToastContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useEntrance } from '../../hooks/useEntrance.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/ActionButton.js';
import { BayText } from '../common/BayText.js';
import { IconDisc } from '../common/IconDisc.js';

const GLANCE_MS = 3500;
const READ_MS = 7000;
const SIGNS = { success: 'checkmark', warning: 'alert', danger: 'alert' };

/** Shows the latest toast at the top, clear of the keyboard and the main action, and above any sheet. */
export function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const hide = useCallback(() => setToast(null), []);
    const show = useCallback(
        (message, options) => setToast((last) => ({ ...options, message, turn: (last?.turn ?? 0) + 1 })),
        [],
    );
    return (
        <ToastContext value={show}>
            {children}
            {toast && <Toast key={toast.turn} {...toast} onDone={hide} />}
        </ToastContext>
    );
}

function Toast({ message, tone = 'success', icon = SIGNS[tone] ?? 'information', action, onDone }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { slide } = useEntrance(-size.button);
    const stay = action || tone !== 'success' ? READ_MS : GLANCE_MS;
    useAnnouncement(message);

    useEffect(() => {
        const timer = setTimeout(onDone, stay);
        return () => clearTimeout(timer);
    }, [onDone, stay]);

    function act() {
        onDone();
        action.onPress();
    }

    return (
        <Animated.View pointerEvents="box-none" style={[styles.frame, { top: top + space.xs }, slide]}>
            <View role="status" style={styles.toast}>
                <View style={styles.words}>
                    <IconDisc icon={icon} tone={tone} size={space.xxxl} solid />
                    <BayText variant="label" style={styles.message}>
                        {message}
                    </BayText>
                </View>
                {action && <ActionButton label={action.label} kind="quiet" compact onPress={act} />}
            </View>
        </Animated.View>
    );
}

// Taps pass through all but the action, so a toast never stands between a thumb and Back.
const useStyles = themed((colors) =>
    StyleSheet.create({
        frame: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center' },
        toast: {
            width: '100%',
            maxWidth: size.dialog,
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: radius.lg,
            backgroundColor: colors.raised,
            boxShadow: colors.lift,
            pointerEvents: 'box-none',
        },
        words: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            padding: space.md,
            pointerEvents: 'none',
        },
        message: { flex: 1, minWidth: 0 },
    }),
);
