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
        title: 'No box links yet',
        message: 'Link a box’s barcode to its product, and one scan counts the whole box.',
    },
    products: {
        label: 'Products',
        title: 'No products yet',
        message:
            'They come from your invoices. Import your product list, and the first delivery already scans.',
    },
};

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

    const renderRow = (record) =>
        kind === 'boxLinks' ? (
            <BoxRow link={record} onPress={() => setOpen({ link: record })} />
        ) : (
            <ProductRow product={record} onPress={() => setOpen({ productId: record.id })} />
        );
    const footer = (
        <View style={styles.actions}>
            <ActionButton
                label="Import"
                kind="secondary"
                onPress={() => navigation.navigate('ProductImport')}
                style={styles.second}
            />
            <ActionButton
                label="Add a box"
                icon="scan"
                onPress={() => setOpen({ isAiming: true })}
                style={styles.main}
            />
        </View>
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
            footer={footer}
        >
            <FoundList
                result={results[kind]}
                renderRow={renderRow}
                whenNone={<EmptyBay title={KINDS[kind].title} message={KINDS[kind].message} />}
                contentContainerStyle={pageContent}
                ListHeaderComponent={
                    <View style={styles.tools}>
                        <SearchField label="Search code or product" {...guard} />
                        <Segments label="Show" options={options} value={kind} onChange={setKind} />
                    </View>
                }
            />
            <BoxLinkSheets open={open} setOpen={setOpen} />
        </Page>
    );
}

const styles = StyleSheet.create({
    tools: { gap: space.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    second: { flexGrow: 1 },
    main: { flexGrow: 3 },
});
