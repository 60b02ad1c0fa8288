import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance.js';
import { usePullDown } from '../../hooks/usePullDown.js';
import { themed } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/RoundButton.js';
import { AboveKeyboard } from '../common/AboveKeyboard.js';
import { BayText } from '../common/BayText.js';
import { pageColumn } from '../common/Page.js';
import { Cover } from './Cover.js';
import { Layer } from './Layers.js';
import { useCarefulClose } from './useCarefulClose.js';

const RISE = 320;
// A title longer than this holds a name, which is set smaller so that it shows whole.
const LONG_TITLE = 32;

const NoteTypingContext = createContext(null);

/**
 * A sheet from the bottom, shown while `visible` and its screen is in front. Its content scrolls
 * and its `footer` stays above the keyboard. Pass `scroll={false}` when the child is a list.
 * While its form `isDirty`, it asks before it closes.
 */
export function Sheet({ visible = true, ...panelProps }) {
    const inFront = useIsFocused();
    if (!visible || !inFront) return null;
    return (
        <Layer>
            <CarefulPanel {...panelProps} />
        </Layer>
    );
}

/** For a form inside a sheet that keeps its own state: makes the sheet ask before typed text is lost. */
export function useSheetTyping(isDirty) {
    const noteTyping = useContext(NoteTypingContext);
    useEffect(() => {
        noteTyping(isDirty);
        return () => noteTyping(false);
    }, [noteTyping, isDirty]);
}

function CarefulPanel({ isDirty, onClose, ...panelProps }) {
    const [holdsTyping, setHoldsTyping] = useState(false);
    const close = useCarefulClose(isDirty || holdsTyping, onClose);

    return (
        <NoteTypingContext value={setHoldsTyping}>
            <SheetPanel onClose={close} {...panelProps} />
        </NoteTypingContext>
    );
}

function SheetPanel({ title, subtitle, onClose, footer, scroll = true, children }) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { slide } = useEntrance(RISE);
    const pull = usePullDown(onClose);
    const placing = { paddingBottom: bottom, transform: [...slide.transform, { translateY: pull.distance }] };

    return (
        <Cover onDismiss={onClose}>
            <AboveKeyboard homeBar={bottom} style={[styles.frame, { paddingTop: top + space.xxl }]}>
                <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.panel, placing]}>
                    <View {...pull.handlers}>
                        <View style={styles.handle} />
                        <View style={styles.titleRow}>
                            <View style={styles.words}>
                                <BayText
                                    variant={title.length > LONG_TITLE ? 'subheading' : 'heading'}
                                    role="heading"
                                    aria-level={2}
                                    numberOfLines={3}
                                    maxFontSizeMultiplier={growth.bar}
                                >
                                    {title}
                                </BayText>
                                {Boolean(subtitle) && (
                                    <BayText
                                        variant="caption"
                                        tone="muted"
                                        numberOfLines={3}
                                        maxFontSizeMultiplier={growth.control}
                                    >
                                        {subtitle}
                                    </BayText>
                                )}
                            </View>
                            <RoundButton icon="close" label="Close" onPress={onClose} />
                        </View>
                    </View>
                    {scroll ? (
                        <ScrollView
                            style={styles.body}
                            contentContainerStyle={styles.content}
                            keyboardShouldPersistTaps="handled"
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        <View style={[styles.body, styles.content]}>{children}</View>
                    )}
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Animated.View>
            </AboveKeyboard>
        </Cover>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
        panel: {
            ...pageColumn,
            flexShrink: 1,
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.page,
            boxShadow: colors.shadow,
        },
        handle: {
            alignSelf: 'center',
            width: size.discSmall,
            height: space.xs,
            marginTop: space.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.outline,
        },
        titleRow: { flexDirection: 'row', gap: space.sm, padding: space.xs, paddingLeft: space.lg },
        words: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
        body: { flexGrow: 0, flexShrink: 1 },
        content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
        footer: {
            gap: space.sm,
            paddingHorizontal: space.lg,
            paddingVertical: space.md,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.line,
        },
    }),
);
