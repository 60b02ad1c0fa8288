import { zodResolver } from '@hookform/resolvers/zod';
import { invoiceFormSchema, matchSupplier, parseTypedDay, suggestSuppliers } from '@tallybay/rules';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShift } from '../../contexts/ShiftContext.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { useCatalogue } from '../../hooks/useStore.js';
import { formatDay } from '../../utils/dates.js';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { Chip, FormField } from '../inputs/index.js';
import { Sheet } from '../modals/index.js';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };
const CODE_KEYS = { autoCapitalize: 'characters', autoCorrect: false };

/** The form for an invoice's supplier, number and date. Mount it only while it is open. */
export function InvoiceDetailsSheet({ details, onSave, onClose }) {
    const { profile } = useShift();
    const suppliers = useCatalogue('suppliers') ?? [];
    const number = useRef(null);
    const date = useRef(null);
    const { control, handleSubmit, getValues, setValue, formState } = useForm({
        resolver: zodResolver(invoiceFormSchema(profile.business)),
        defaultValues: {
            supplierName: details.supplierName,
            supplierVat: details.supplierVat ?? '',
            invoiceNumber: details.invoiceNumber,
            invoiceDate: details.invoiceDate ? formatDay(details.invoiceDate) : '',
        },
    });
    const [name, typedDate] = useWatch({ control, name: ['supplierName', 'invoiceDate'] });
    const [save, isSaving] = useSinglePress(handleSubmit((fields) => onSave(fields)));
    const day = parseTypedDay(typedDate);

    function choose(supplier) {
        setValue('supplierName', supplier.name, AS_TYPED);
        if (supplier.vatNumber) setValue('supplierVat', supplier.vatNumber, AS_TYPED);
    }

    // A known supplier's VAT number would tie the invoice to them under any name.
    function dropKnownVat() {
        if (matchSupplier(suppliers, { supplierVat: getValues('supplierVat') })) {
            setValue('supplierVat', '', AS_TYPED);
        }
    }

    return (
        <Sheet
            title="Invoice details"
            isDirty={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton label="Save" icon="checkmark" busy={isSaving} onPress={save} />}
        >
            <View>
                <FormField
                    control={control}
                    name="supplierName"
                    label="Supplier"
                    icon="business-outline"
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="next"
                    onChangeText={dropKnownVat}
                    onSubmitEditing={() => number.current.focus()}
                />
                <View style={styles.suggestions}>
                    {suggestSuppliers(suppliers, name).map((supplier) => (
                        <Chip key={supplier.id} label={supplier.name} onPress={() => choose(supplier)} />
                    ))}
                </View>
            </View>
            <FormField
                ref={number}
                control={control}
                name="invoiceNumber"
                label="Invoice number"
                icon="document-text-outline"
                enterKeyHint="next"
                onSubmitEditing={() => date.current.focus()}
                {...CODE_KEYS}
            />
            <FormField
                ref={date}
                control={control}
                name="invoiceDate"
                label="Invoice date"
                icon="calendar-outline"
                placeholder="Day, month, year"
                keyboardType="numbers-and-punctuation"
                hint={day && formatDay(day) !== typedDate && formatDay(day)}
                right={
                    <ActionButton
                        label="Today"
                        kind="quiet"
                        compact
                        onPress={() => setValue('invoiceDate', formatDay(new Date()), AS_TYPED)}
                    />
                }
                onSubmitEditing={save}
            />
            <FormField
                control={control}
                name="supplierVat"
                label="VAT number"
                icon="finger-print"
                placeholder="The supplier’s, if known"
                onSubmitEditing={save}
                {...CODE_KEYS}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
