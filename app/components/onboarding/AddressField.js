import { FormField } from '../inputs/index.js';

/** A `FormField` with the keyboard for an e-mail address. */
export function AddressField(fieldProps) {
    return (
        <FormField
            name="email"
            label="E-mail address"
            icon="mail-outline"
            placeholder="name@shop.com"
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            {...fieldProps}
        />
    );
}
