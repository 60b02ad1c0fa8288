import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useEntrance } from '../../hooks/useEntrance.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/ActionButton.js';
import { BayText } from '../common/BayText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Cover } from './Cover.js';

/** A yes-or-no dialog. */
export function QuestionCard({
    title,
    message,
    danger,
    tone = danger ? 'danger' : 'brand',
    icon = tone === 'brand' ? 'help' : 'warning',
    confirmLabel,
    cancelLabel = 'Cancel',
    onAnswer,
}) {
    const styles = useStyles();
    const { slide } = useEntrance(space.xxl);
    const { top, bottom } = useSafeAreaInsets();
    const isShort = useIsShortScreen();
    useAnnouncement(title);
    return (
        <Cover onDismiss={() => onAnswer(false)}>
            <View style={[styles.frame, { marginTop: top, marginBottom: bottom }]}>
                <Animated.View role="alertdialog" aria-modal aria-label={title} style={[styles.card, slide]}>
                    <ScrollView style={styles.body} contentContainerStyle={styles.words}>
                        {!isShort && (
                            <IconDisc icon={icon} tone={tone} size={size.button} style={styles.disc} />
                        )}
                        <BayText variant="heading" role="heading" aria-level={2} centred>
                            {title}
                        </BayText>
                        {Boolean(message) && (
                            <BayText tone="muted" centred>
                                {message}
                            </BayText>
                        )}
                    </ScrollView>
                    <View style={styles.answers}>
                        <ActionButton
                            label={confirmLabel}
                            kind={danger ? 'danger' : 'main'}
                            onPress={() => onAnswer(true)}
                        />
                        <ActionButton
                            label={cancelLabel}
                            kind="quiet"
                            tone="neutral"
                            onPress={() => onAnswer(false)}
                        />
                    </View>
                </Animated.View>
            </View>
        </Cover>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        frame: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: space.xl,
            pointerEvents: 'box-none',
        },
        card: {
            width: '100%',
            maxWidth: size.dialog,
            flexShrink: 1,
            borderRadius: radius.sheet,
            backgroundColor: colors.card,
            boxShadow: colors.lift,
        },
        body: { flexGrow: 0 },
        words: { gap: space.sm, padding: space.xl, paddingTop: space.xxl },
        disc: { alignSelf: 'center', marginBottom: space.xs },
        answers: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.md },
    }),
);
