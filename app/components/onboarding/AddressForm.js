import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema } from '@tallybay/rules';
import { useForm } from 'react-hook-form';
import { useShift } from '../../contexts/ShiftContext.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { askForCode } from '../../services/account.js';
import { ActionButton } from '../buttons/index.js';
import { AddressField } from '../inputs/index.js';

/** Asks for an address, has a code mailed to it and calls `onSent(email)`. */
export function AddressForm({ email = '', onSent }) {
    const { api } = useShift();
    const { control, handleSubmit, setError, formState } = useForm({
        defaultValues: { email },
        resolver: zodResolver(addressSchema),
    });
    const goOn = (values) => onSent(values.email);
    const [send, isSending] = useSinglePress(
        handleSubmit((values) =>
            askForCode(api, values.email).then(
                () => goOn(values),
                ({ code, message }) => setError('email', { type: code, message }),
            ),
        ),
    );

    return (
        <>
            <AddressField
                control={control}
                hint="No password. We mail you a code."
                autoComplete="email"
                enterKeyHint="send"
                onSubmitEditing={send}
            />
            <ActionButton label="Send code" icon="arrow-forward" busy={isSending} onPress={send} />
            {formState.errors.email?.type === 'too_many_requests' && (
                <ActionButton label="I already have a code" kind="secondary" onPress={handleSubmit(goOn)} />
            )}
        </>
    );
}
