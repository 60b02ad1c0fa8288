import { zodResolver } from '@hookform/resolvers/zod';
import { boxLinkFormSchema } from '@tallybay/rules';
import { useForm } from 'react-hook-form';
import { useBarcodeEntry } from '../../hooks/useBarcodeEntry.js';
import { useLinkChanges } from '../../hooks/useLinkChanges.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { ActionButton } from '../buttons/index.js';
import { HandheldInput } from '../capture/index.js';
import { BarcodeField, GuardedField } from '../lines/index.js';
import { Sheet } from '../modals/index.js';
import { ProductChoice } from './ProductChoice.js';

/** Edits a `link`, or makes one from whichever of its fields are known if it has no id. */
export function BoxLinkSheet({ link, onClose }) {
    const { boxBarcode = '', productId = '', piecesPerBox = '' } = link;
    const { control, handleSubmit, setError, setValue, formState } = useForm({
        defaultValues: { boxBarcode, productId, piecesPerBox: String(piecesPerBox) },
        resolver: zodResolver(boxLinkFormSchema),
    });
    const takeBarcode = useBarcodeEntry(setValue, 'boxBarcode');
    const changes = useLinkChanges(link, setError);
    const closeIf = async (agreed) => (await agreed) && onClose();
    const [save, isSaving] = useSinglePress(handleSubmit((fields) => closeIf(changes.save(fields))));

    const footer = (
        <>
            {!boxBarcode && <HandheldInput onScan={takeBarcode} />}
            <ActionButton
                label={link.id ? 'Save' : 'Link this box'}
                icon="checkmark"
                busy={isSaving}
                onPress={save}
            />
        </>
    );
    return (
        <Sheet
            title={link.id ? 'Box link' : 'New box link'}
            subtitle={link.id && boxBarcode}
            footer={footer}
            isDirty={formState.isDirty}
            onClose={onClose}
        >
            {!link.id && (
                <BarcodeField control={control} name="boxBarcode" label="Box barcode" onScan={takeBarcode} />
            )}
            <ProductChoice control={control} name="productId" />
            <GuardedField
                control={control}
                name="piecesPerBox"
                label="Pieces per box"
                hint={
                    link.id
                        ? 'A change counts from the next scan. Past counts stay as they are.'
                        : 'One scan of the box counts this many.'
                }
                inputMode="numeric"
                selectTextOnFocus
                onSubmit={save}
            />
            {link.id && (
                <ActionButton
                    label="Delete link"
                    icon="trash"
                    kind="quiet"
                    tone="danger"
                    onPress={() => closeIf(changes.remove())}
                />
            )}
        </Sheet>
    );
}
