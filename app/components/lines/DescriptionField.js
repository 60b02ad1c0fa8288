import { useWindowDimensions } from 'react-native';
import { size, space, typeScale } from '../../utils/tokens.js';
import { GuardedField } from './GuardedField.js';

// Invoices are often printed in capitals, which are this wide.
const LETTER_WIDTH = 0.62 * typeScale.body.fontSize;

/** A line's description, tall enough to show `length` letters, since its end often holds the size. */
export function DescriptionField({ length = 0, ...fieldProps }) {
    const { width, fontScale } = useWindowDimensions();
    const room = Math.min(width, size.column) - 2 * (space.lg + space.md);
    const rows = Math.ceil((length * LETTER_WIDTH * fontScale) / room);
    const minHeight = rows * typeScale.body.lineHeight * fontScale + 2 * space.md;
    return (
        <GuardedField
            name="description"
            label="Description"
            enterKeyHint="next"
            multiline={rows > 1}
            inputStyle={rows > 1 && { minHeight }}
            {...fieldProps}
        />
    );
}
