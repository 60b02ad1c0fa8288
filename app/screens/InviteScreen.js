import { addressSchema } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/buttons/index.js';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { Page, SlimHeader } from '../components/common/index.js';
import { AddressField } from '../components/inputs/index.js';
import { FormSheet } from '../components/modals/index.js';
import { InvitePass } from '../components/settings/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useInviting } from '../hooks/useInviting.js';
import { space } from '../utils/tokens.js';
import { countOf } from '../utils/wording.js';

export function InviteScreen() {
    const { business, members } = useShift().profile;
    const inviting = useInviting();
    const [isMailing, setIsMailing] = useState(false);

    const footer = (
        <View style={styles.ways}>
            <ActionButton
                label="E-mail"
                icon="mail"
                kind="secondary"
                onPress={() => setIsMailing(true)}
                style={styles.way}
            />
            <ActionButton label="Share" icon="share-social" onPress={inviting.share} style={styles.way} />
        </View>
    );
    return (
        <Page
            header={
                <SlimHeader
                    title="Invite a colleague"
                    subtitle={`${countOf(members.length, 'member')} so far`}
                />
            }
            footer={footer}
        >
            <InvitePass business={business} onCopy={inviting.copyCode} />
            <RowGroup note="Anyone with this code can join as a receiver and see your receipts.">
                <IconRow
                    icon="refresh"
                    tone="neutral"
                    label="Replace the code"
                    onPress={inviting.replaceCode}
                />
            </RowGroup>
            {isMailing && (
                <FormSheet
                    title="Invite by e-mail"
                    subtitle="They get the code and the steps to join."
                    schema={addressSchema}
                    values={{ email: '' }}
                    action={{ label: 'Send invitation', icon: 'paper-plane' }}
                    onSave={inviting.mail}
                    onClose={() => setIsMailing(false)}
                >
                    {({ control, submit }) => (
                        <AddressField
                            control={control}
                            autoFocus
                            enterKeyHint="send"
                            onSubmitEditing={submit}
                        />
                    )}
                </FormSheet>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    ways: { flexDirection: 'row', gap: space.sm },
    way: { flex: 1 },
});
