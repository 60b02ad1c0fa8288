import { allowsDecimals, formatAmount } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { font, growth, radius, space, typeScale } from '../../utils/tokens.js';
import { ActionButton, RoundButton } from '../buttons/index.js';
import { Notice } from '../common/index.js';
import { Field } from '../inputs/index.js';

const STEP_SIZE = 64;
const ROOM_FOR_DIGITS = 4;

/** Minus, the typed quantity and plus, then "All arrived" and undo. */
export function CountControls({ line, counting }) {
    const { error, ...field } = counting.quantity.field;
    const step = { kind: 'tinted', size: STEP_SIZE, repeats: true };
    return (
        <View style={styles.controls}>
            {line.needsRecount && (
                <Notice
                    tone="warning"
                    title="Count this line again"
                    message="Two people typed a quantity without seeing each other’s."
                    action={{
                        label: `${formatAmount(line.receivedQty, line.unit)} is right`,
                        onPress: () => counting.setCount(line.receivedQty),
                    }}
                />
            )}
            <View style={styles.stepper}>
                <RoundButton
                    icon="remove"
                    label="One fewer"
                    disabled={line.receivedQty === 0}
                    onPress={() => counting.step(-Math.min(1, line.receivedQty))}
                    {...step}
                />
                <Field
                    hideLabel
                    label="Received quantity"
                    inputMode={allowsDecimals(line.unit) ? 'decimal' : 'numeric'}
                    enterKeyHint="done"
                    selectTextOnFocus
                    maxFontSizeMultiplier={growth.tight}
                    aria-invalid={Boolean(error)}
                    style={styles.field}
                    boxStyle={styles.box}
                    inputStyle={[styles.digits, field.value.length > ROOM_FOR_DIGITS && styles.manyDigits]}
                    {...field}
                />
                <RoundButton icon="add" label="One more" onPress={() => counting.step(1)} {...step} />
            </View>
            {Boolean(error) && <Notice tone="danger" message={error} />}
            <View style={styles.buttons}>
                {!line.isExtra && (
                    <ActionButton
                        label="All arrived"
                        icon="checkmark-done"
                        kind="secondary"
                        tone="success"
                        compact
                        disabled={line.receivedQty === line.expectedQty}
                        onPress={() => counting.setCount(line.expectedQty)}
                        style={styles.button}
                    />
                )}
                <ActionButton
                    label="Undo last scan"
                    icon="arrow-undo"
                    kind="secondary"
                    tone="neutral"
                    compact
                    disabled={!counting.canUndo}
                    onPress={counting.undo}
                    style={styles.button}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: space.md },
    stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    field: { flex: 1 },
    box: { borderRadius: radius.lg },
    digits: {
        minHeight: STEP_SIZE,
        padding: 0,
        textAlign: 'center',
        fontFamily: font.bold,
        fontSize: typeScale.display.fontSize,
    },
    manyDigits: { fontSize: typeScale.title.fontSize },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1 },
});
