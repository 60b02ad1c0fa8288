import { formatQuantity } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoxLinkSheets, BoxRow, FoundList, ProductRow } from '../components/boxLinks/index.js';
import { ActionButton } from '../components/buttons/index.js';
import { useScanGuard } from '../components/capture/index.js';
import { EmptyBay, Page, pageContent, TallHeader } from '../components/common/index.js';
import { SearchField, Segments } from '../components/inputs/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useCatalogueSearch } from '../hooks/useCatalogueSearch.js';
import { space } from '../utils/tokens.js';

const KINDS = {
    boxLinks: {
        label: 'Boxes',
        adding: 'Add a box',
        title: 'No box links yet',
        message: 'Link a box once, and one scan counts all that is in it.',
    },
    products: {
        label: 'Products',
        adding: 'Import',
        title: 'No products yet',
        message:
            'Products come from your invoices. Or import your list now, and the first delivery already scans.',
    },
};

const hasNone = ({ total, search }) => total === 0 && !search.trim();

export function BoxLinksScreen({ navigation }) {
    const [kind, setKind] = useState('boxLinks');
    const [search, setSearch] = useState('');
    const [open, setOpen] = useState(null);
    const guard = useScanGuard({ value: search, onChangeText: setSearch, keepsPastes: true });
    const results = {
        boxLinks: useCatalogueSearch('boxLinks', search),
        products: useCatalogueSearch('products', search),
    };
    const options = Object.entries(results).map(([value, { total }]) => ({
        value,
        label: KINDS[value].label,
        count: total && formatQuantity(total),
    }));

    const actions = {
        boxLinks: { label: KINDS.boxLinks.adding, icon: 'scan', onPress: () => setOpen({ isAiming: true }) },
        products: {
            label: 'Import products',
            icon: 'document-text',
            onPress: () => navigation.navigate('ProductImport'),
        },
    };
    // A box cannot be linked before there is a product to put in it.
    const lacking = hasNone(results.products) ? 'products' : kind;
    const { title, message } = KINDS[lacking];

    const renderRow = (record) =>
        kind === 'boxLinks' ? (
            <BoxRow link={record} onPress={() => setOpen({ link: record })} />
        ) : (
            <ProductRow product={record} onPress={() => setOpen({ productId: record.id })} />
        );

    return (
        <Page
            scroll={false}
            header={
                <TallHeader
                    title="Box links"
                    subtitle="One scan, a whole box"
                    icon="cube"
                    right={<SyncMark />}
                />
            }
        >
            <FoundList
                result={results[kind]}
                renderRow={renderRow}
                whenNone={<EmptyBay title={title} message={message} action={actions[lacking]} />}
                contentContainerStyle={pageContent}
                ListHeaderComponent={
                    hasNone(results.products) ? null : (
                        <View style={styles.tools}>
                            <View style={styles.searchRow}>
                                <SearchField
                                    label="Search code or product"
                                    placeholder="Code or product"
                                    style={styles.search}
                                    {...guard}
                                />
                                {!hasNone(results[kind]) && (
                                    <ActionButton
                                        label={KINDS[kind].adding}
                                        compact
                                        onPress={actions[kind].onPress}
                                    />
                                )}
                            </View>
                            <Segments label="Show" options={options} value={kind} onChange={setKind} />
                        </View>
                    )
                }
            />
            <BoxLinkSheets open={open} setOpen={setOpen} />
        </Page>
    );
}

const styles = StyleSheet.create({
    tools: { gap: space.md },
    searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    search: { flex: 1 },
});
