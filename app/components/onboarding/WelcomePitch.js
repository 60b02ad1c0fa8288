import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { BayText, Icon, Logo, pageColumn } from '../common/index.js';
import { CheckedInvoice } from './CheckedInvoice.js';

const STEPS = [
    { icon: 'document-text', words: 'Photograph\nthe invoice' },
    { icon: 'barcode', words: 'Scan\nthe goods' },
    { icon: 'paper-plane', words: 'Report\nwhat is short' },
];

// The heights at which each part fits, so a small phone or an open keyboard shows less and cuts nothing.
const ROOM_FOR = { headline: 170, steps: 280, picture: 445, largeType: 530 };

/** Says what the app does, in as much room as the form leaves. */
export function WelcomePitch() {
    const styles = useStyles();
    const [height, setHeight] = useState(0);
    const room = height / Math.min(useWindowDimensions().fontScale, growth.bar);
    return (
        <ScrollView
            style={styles.fill}
            contentContainerStyle={styles.pitch}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            <View style={styles.brand}>
                <Logo size={size.discSmall} />
                <BayText variant="heading" tone="onBrand" aria-hidden>
                    Tallybay
                </BayText>
            </View>
            {room >= ROOM_FOR.headline && (
                <BayText
                    variant={room >= ROOM_FOR.largeType ? 'display' : 'title'}
                    tone="onBrand"
                    role="heading"
                >
                    Check every delivery against its invoice
                </BayText>
            )}
            {room >= ROOM_FOR.picture && <CheckedInvoice />}
            {room >= ROOM_FOR.steps && (
                <View style={styles.steps}>
                    {STEPS.map(({ icon, words }) => (
                        <View key={icon} style={styles.step}>
                            <View style={styles.disc}>
                                <Icon name={icon} tone="onBrand" />
                            </View>
                            <BayText
                                variant="caption"
                                tone="onBrand"
                                centred
                                maxFontSizeMultiplier={growth.tight}
                            >
                                {words}
                            </BayText>
                        </View>
                    ))}
                </View>
            )}
        </ScrollView>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        fill: { flex: 1 },
        pitch: {
            ...pageColumn,
            flexGrow: 1,
            justifyContent: 'space-between',
            gap: space.md,
            padding: space.xl,
        },
        brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
        steps: { flexDirection: 'row' },
        step: { flex: 1, alignItems: 'center', gap: space.xs },
        disc: { padding: space.sm + space.hair, borderRadius: radius.pill, backgroundColor: colors.glass },
    }),
);
