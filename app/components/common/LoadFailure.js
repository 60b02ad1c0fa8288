import { EmptyBay } from './EmptyBay.js';

/** Stands in for what could not be fetched, with the reason in `error` and a way to try again. */
export function LoadFailure({ title, error, message = error.message, onRetry }) {
    return (
        <EmptyBay
            picture={error.isOffline ? 'offline' : 'trouble'}
            title={title}
            message={message}
            action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
    );
}
