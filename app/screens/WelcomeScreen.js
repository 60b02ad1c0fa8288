import { ActionButton } from '../components/buttons/index.js';
import { AddressForm, EndedNotice, WelcomeFrame } from '../components/onboarding/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useResume } from '../hooks/useResume.js';

export function WelcomeScreen({ navigation }) {
    const { ended } = useShift();
    useResume();
    return (
        <WelcomeFrame>
            {ended && <EndedNotice {...ended} />}
            <AddressForm
                email={ended?.email}
                onSent={(email) => navigation.navigate('SignInCode', { email, sentAt: Date.now() })}
            />
            <ActionButton
                label="Privacy notice"
                kind="quiet"
                tone="neutral"
                compact
                onPress={() => navigation.navigate('Privacy')}
            />
        </WelcomeFrame>
    );
}
