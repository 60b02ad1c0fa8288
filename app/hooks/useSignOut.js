import { useConfirm } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { unsentCount } from '../store/Shift.js';
import { countOf } from '../utils/wording.js';

/** Gives a function that asks first, with a warning if the server lacks some of this phone's work. */
export function useSignOut() {
    const { store, signOut } = useShift();
    const confirm = useConfirm();

    return async () => {
        const unsent = unsentCount(store);
        const question = unsent
            ? {
                  title: `${countOf(unsent, 'change')} not sent yet`,
                  message:
                      'Your colleagues cannot see this work. It stays on this phone, and goes out only when you sign in here again.',
                  confirmLabel: 'Sign out anyway',
                  cancelLabel: 'Stay signed in',
                  danger: true,
              }
            : {
                  title: 'Sign out?',
                  message: 'To come back, you will need a new code from your e-mail.',
                  confirmLabel: 'Sign out',
                  icon: 'log-out',
              };
        if (await confirm(question)) await signOut();
    };
}
