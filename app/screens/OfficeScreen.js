import { useState } from 'react';
import { IconRow, RowGroup } from '../components/cards/index.js';
import { Page, TallHeader } from '../components/common/index.js';
import { DeletionNotice } from '../components/deletion/index.js';
import {
    AccountRows,
    BusinessRows,
    LeaveSheet,
    MemberCard,
    ScanningRows,
} from '../components/settings/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useShift } from '../contexts/ShiftContext.js';

/** The Settings tab. */
export function OfficeScreen({ navigation }) {
    const { user, role, business } = useShift().profile;
    const [isLeaving, setIsLeaving] = useState(false);
    return (
        <Page
            header={
                <TallHeader title="Settings" subtitle={business.name} icon="settings" right={<SyncMark />} />
            }
        >
            <DeletionNotice />
            <MemberCard member={{ email: user.email, role }} />
            <BusinessRows />
            <ScanningRows />
            <AccountRows />
            <RowGroup title="Leaving" danger>
                <IconRow
                    icon="walk"
                    tone="danger"
                    label="Leave this business"
                    onPress={() => setIsLeaving(true)}
                />
                <IconRow
                    icon="trash"
                    tone="danger"
                    label="Delete my data"
                    onPress={() => navigation.navigate('DeleteMyData')}
                />
            </RowGroup>
            {isLeaving && <LeaveSheet onClose={() => setIsLeaving(false)} />}
        </Page>
    );
}
