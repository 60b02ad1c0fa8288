import { zodResolver } from '@hookform/resolvers/zod';
import { extraLineFormSchema, lineFormSchema, lineFormValues } from '@tallybay/rules';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useBarcodeEntry } from '../../hooks/useBarcodeEntry.js';
import { useFailureWords } from '../../hooks/useFailureWords.js';
import { size, space } from '../../utils/tokens.js';
import { ActionButton, RoundButton } from '../buttons/index.js';
import { HandheldInput } from '../capture/index.js';
import { Notice } from '../common/index.js';
import { Sheet } from '../modals/index.js';
import { AmountFields } from './AmountFields.js';
import { BarcodeField } from './BarcodeField.js';
import { GuardedField } from './GuardedField.js';

const LETTERS_IN_A_FIELD = 36;

/**
 * A sheet that adds a line or corrects `line`; mount it only while it is open. `onSave(fields)` closes it
 * when it likes, and the message of its rejection is shown. With `onSaveAnother`, a second button saves
 * and clears the form. Children stand above the fields.
 */
export function LineFormSheet({
    line,
    submitLabel = 'Save',
    onSave,
    onSaveAnother,
    onDelete,
    onClose,
    children,
    ...sheetProps
}) {
    const explain = useFailureWords();
    const description = useRef(null);
    const quantity = useRef(null);
    const { control, handleSubmit, reset, setError, setValue, formState } = useForm({
        defaultValues: lineFormValues(line),
        resolver: zodResolver(line?.isExtra ? extraLineFormSchema : lineFormSchema),
    });
    const { isDirty, isSubmitting, errors } = formState;
    const takeBarcode = useBarcodeEntry(setValue, 'barcode');

    const submitTo = (keep) =>
        isSubmitting
            ? undefined
            : handleSubmit((fields) => keep(fields))().catch((error) =>
                  setError('root', { message: explain(error) }),
              );
    const save = () => submitTo(onSave);
    const saveAnother = () =>
        submitTo(async (fields) => {
            await onSaveAnother(fields);
            reset();
            description.current?.focus();
        });

    // The handheld's hidden field takes the focus, which among the fields would scroll the sheet to it.
    const footer = (
        <>
            <HandheldInput onScan={takeBarcode} />
            {errors.root && <Notice tone="danger" message={errors.root.message} />}
            <View style={styles.actions}>
                {onDelete && (
                    <RoundButton
                        icon="trash-outline"
                        label="Delete line"
                        kind="tinted"
                        tone="danger"
                        size={size.button}
                        onPress={onDelete}
                    />
                )}
                {onSaveAnother && (
                    <ActionButton
                        label="Add another"
                        kind="secondary"
                        onPress={saveAnother}
                        style={styles.wide}
                    />
                )}
                <ActionButton label={submitLabel} icon="checkmark" onPress={save} style={styles.wide} />
            </View>
        </>
    );

    return (
        <Sheet isDirty={isDirty} onClose={onClose} footer={footer} {...sheetProps}>
            {children}
            <GuardedField
                ref={description}
                control={control}
                name="description"
                label="Description"
                autoFocus={!line?.description}
                multiline={line?.description?.length > LETTERS_IN_A_FIELD}
                enterKeyHint="next"
                onSubmit={() => quantity.current?.focus()}
            />
            <AmountFields control={control} isExtra={line?.isExtra} quantityRef={quantity} onSubmit={save} />
            <GuardedField
                onSubmit={save}
                control={control}
                name="code"
                label="Code"
                placeholder="The supplier’s, if any"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <BarcodeField control={control} name="barcode" onScan={takeBarcode} onSubmit={save} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wide: { flex: 1, alignSelf: 'stretch' },
});
