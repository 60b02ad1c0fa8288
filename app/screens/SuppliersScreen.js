import { foldText, searchFor } from '@tallybay/rules';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { ActionButton } from '../components/buttons/index.js';
import { EmptyBay, GhostCards, Page, pageContent, SlimHeader } from '../components/common/index.js';
import { SearchField } from '../components/inputs/index.js';
import { SupplierCard, SupplierSheet } from '../components/settings/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useCatalogue } from '../hooks/useStore.js';

const NONE = {
    title: 'No suppliers yet',
    message: 'Each invoice adds its supplier. Give one an e-mail address, and reports are addressed for you.',
};
const NO_MATCH = {
    picture: 'search',
    title: 'No supplier matches',
    message: 'Try a name, a VAT number or an address.',
};

const inNameOrder = (suppliers) =>
    suppliers
        .map((supplier) => ({ ...supplier, sortName: foldText(supplier.name) }))
        .sort((a, b) => (a.sortName < b.sortName ? -1 : 1));

export function SuppliersScreen() {
    const stored = useCatalogue('suppliers');
    const suppliers = useMemo(() => inNameOrder(stored ?? []), [stored]);
    const [search, setSearch] = useState('');
    const [open, setOpen] = useState(null);
    const matches = searchFor(search);
    const shown = suppliers.filter(({ name, vatNumber, email }) => matches(name, vatNumber, email));
    const add = () => setOpen({ name: shown.length ? '' : search.trim() });

    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Suppliers" right={<SyncMark />} />}
            footer={<ActionButton label="Add a supplier" icon="add" onPress={add} />}
        >
            <FlatList
                data={shown}
                renderItem={({ item }) => <SupplierCard supplier={item} onPress={() => setOpen(item)} />}
                ListHeaderComponent={
                    suppliers.length || search ? (
                        <SearchField label="Search suppliers" value={search} onChangeText={setSearch} />
                    ) : null
                }
                ListEmptyComponent={stored ? <EmptyBay {...(search ? NO_MATCH : NONE)} /> : <GhostCards />}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={pageContent}
            />
            {open && <SupplierSheet supplier={open} onClose={() => setOpen(null)} />}
        </Page>
    );
}
