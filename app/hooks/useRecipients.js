import { notAnAddress, readAddressList, reportFieldsSchema } from '@tallybay/rules';
import { useState } from 'react';
import { listOf } from '../utils/wording.js';

const describeBad = (bad) =>
    bad.length > 1
        ? `${listOf(bad.map((text) => `“${text}”`))} are not e-mail addresses`
        : notAnAddress(bad[0]);

/** A list of addresses and the text that is being typed to add to it. */
export function useRecipients(prefilled) {
    const [list, setList] = useState({ addresses: [...new Set(prefilled)], typed: '', error: null });

    /** Good addresses join the list; bad ones stay in the field to be put right. */
    function withText(text) {
        const { addresses, bad } = readAddressList(text);
        return {
            addresses: [...new Set([...list.addresses, ...addresses])],
            typed: bad.join(', '),
            error: bad.length ? describeBad(bad) : null,
        };
    }

    return {
        ...list,
        hasAdditions: Boolean(list.typed) || list.addresses.some((address) => !prefilled.includes(address)),

        type(text) {
            const grewBy = text.length - list.typed.length;
            const isFinished =
                grewBy > 1 ? /[,;>\n]/.test(text) : grewBy === 1 && /@.*[,;>]$|@\S+\.\S+ $/.test(text);
            setList(isFinished ? withText(text) : { ...list, typed: text, error: null });
        },

        add: () => setList(withText(list.typed)),

        remove: (address) =>
            setList({ ...list, addresses: list.addresses.filter((kept) => kept !== address), error: null }),

        /** All the recipients, what is still in the field included, or null once the fault is shown. */
        check() {
            const whole = withText(list.typed);
            const error =
                whole.error ??
                reportFieldsSchema.safeParse({ recipients: whole.addresses }).error?.issues[0].message;
            setList({ ...whole, error });
            return error ? null : whole.addresses;
        },
    };
}
