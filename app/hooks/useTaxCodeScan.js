import { readTaxCode } from '@tallybay/rules';
import { useRef, useState } from 'react';
import { useShift } from '../contexts/ShiftContext.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useFailureWords } from './useFailureWords.js';
import { useFeedback } from './useFeedback.js';
import { useIntake } from './useIntake.js';

const NOT_AN_INVOICE = {
    title: 'Not an invoice QR',
    message: 'That may be a payment code or a shop’s link. Look for another code on the invoice.',
};

/** `take(text)` starts a draft from the first tax code that it is given; `refusal` says why the last did not. */
export function useTaxCodeScan() {
    const { profile } = useShift();
    const signal = useFeedback();
    const explain = useFailureWords();
    const { startFromTaxCode } = useIntake();
    const [refusal, setRefusal] = useState(null);
    // The camera and a handheld may both see the code, and it must make only one draft.
    const isTaken = useRef(false);
    useAnnouncement(refusal?.title);

    function refuse(why) {
        isTaken.current = false;
        signal('error');
        setRefusal(why);
        return false;
    }

    async function take(text, { isKeyed } = {}) {
        if (isTaken.current) return false;
        const code = readTaxCode(text, { isKeyed, extraHosts: profile.invoiceQrHosts });
        if (!code) return refuse(NOT_AN_INVOICE);
        isTaken.current = true;
        try {
            await startFromTaxCode(code);
        } catch (error) {
            return refuse({ title: 'Could not start the receipt', message: explain(error) });
        }
        signal('counted');
        return true;
    }

    return { take, refusal };
}
