import { businessEditSchema, notAnAddress, readAddressList } from '@tallybay/rules';
import { useState } from 'react';
import { useConfirm } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { editBusiness } from '../services/business.js';
import { breakable } from '../utils/people.js';
import { useAccountChange } from './useAccountChange.js';
import { useCarefulBack } from './useCarefulBack.js';
import { useSinglePress } from './useSinglePress.js';

/** The business's management e-mails, and the field that adds one or a pasted list. */
export function useManagementEmails() {
    const addresses = useShift().profile.business.managementEmails;
    const edit = useAccountChange(editBusiness);
    const confirm = useConfirm();
    const [typed, setTyped] = useState('');
    const [error, setError] = useState();
    useCarefulBack(Boolean(typed.trim()));

    const [add, isAdding] = useSinglePress(async () => {
        const { addresses: added, bad } = readAddressList(typed);
        if (bad.length) return setError(notAnAddress(bad[0]));
        if (!added.length) return setError('Enter an e-mail address');
        const list = businessEditSchema.safeParse({ managementEmails: [...addresses, ...added] });
        if (list.error) return setError(list.error.issues[0].message);
        await edit(list.data);
        return setTyped('');
    });

    return {
        addresses,
        typed,
        error,
        add,
        isAdding,

        type(text) {
            setTyped(text);
            setError(undefined);
        },

        async remove(address) {
            const agreed = await confirm({
                title: 'Remove this address?',
                message: `${breakable(address)} will no longer be filled in on reports.`,
                confirmLabel: 'Remove',
                icon: 'trash',
                danger: true,
            });
            if (agreed) await edit({ managementEmails: addresses.filter((other) => other !== address) });
        },
    };
}
