import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { ActionButton } from '../buttons/ActionButton.js';
import { Sheet } from './Sheet.js';

/**
 * A short form in a sheet, which closes once `onSave(values)` has succeeded. `action` holds the button's props,
 * and the child is a function of `{ control, setFocus, submit }`.
 */
export function FormSheet({ schema, values, action, onSave, onClose, children, ...sheetProps }) {
    const { control, setFocus, handleSubmit, formState } = useForm({
        defaultValues: values,
        resolver: zodResolver(schema),
    });
    const [submit, isSaving] = useSinglePress(
        handleSubmit((checked) => onSave(checked).then(() => onClose())),
    );

    return (
        <Sheet
            isDirty={formState.isDirty}
            onClose={onClose}
            footer={<ActionButton {...action} busy={isSaving} onPress={submit} />}
            {...sheetProps}
        >
            {children({ control, setFocus, submit })}
        </Sheet>
    );
}
