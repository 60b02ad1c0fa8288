import { useMutation } from '@tanstack/react-query';
import { useShift } from '../contexts/ShiftContext.js';

/** Gives a function that calls `service(api, input)` and resolves once the profile shows the change. */
export function useAccountChange(service) {
    const { api, refreshProfile } = useShift();
    return useMutation({
        mutationFn: (input) => service(api, input).then(refreshProfile),
        // A conflict means that the screen is out of date, as after a reply that was lost.
        onError: ({ status }) => status === 409 && refreshProfile().catch(() => {}),
    }).mutateAsync;
}
