import { useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE, signInCodeIn } from '@tallybay/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useToast } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { askForCode, redeemCode } from '../services/account.js';
import { useResumePoint } from './useResume.js';

const RESEND_AFTER_SECONDS = 30;

/** Reads the clock and does not count ticks, since timers stop while the user is in their mail app. */
function useSecondsSince(moment) {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return Math.max(0, Math.floor((now - moment) / 1000));
}

/** The entry of a mailed code, which is sent off by its last digit. */
export function useSignInCode({ email, sentAt }) {
    const { api, signIn } = useShift();
    const navigation = useNavigation();
    const toast = useToast();
    const [code, setCode] = useState('');
    const session = useRef(null);
    useResumePoint({ email, sentAt }, sentAt + SIGN_IN_CODE.minutes * 60_000);

    const { mutate, reset, error, isPending } = useMutation({
        async mutationFn(digits) {
            // The code works once, so its token is kept in case the network fails before the profile is here.
            session.current ??= await redeemCode(api, { email, code: digits });
            await signIn(session.current.token);
        },
        onError: (failure) => failure.isRefusal && setCode(''),
    });

    return {
        code,
        problem: error?.message,
        isChecking: isPending,
        isSpent: error?.code === 'code_expired' || error?.code === 'code_locked',
        resendIn: Math.max(0, RESEND_AFTER_SECONDS - useSecondsSince(sentAt)),
        retry: error && !error.isRefusal ? () => mutate(code) : null,

        type(text) {
            const digits = signInCodeIn(text);
            if (isPending || digits === code) return;
            setCode(digits);
            if (digits.length === SIGN_IN_CODE.digits) mutate(digits);
            else reset();
        },

        async resend() {
            await askForCode(api, email);
            navigation.setParams({ sentAt: Date.now() });
            setCode('');
            reset();
            toast('A new code is on its way');
        },
    };
}
