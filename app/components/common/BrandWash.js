import { LinearGradient } from 'expo-linear-gradient';
import { useColors } from '../../utils/themed.js';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** A view filled with the indigo-to-purple gradient. */
export function BrandWash({ style, ...viewProps }) {
    const { gradient } = useColors();
    return (
        <LinearGradient
            colors={gradient}
            start={LEFT}
            end={RIGHT}
            style={[{ backgroundColor: gradient[0] }, style]}
            {...viewProps}
        />
    );
}
