import { linkedInviteCode } from '@tallybay/rules';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { Logo, Notice, Page, TallHeader } from '../components/common/index.js';
import { DeletionNotice } from '../components/deletion/index.js';
import { PathCard } from '../components/onboarding/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useResume } from '../hooks/useResume.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { breakable } from '../utils/people.js';
import { size } from '../utils/tokens.js';

export function NoBusinessScreen({ navigation }) {
    const { user, removedFrom } = useShift().profile;
    const signOut = useSignOut();
    useResume();

    const code = linkedInviteCode(useLinkingURL());
    useEffect(() => {
        if (code && !removedFrom) navigation.navigate('JoinBusiness', { code });
    }, [code, removedFrom, navigation]);

    const header = (
        <TallHeader
            title="Welcome"
            subtitle="Where do you receive goods?"
            emblem={<Logo size={size.discSmall} />}
        />
    );
    return (
        <Page header={header}>
            <DeletionNotice />
            {removedFrom && (
                <Notice
                    tone="warning"
                    title={`You are no longer in ${removedFrom}`}
                    message="A manager removed you. If that was a mistake, ask them for a new invitation."
                />
            )}
            <PathCard
                icon="storefront"
                title="Create a business"
                message="I own or run a shop or warehouse."
                onPress={() => navigation.navigate('NewBusiness')}
            />
            <PathCard
                icon="people"
                tone="extra"
                title="Join a business"
                message="I have an invite code or QR code."
                onPress={() => navigation.navigate('JoinBusiness')}
            />
            <RowGroup title={`Signed in as ${breakable(user.email)}`} style={styles.account}>
                <IconRow icon="log-out" tone="neutral" label="Sign out" onPress={signOut} />
                <IconRow
                    icon="trash"
                    tone="neutral"
                    label="Delete my data"
                    onPress={() => navigation.navigate('DeleteMyData')}
                />
            </RowGroup>
        </Page>
    );
}

const styles = StyleSheet.create({ account: { marginTop: 'auto' } });
