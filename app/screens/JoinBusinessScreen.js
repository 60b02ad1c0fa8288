import { INVITE_CODE } from '@tallybay/rules';
import { useState } from 'react';
import { ActionButton } from '../components/buttons/index.js';
import { Page, SlimHeader } from '../components/common/index.js';
import { CodeBoxes } from '../components/inputs/index.js';
import { InviteScanSheet, StepCard } from '../components/onboarding/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useJoining } from '../hooks/useJoining.js';

export function JoinBusinessScreen({ route }) {
    const { business, ...entry } = useJoining(route.params?.code);
    const [isScanning, setIsScanning] = useState(false);
    useAnnouncement(business?.name);

    function takeScanned(code) {
        entry.type(code);
        setIsScanning(false);
    }

    const footer = business ? (
        <ActionButton label="Join this business" icon="checkmark" onPress={entry.join} />
    ) : (
        <ActionButton label="Scan the QR code" icon="qr-code" onPress={() => setIsScanning(true)} />
    );
    return (
        <Page header={<SlimHeader title="Join a business" />} footer={footer}>
            <StepCard
                title="Enter your invite code"
                message="Your manager finds it in Settings, under “Invite a colleague”."
            >
                <CodeBoxes
                    label="Invite code"
                    length={INVITE_CODE.length}
                    value={entry.code}
                    onChangeText={entry.type}
                    problem={entry.problem}
                    busyLabel={entry.isLooking && 'Looking for the business'}
                    autoCapitalize="characters"
                    autoComplete="off"
                />
                {entry.retry && (
                    <ActionButton label="Try again" icon="refresh" kind="secondary" onPress={entry.retry} />
                )}
            </StepCard>
            {business && (
                <StepCard
                    icon="storefront"
                    tone="success"
                    title={business.name}
                    message="You will join as a receiver. Its members will see your e-mail address."
                />
            )}
            {isScanning && <InviteScanSheet onCode={takeScanned} onClose={() => setIsScanning(false)} />}
        </Page>
    );
}
