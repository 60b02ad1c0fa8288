import { scannedBarcode } from '@tallybay/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCatalogueSearch } from '../../hooks/useCatalogueSearch.js';
import { useStore } from '../../hooks/useStore.js';
import { productName, productOrigin } from '../../utils/productWords.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { HandheldInput, useScanGuard } from '../capture/index.js';
import { IconRow } from '../cards/index.js';
import { BayText, EmptyBay } from '../common/index.js';
import { SearchField } from '../inputs/index.js';
import { Sheet } from '../modals/index.js';
import { FoundList } from './FoundList.js';
import { ProductRow } from './rows.js';

function ProductSearch({ onChoose }) {
    const styles = useStyles();
    const [search, setSearch] = useState('');
    return (
        <>
            <SearchField
                label="Search products"
                {...useScanGuard({ value: search, onChangeText: setSearch, keepsPastes: true })}
            />
            <HandheldInput onScan={(scan) => setSearch(scannedBarcode(scan) ?? '')} />
            <FoundList
                result={useCatalogueSearch('products', search)}
                renderRow={(product) => <ProductRow product={product} onPress={() => onChoose(product)} />}
                whenNone={
                    <EmptyBay
                        title="No products yet"
                        message="Receive a delivery or import your product list first."
                    />
                }
                style={styles.list}
                contentContainerStyle={styles.rows}
            />
        </>
    );
}

/** A form's product, chosen in a sheet of its own. */
export function ProductChoice({ control, name }) {
    const styles = useStyles();
    const { catalogue } = useStore();
    const { field, fieldState } = useController({ control, name });
    const [isChoosing, setIsChoosing] = useState(false);
    const product = catalogue.product(field.value);

    function choose({ id }) {
        field.onChange(id);
        setIsChoosing(false);
    }

    return (
        <View style={styles.field}>
            <BayText variant="label">Product</BayText>
            <View style={[styles.box, fieldState.error && styles.wrong]}>
                <IconRow
                    label={field.value ? productName(product) : 'Choose a product'}
                    detail={productOrigin(catalogue, product)}
                    onPress={() => setIsChoosing(true)}
                />
            </View>
            {fieldState.error && (
                <BayText variant="caption" tone="danger" role="alert">
                    {fieldState.error.message}
                </BayText>
            )}
            <Sheet
                visible={isChoosing}
                title="What is in the box?"
                scroll={false}
                onClose={() => setIsChoosing(false)}
            >
                <ProductSearch onChoose={choose} />
            </Sheet>
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        field: { gap: space.xs + space.hair },
        box: {
            paddingHorizontal: space.md,
            borderRadius: radius.md,
            borderWidth: size.border,
            borderColor: colors.outline,
            backgroundColor: colors.card,
        },
        wrong: { borderColor: colors.tones.danger.ink },
        // A set height keeps the search field in place while the results come and go.
        list: { height: size.column, margin: -space.lg, marginTop: 0 },
        rows: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
    }),
);
