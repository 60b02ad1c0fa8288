import { searchFor } from '@tallybay/rules';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { ActionButton } from '../components/buttons/index.js';
import { EmptyBay, Page, pageContent, SlimHeader } from '../components/common/index.js';
import { SearchField } from '../components/inputs/index.js';
import { MemberCard, MemberSheet } from '../components/settings/index.js';
import { useTeam } from '../hooks/useTeam.js';
import { countOf } from '../utils/wording.js';

const MOST_WITHOUT_SEARCH = 7;

export function MembersScreen({ navigation }) {
    const { me, others } = useTeam();
    const [search, setSearch] = useState('');
    const [openId, setOpenId] = useState(null);
    const members = [me, ...others];
    const open = members.find(({ id }) => id === openId);
    const matches = searchFor(search);
    const canSearch = members.length > MOST_WITHOUT_SEARCH || Boolean(search);

    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Members" subtitle={countOf(members.length, 'person', 'people')} />}
            footer={
                <ActionButton
                    label="Invite a colleague"
                    icon="person-add"
                    onPress={() => navigation.navigate('Invite')}
                />
            }
        >
            <FlatList
                data={members.filter(({ email, role }) => matches(email, role))}
                renderItem={({ item }) => (
                    <MemberCard
                        member={item}
                        aside={item === me && 'You'}
                        onPress={() => setOpenId(item.id)}
                    />
                )}
                ListHeaderComponent={
                    canSearch ? (
                        <SearchField label="Search members" value={search} onChangeText={setSearch} />
                    ) : null
                }
                ListEmptyComponent={
                    <EmptyBay picture="search" title="Nobody matches" message="Try part of their address." />
                }
                ListFooterComponent={
                    others.length ? null : (
                        <EmptyBay
                            title="Just you so far"
                            message="Invite your team, and several phones can count one delivery together."
                        />
                    )
                }
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={pageContent}
            />
            {open && <MemberSheet member={open} onClose={() => setOpenId(null)} />}
        </Page>
    );
}
