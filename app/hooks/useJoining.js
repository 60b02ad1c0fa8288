import { INVITE_CODE, inviteCodeIn } from '@tallybay/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useToast } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { joinBusiness, previewInvite } from '../services/business.js';
import { putKeyboardAway } from '../utils/keyboard.js';
import { useAccountChange } from './useAccountChange.js';
import { useResumePoint } from './useResume.js';

/** An invite code as it is entered, and the business that it opens. */
export function useJoining(givenCode = '') {
    const { api } = useShift();
    const toast = useToast();
    const join = useAccountChange(joinBusiness);
    const [code, setCode] = useState(givenCode);
    useResumePoint({ code });
    // An invitation can be opened with the phone's own camera while this screen shows.
    useEffect(() => setCode(givenCode), [givenCode]);

    const { data, error, isFetching, refetch } = useQuery({
        queryKey: ['invite', code],
        async queryFn() {
            const business = await previewInvite(api, code);
            putKeyboardAway();
            return business;
        },
        enabled: code.length === INVITE_CODE.length,
        gcTime: 0,
        // Each wrong code counts as a guess, so none is sent again unasked.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
    });

    return {
        code,
        business: data,
        problem: error?.message,
        isLooking: isFetching,
        retry: error && !error.isRefusal ? refetch : null,
        type: (text) => setCode(inviteCodeIn(text)),
        async join() {
            await join(code);
            toast(`Welcome to ${data.name}`);
        },
    };
}
