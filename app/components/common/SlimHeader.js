import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/RoundButton.js';
import { BayText } from './BayText.js';
import { BrandWash } from './BrandWash.js';
import { pageColumn } from './Page.js';

/**
 * The one-row header of a working screen, with Back and a slot on the `right`.
 * `square` suits a camera right below.
 */
export function SlimHeader({ title, subtitle, right, square }) {
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    return (
        <BrandWash style={[!square && styles.rounded, { paddingTop: top }]}>
            <View style={styles.row}>
                <RoundButton icon="chevron-back" label="Back" kind="glass" onPress={navigation.goBack} />
                <View style={styles.words}>
                    <BayText
                        variant="subheading"
                        tone="onBrand"
                        role="heading"
                        numberOfLines={subtitle ? 1 : 2}
                        maxFontSizeMultiplier={growth.bar}
                    >
                        {title}
                    </BayText>
                    {Boolean(subtitle) && (
                        <BayText
                            variant="caption"
                            tone="onBrandMuted"
                            numberOfLines={1}
                            ellipsizeMode="middle"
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

const styles = StyleSheet.create({
    rounded: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
    row: {
        ...pageColumn,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    words: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingLeft: space.xs },
});
