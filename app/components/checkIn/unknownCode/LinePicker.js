import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLineSearch } from '../../../hooks/useLineSearch.js';
import { fraction, references, unitName } from '../../../utils/lineWords.js';
import { radius, size, space } from '../../../utils/tokens.js';
import { useScanGuard } from '../../capture/index.js';
import { Card } from '../../cards/index.js';
import { Badge, BayText, Notice } from '../../common/index.js';
import { SearchField } from '../../inputs/index.js';

const lineOf = ({ line }) => line;

/** Picks one of `candidates`, as `likelyLines` ranks them, with a search. */
export function LinePicker({ candidates, onPick, onExtra }) {
    const [search, setSearch] = useState('');
    const guard = useScanGuard({ value: search, onChangeText: setSearch });
    const shown = useLineSearch(candidates, search, lineOf);
    return (
        <>
            <SearchField label="Search lines" {...guard} />
            <FlatList
                data={shown}
                keyExtractor={({ line }) => line.id}
                renderItem={({ item }) => <Candidate {...item} onPick={onPick} />}
                ListEmptyComponent={
                    <Notice
                        tone="neutral"
                        icon="search"
                        title="No line matches"
                        action={{ label: 'Record it as an extra item', onPress: onExtra }}
                    />
                }
                windowSize={5}
                keyboardShouldPersistTaps="always"
                style={styles.list}
                contentContainerStyle={styles.rows}
            />
        </>
    );
}

function Candidate({ line, related, onPick }) {
    const facts = [references(line), (line.barcode || line.barcodes.length) && 'Has a barcode'].filter(
        Boolean,
    );
    return (
        <Card onPress={() => onPick(line)} style={styles.row}>
            {related && <Badge tone="brand" icon="sparkles" label="Likely" />}
            <BayText variant="strong">{line.description}</BayText>
            <View style={styles.facts}>
                <BayText variant="caption" tone="muted" style={styles.references}>
                    {facts.join(' · ')}
                </BayText>
                <BayText variant="label" tone="muted">
                    {fraction(line)} {line.unit !== 'pcs' && unitName(line.unit, line.expectedQty)}
                </BayText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    // A steady height, so that the search field does not jump as the list narrows.
    list: { height: size.dialog, flexShrink: 1, marginHorizontal: -space.lg, marginBottom: -space.lg },
    rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    row: {
        gap: space.hair,
        marginBottom: space.sm,
        paddingVertical: space.md,
        borderRadius: radius.lg,
    },
    facts: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
    references: { flex: 1 },
});
