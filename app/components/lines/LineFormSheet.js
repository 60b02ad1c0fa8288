import { zodResolver } from '@hookform/resolvers/zod';
import { extraLineFormSchema, fieldInDoubt, lineFormSchema, lineFormValues } from '@tallybay/rules';
import { Fragment, useRef } from 'react';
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
import { DescriptionField } from './DescriptionField.js';
import { DoubtedField } from './DoubtedField.js';
import { GuardedField } from './GuardedField.js';

/**
 * A sheet that adds a line or corrects `line`; mount it only while it is open. `onSave(fields)` closes it
 * when it likes, and the message of its rejection is shown. With `onSaveAnother`, a second button saves
 * and clears the form. Children stand above the fields, of which those with `doubts` come first.
 */
export function LineFormSheet({
    line,
    doubts = [],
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

    const fields = {
        description: (
            <DescriptionField
                ref={description}
                control={control}
                autoFocus={!line?.description}
                length={line?.description?.length}
                onSubmit={() => quantity.current?.focus()}
            />
        ),
        quantity: (
            <AmountFields control={control} isExtra={line?.isExtra} quantityRef={quantity} onSubmit={save} />
        ),
        code: (
            <GuardedField
                onSubmit={save}
                control={control}
                name="code"
                label="Code"
                placeholder="The supplier’s, if any"
                autoCapitalize="characters"
                autoCorrect={false}
            />
        ),
        barcode: <BarcodeField control={control} name="barcode" onScan={takeBarcode} onSubmit={save} />,
    };
    const doubtsAbout = (name) => doubts.filter((doubt) => fieldInDoubt(doubt) === name);
    const doubted = Object.keys(fields).filter((name) => doubtsAbout(name).length);
    const trusted = Object.keys(fields).filter((name) => !doubted.includes(name));

    return (
        <Sheet isDirty={isDirty} onClose={onClose} footer={footer} {...sheetProps}>
            {children}
            {doubtsAbout(null).length > 0 && <Notice tone="warning" message={doubtsAbout(null).join('\n')} />}
            {doubted.map((name) => (
                <DoubtedField
                    key={name}
                    control={control}
                    name={name}
                    doubts={doubtsAbout(name)}
                    setValue={setValue}
                >
                    {fields[name]}
                </DoubtedField>
            ))}
            {trusted.map((name) => (
                <Fragment key={name}>{fields[name]}</Fragment>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wide: { flex: 1, alignSelf: 'stretch' },
});
