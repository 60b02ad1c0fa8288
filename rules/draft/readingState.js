const LOOKUPS_WORTH_RETRYING = ['slow', 'unavailable', 'not-found'];
// A file is refused for what it is, unless the server broke down while it looked.
const REFUSALS_WORTH_RETRYING = ['timed-out', 'out-of-memory', 'crashed'];

function waitingStep({ id, isUnsent, progress }, isOnline) {
    if (!isOnline) return 'offline';
    if (isUnsent) return 'sending';
    if (!id) return 'elsewhere';
    return progress ? 'reading' : 'queued';
}

/**
 * Where a draft's reading stands. Its `stage` is 'waiting' (with a `step`), 'failed', 'header-only' (a tax
 * code gave no lines) or 'settled'. `retry` names what trying again takes: 'lookup', 'upload' or 'reading'.
 */
export function readingState({ extractionStatus, reading }, isOnline) {
    const { failure, isLookup, isRefused } = reading;
    if (extractionStatus === 'pending') return { stage: 'waiting', step: waitingStep(reading, isOnline) };
    if (extractionStatus !== 'failed') {
        return { stage: 'settled', failure, retry: Boolean(failure) && !isRefused && !isLookup && 'reading' };
    }
    if (isRefused) {
        return {
            stage: 'failed',
            failure,
            retry: REFUSALS_WORTH_RETRYING.includes(failure.code) && 'upload',
        };
    }
    if (isLookup) {
        return {
            stage: 'header-only',
            failure,
            retry: LOOKUPS_WORTH_RETRYING.includes(failure?.code) && 'lookup',
        };
    }
    return { stage: 'failed', failure, retry: 'reading' };
}
