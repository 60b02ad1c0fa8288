import Ionicons from '@expo/vector-icons/Ionicons.js';
import { inkOf, useColors } from '../../utils/themed.js';
import { size as sizes } from '../../utils/tokens.js';

/** An Ionicons glyph. Screen readers skip it, so the words beside it must carry the meaning. */
export function Icon({ name, size = sizes.icon, tone = 'text', color, style }) {
    const colors = useColors();
    return (
        <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(colors, tone)} style={style} />
    );
}
