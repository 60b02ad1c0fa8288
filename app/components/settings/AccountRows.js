import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useShift } from '../../contexts/ShiftContext.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { revokeOtherSessions } from '../../services/account.js';
import { countOf } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { useConfirm, useToast } from '../modals/index.js';

const SIGN_OUT_ELSEWHERE = {
    title: 'Sign out your other phones?',
    message: 'Do this if one is lost. This phone stays signed in.',
    confirmLabel: 'Sign them out',
    icon: 'phone-portrait',
};

/** Signing out, and what the app says about itself. */
export function AccountRows() {
    const { api } = useShift();
    const navigation = useNavigation();
    const confirm = useConfirm();
    const toast = useToast();
    const signOut = useSignOut();

    async function signOutElsewhere() {
        if (!(await confirm(SIGN_OUT_ELSEWHERE))) return;
        const { closed } = await revokeOtherSessions(api);
        toast(closed ? `${countOf(closed, 'other phone')} signed out` : 'No other phone was signed in');
    }

    return (
        <>
            <RowGroup title="About">
                <IconRow
                    icon="shield-checkmark"
                    tone="neutral"
                    label="Privacy notice"
                    onPress={() => navigation.navigate('Privacy')}
                />
                <IconRow
                    icon="information-circle"
                    tone="neutral"
                    label="Version"
                    value={Constants.expoConfig?.version}
                />
            </RowGroup>
            <RowGroup title="Account">
                <IconRow icon="log-out" tone="neutral" label="Sign out" onPress={signOut} />
                <IconRow
                    icon="phone-portrait"
                    tone="neutral"
                    label="Lost a phone?"
                    detail="End your other sign-ins"
                    onPress={signOutElsewhere}
                />
            </RowGroup>
        </>
    );
}
