import { FormField } from './FormField.js';

/** The look and keyboard of a field for an e-mail address. */
export const ADDRESS_INPUT = {
    label: 'E-mail address',
    icon: 'mail-outline',
    placeholder: 'name@shop.com',
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
};

/** The `email` field of a form. */
export function AddressField(fieldProps) {
    return <FormField name="email" {...ADDRESS_INPUT} {...fieldProps} />;
}
