import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './Field.js';

/** A `Field` bound to `name` in a react-hook-form `control`, which gives its value and its error. */
export function FormField({ control, name, ref, onChangeText, onBlur, ...fieldProps }) {
    const { field, fieldState } = useController({ control, name });
    const input = useRef(null);
    // The form focuses the first wrong field, and the screen may move the focus too.
    useImperativeHandle(field.ref, () => input.current);
    useImperativeHandle(ref, () => input.current);

    return (
        <Field
            ref={input}
            value={String(field.value ?? '')}
            error={fieldState.error?.message}
            onChangeText={(text) => {
                field.onChange(text);
                onChangeText?.(text);
            }}
            onBlur={(event) => {
                field.onBlur();
                onBlur?.(event);
            }}
            {...fieldProps}
        />
    );
}
