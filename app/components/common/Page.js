import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../utils/themed.js';
import { size, space } from '../../utils/tokens.js';
import { AboveKeyboard } from './AboveKeyboard.js';

/** Centres a view and stops it growing past a readable width on a tablet. */
export const pageColumn = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

/** A page's padding and spacing, for the `contentContainerStyle` of a list that scrolls by itself. */
export const pageContent = {
    ...pageColumn,
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xxxl,
};

/**
 * The frame of every screen: a `header`, scrolling content, and a `footer` that holds the main
 * action above the home bar and the keyboard. Pass `scroll={false}` when the child is a list.
 */
export function Page({ header, footer, scroll = true, scrollRef, refreshControl, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const homeBar = aboveTabs ? 0 : insets.bottom;

    return (
        <AboveKeyboard homeBar={homeBar} style={styles.page}>
            {header}
            {scroll ? (
                <ScrollView
                    ref={scrollRef}
                    style={styles.body}
                    contentContainerStyle={styles.content}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refreshControl}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.body}>{children}</View>
            )}
            <View style={[footer && styles.footer, { paddingBottom: homeBar }]}>
                {footer && (
                    <View style={[styles.actions, aboveTabs && styles.clearOfTabButton]}>{footer}</View>
                )}
            </View>
        </AboveKeyboard>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        page: { flex: 1, backgroundColor: colors.page },
        body: { flex: 1 },
        content: { ...pageContent, gap: space.lg },
        footer: {
            backgroundColor: colors.card,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.line,
        },
        actions: { ...pageColumn, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
        clearOfTabButton: { paddingBottom: space.xxxl },
    }),
);
