import { useCallback } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';
import { ShownError } from '../utils/ShownError.js';

/** Gives a function from an error to what the user is told. One that was not expected is also reported. */
export function useFailureWords() {
    const device = useDevice();

    return useCallback(
        (error) => {
            if (error instanceof ShownError) return error.message;
            device.crashReporter.report(error);
            return 'That did not work. Please try again.';
        },
        [device],
    );
}
