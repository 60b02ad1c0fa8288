import { useController } from 'react-hook-form';
import { useScanGuard } from '../capture/index.js';
import { FormField } from '../inputs/index.js';

/** A `FormField` that hands a handheld's scan on to the nearest `HandheldInput` instead of keeping it. */
export function GuardedField({ control, name, onSubmit, ...fieldProps }) {
    const { field } = useController({ control, name });
    const guard = useScanGuard({ value: field.value, onChangeText: field.onChange, onSubmit });
    return <FormField control={control} name={name} submitBehavior="submit" {...guard} {...fieldProps} />;
}
