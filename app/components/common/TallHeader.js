import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { themed } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { BayText } from './BayText.js';
import { BrandWash } from './BrandWash.js';
import { Icon } from './Icon.js';
import { pageColumn } from './Page.js';

const WATERMARK_BARS = [4, 14, 4, 8, 22, 4, 12, 6];

/**
 * The gradient header of a tab. The circle holds an `icon`, or an `emblem` such as the logo.
 * `right` is a slot for a control.
 */
export function TallHeader({ title, subtitle, icon, emblem, right }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const paddingBottom = useIsShortScreen() ? space.md : space.xxl;
    const mark = emblem ?? (icon && <Icon name={icon} size={size.iconLarge} tone="onBrand" />);
    return (
        <BrandWash
            style={[styles.header, { paddingTop: Math.max(top + space.md, paddingBottom), paddingBottom }]}
        >
            <View style={styles.watermark}>
                {WATERMARK_BARS.map((width, place) => (
                    <View key={place} style={[styles.bar, { width }]} />
                ))}
            </View>
            <View style={styles.row}>
                {mark && <View style={styles.circle}>{mark}</View>}
                <View style={styles.words}>
                    <BayText
                        variant="title"
                        tone="onBrand"
                        role="heading"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {title}
                    </BayText>
                    {Boolean(subtitle) && (
                        <BayText
                            variant="caption"
                            tone="onBrandMuted"
                            numberOfLines={1}
                            maxFontSizeMultiplier={growth.bar}
                        >
                            {subtitle}
                        </BayText>
                    )}
                </View>
                {right}
            </View>
        </BrandWash>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        header: {
            borderBottomLeftRadius: radius.header,
            borderBottomRightRadius: radius.header,
            overflow: 'hidden',
        },
        watermark: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            right: -space.lg,
            flexDirection: 'row',
            gap: space.sm,
            transform: [{ rotate: '14deg' }, { scaleY: 2 }],
        },
        bar: { backgroundColor: colors.sheen },
        row: {
            ...pageColumn,
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            paddingHorizontal: space.lg,
        },
        circle: {
            width: size.button,
            height: size.button,
            borderRadius: radius.pill,
            backgroundColor: colors.glass,
            alignItems: 'center',
            justifyContent: 'center',
        },
        words: { flex: 1 },
    }),
);
