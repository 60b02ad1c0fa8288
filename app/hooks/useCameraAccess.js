import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useAppActive } from './useAppActive.js';

/** The camera permission: a `status` of `checking`, `undetermined`, `granted` or `denied`, `canAsk` and `ask()`. */
export function useCameraAccess() {
    const [permission, ask, check] = useCameraPermissions({ get: false });
    const active = useAppActive();

    // The user may come back from the phone's settings with another answer.
    useEffect(() => {
        if (active) check();
    }, [active, check]);

    return { status: permission?.status ?? 'checking', canAsk: permission?.canAskAgain, ask };
}
