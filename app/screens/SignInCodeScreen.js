import { SIGN_IN_CODE } from '@tallybay/rules';
import { useRef } from 'react';
import { ActionButton } from '../components/buttons/index.js';
import { BayText, Page, SlimHeader } from '../components/common/index.js';
import { CodeBoxes } from '../components/inputs/index.js';
import { StepCard } from '../components/onboarding/index.js';
import { useSignInCode } from '../hooks/useSignInCode.js';
import { breakable } from '../utils/people.js';

export function SignInCodeScreen({ navigation, route }) {
    const entry = useSignInCode(route.params);
    const field = useRef(null);
    const mustWait = entry.resendIn > 0 && !entry.isSpent;
    const sentTo = (
        <>
            We sent six digits to{'\n'}
            <BayText variant="strong">{breakable(route.params.email)}</BayText>
        </>
    );

    return (
        <Page header={<SlimHeader title="Sign in" />}>
            <StepCard title="Check your e-mail" message={sentTo}>
                <CodeBoxes
                    ref={field}
                    label="Sign-in code"
                    length={SIGN_IN_CODE.digits}
                    value={entry.code}
                    onChangeText={entry.type}
                    problem={entry.problem}
                    busyLabel={entry.isChecking && 'Signing you in'}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                />
                {entry.retry && <ActionButton label="Try again" icon="refresh" onPress={entry.retry} />}
                {mustWait ? (
                    <BayText variant="caption" tone="muted" centred>
                        You can ask for a new code in {entry.resendIn} s
                    </BayText>
                ) : (
                    <ActionButton
                        label="Send a new code"
                        icon="mail"
                        kind={entry.isSpent ? 'main' : 'secondary'}
                        onPress={() => entry.resend().then(() => field.current?.focus())}
                    />
                )}
            </StepCard>
            <BayText variant="caption" tone="muted" centred>
                No mail? Look in your spam folder.
            </BayText>
            <ActionButton
                label="Change address"
                icon="create-outline"
                kind="quiet"
                compact
                onPress={navigation.goBack}
            />
        </Page>
    );
}
