import { readAddressList } from '@tallybay/rules';
import { useState } from 'react';
import { useShift } from '../contexts/ShiftContext.js';
import { useRecipients } from './useRecipients.js';
import { useStored } from './useStore.js';

/** Who a receipt's report is about to go to, and which address its supplier could keep. */
export function useReportDraft(receipt) {
    const { store, profile } = useShift();
    const { managementEmails } = profile.business;
    const supplier = useStored(({ catalogue }) => catalogue.supplier(receipt.supplierId));
    const recipients = useRecipients([supplier?.email, ...managementEmails].filter(Boolean));
    const [remembers, setRemembers] = useState(true);

    const isOurs = (address) =>
        managementEmails.includes(address) || profile.members.some(({ email }) => email === address);
    const outsider = [...recipients.addresses, ...readAddressList(recipients.typed).addresses].find(
        (address) => !isOurs(address),
    );
    const addressToKeep = supplier && !supplier.email ? outsider : undefined;

    return {
        recipients,
        supplier,
        addressToKeep,
        remembers,
        setRemembers,
        iconOf: (address) =>
            isOurs(address) ? 'briefcase' : address === supplier?.email ? 'storefront' : 'mail',

        /** Resolves to whether the report was queued. */
        async send() {
            const addresses = recipients.check();
            if (!addresses) return false;
            const supplierEmail = remembers ? addressToKeep : undefined;
            await store.sendReport(receipt.id, { recipients: addresses, supplierEmail });
            return true;
        },
    };
}
