import { Notice } from '../common/index.js';

/** Says why the user is back at Sign-in. */
export function EndedNotice({ isErased, hasUnsent }) {
    if (isErased) {
        return (
            <Notice
                tone="success"
                title="Your data is deleted"
                message="Nothing of it is left on this phone."
            />
        );
    }
    const message = hasUnsent
        ? 'Your unsent work is kept on this phone. It goes out when you sign in again.'
        : 'Nothing is lost. Sign in again to carry on.';
    return <Notice tone="warning" title="You were signed out" message={message} />;
}
