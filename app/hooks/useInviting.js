import { formatInviteCode } from '@tallybay/rules';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { useConfirm, useToast } from '../components/modals/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { mailInvitation, replaceInviteCode } from '../services/business.js';
import { useAccountChange } from './useAccountChange.js';
import { useFirstSteps } from './useFirstSteps.js';

const REPLACE = {
    title: 'Replace the invite code?',
    message: 'The old code and its QR code stop working. Everyone who has joined stays.',
    confirmLabel: 'Replace',
    icon: 'refresh',
};

/** The ways in which a manager passes the invite code on, and its replacement. */
export function useInviting() {
    const { api, profile } = useShift();
    const confirm = useConfirm();
    const toast = useToast();
    const replace = useAccountChange(replaceInviteCode);
    const [, mark] = useFirstSteps();
    const { name, inviteCode } = profile.business;

    async function copy(text, what) {
        await setStringAsync(text);
        toast(`${what} copied`);
    }

    return {
        copyCode: () => copy(inviteCode, 'Code'),

        async share() {
            const message = `Join ${name} on Tallybay. Open the app, sign in and choose “Join a business”.\nInvite code: ${formatInviteCode(inviteCode)}`;
            // A locked-down warehouse terminal may have nothing to share with.
            const outcome = await Share.share({ message }).catch(() => copy(message, 'Invitation'));
            if (outcome?.action !== Share.dismissedAction) mark('hasInvited');
        },

        async mail({ email }) {
            await mailInvitation(api, email);
            mark('hasInvited');
            toast(`Invitation sent to ${email}`);
        },

        async replaceCode() {
            if (!(await confirm(REPLACE))) return;
            await replace();
            toast('Invite code replaced');
        },
    };
}
