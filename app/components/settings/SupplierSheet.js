import { supplierSchema } from '@tallybay/rules';
import { useStore } from '../../hooks/useStore.js';
import { differingFields } from '../../store/actions/lines.js';
import { ActionButton } from '../buttons/index.js';
import { AddressField, FormField } from '../inputs/index.js';
import { FormSheet, useConfirm, useToast } from '../modals/index.js';

/** Edits or removes a `supplier`, or adds it if it has no id. */
export function SupplierSheet({ supplier, onClose }) {
    const { id, name, vatNumber, email } = supplier;
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();

    async function save(fields) {
        // Another phone may have changed or removed the supplier while this form was open.
        if (store.catalogue.supplier(id)) await store.editSupplier(id, differingFields(supplier, fields));
        else await store.addSupplier(fields);
        toast(`${fields.name} saved`);
    }

    async function remove() {
        const agreed = await confirm({
            title: `Remove ${name}?`,
            message: 'Its receipts stay as they are.',
            confirmLabel: 'Remove',
            icon: 'trash',
            danger: true,
        });
        if (!agreed) return;
        await store.removeSupplier(id);
        toast(`${name} removed`);
        onClose();
    }

    return (
        <FormSheet
            title={id ? 'Edit supplier' : 'New supplier'}
            schema={supplierSchema}
            values={{ name, vatNumber: vatNumber ?? '', email: email ?? '' }}
            action={{ label: 'Save', icon: 'checkmark' }}
            onSave={save}
            onClose={onClose}
        >
            {({ control, setFocus, submit }) => (
                <>
                    <FormField
                        control={control}
                        name="name"
                        label="Name"
                        icon="business-outline"
                        autoFocus={!id}
                        autoCapitalize="words"
                        autoCorrect={false}
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => setFocus('vatNumber')}
                    />
                    <FormField
                        control={control}
                        name="vatNumber"
                        label="VAT number"
                        icon="document-text-outline"
                        hint="Optional. Its invoices are recognised by it."
                        autoCapitalize="characters"
                        autoCorrect={false}
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => setFocus('email')}
                    />
                    <AddressField
                        control={control}
                        hint="Optional. Reports are addressed to it."
                        enterKeyHint="done"
                        onSubmitEditing={submit}
                    />
                    {id && (
                        <ActionButton
                            label="Remove supplier"
                            icon="trash"
                            kind="quiet"
                            tone="danger"
                            onPress={remove}
                        />
                    )}
                </>
            )}
        </FormSheet>
    );
}
