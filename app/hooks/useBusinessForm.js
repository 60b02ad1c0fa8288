import { zodResolver } from '@hookform/resolvers/zod';
import { businessSchema } from '@tallybay/rules';
import { useForm } from 'react-hook-form';
import { useSinglePress } from './useSinglePress.js';

/**
 * The form behind `BusinessFields`. The server checks the VAT number, because the rules of ninety countries
 * would weigh a megabyte in the app. A user who is sure of a refused number can keep it.
 */
export function useBusinessForm(defaultValues, save) {
    const form = useForm({ defaultValues, resolver: zodResolver(businessSchema) });

    const submitWith = (extra) =>
        form.handleSubmit((details) =>
            save({ ...details, ...extra }).catch((failure) => {
                if (failure.code !== 'vat_invalid') throw failure;
                form.setError(
                    'vatNumber',
                    { type: failure.code, message: failure.message },
                    { shouldFocus: true },
                );
            }),
        );
    const [submit, isSaving] = useSinglePress(submitWith());
    const isVatRefused = form.formState.errors.vatNumber?.type === 'vat_invalid';

    return {
        form,
        submit,
        isSaving,
        keepVatNumber: isVatRefused ? submitWith({ isVatConfirmed: true }) : null,
    };
}
