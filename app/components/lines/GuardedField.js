import { useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useScanGuard } from '../capture/index.js';
import { FormField } from '../inputs/index.js';

/** A `FormField` that hands a handheld's scan on to the nearest `HandheldInput` instead of keeping it. */
export function GuardedField({ control, name, ref, autoFocus, onSubmit, ...fieldProps }) {
    const { field } = useController({ control, name });
    const guard = useScanGuard({ value: field.value, onChangeText: field.onChange, onSubmit });
    const input = useRef(null);
    useImperativeHandle(ref, () => input.current);

    // A phone's own autoFocus comes late, by which time the handheld's field has asked for the focus.
    useEffect(() => {
        if (autoFocus) input.current.focus();
    }, [autoFocus]);

    return (
        <FormField
            ref={input}
            control={control}
            name={name}
            submitBehavior="submit"
            {...guard}
            {...fieldProps}
        />
    );
}
