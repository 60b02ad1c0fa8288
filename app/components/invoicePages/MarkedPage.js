import { Image, StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { space } from '../../utils/tokens.js';

/** A page at `size`, with a line's `region` marked as by a highlighter pen. */
export function MarkedPage({ uri, size, region, style }) {
    const styles = useStyles();
    const mark = region && {
        left: region.left * size.width - space.xs,
        right: (1 - region.right) * size.width - space.xs,
        top: region.top * size.height - 1,
        bottom: (1 - region.bottom) * size.height - 1,
    };
    // Left to itself, Android decodes a local file at the size of its view, which blurs when zoomed.
    return (
        <View style={[size, style]}>
            <Image source={{ uri }} resizeMethod="scale" fadeDuration={0} style={size} />
            {mark && <View style={[styles.mark, mark]} />}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        mark: { position: 'absolute', borderRadius: space.hair, backgroundColor: colors.highlighter },
    }),
);
