import { formatQuantity } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf, listOf } from '../../utils/wording.js';
import { FigureCard, IconRow, RowGroup } from '../cards/index.js';
import { Notice } from '../common/index.js';
import { COLUMNS } from './columns.js';

/** "12 new products and 3 box links", or nothing if the list changes nothing. */
export const changesIn = ({ added, updated, boxLinks, suppliers }) =>
    listOf(
        [
            added && countOf(added, 'new product'),
            updated && countOf(updated, 'updated product'),
            boxLinks && countOf(boxLinks, 'box link'),
            suppliers && countOf(suppliers, 'new supplier'),
        ].filter(Boolean),
    );

const detailOf = ({ code, barcodes, supplier, boxBarcode, pieces }) =>
    [
        [code, ...barcodes].filter(Boolean).join(' · '),
        [pieces && `Box of ${pieces}`, boxBarcode].filter(Boolean).join(' · '),
        supplier,
    ]
        .filter(Boolean)
        .join('\n');

/** What a list would change, and how its first rows were understood. */
export function PreviewSummary({ preview: { counts, columns, firstRows } }) {
    const changes = changesIn(counts);
    const headings = COLUMNS.flatMap(({ field }) => (columns[field] ? `“${columns[field]}”` : []));
    return (
        <View style={styles.summary}>
            <View style={styles.figures}>
                <FigureCard
                    icon="add-circle"
                    tone="success"
                    caption="New"
                    value={formatQuantity(counts.added)}
                />
                <FigureCard icon="sync-circle" caption="Updated" value={formatQuantity(counts.updated)} />
                <FigureCard
                    icon="checkmark-circle"
                    tone="neutral"
                    caption="Unchanged"
                    value={formatQuantity(counts.unchanged)}
                />
            </View>
            {changes ? (
                <Notice title="Nothing has changed yet" message={`Importing brings ${changes}.`} />
            ) : (
                counts.unchanged > 0 && (
                    <Notice
                        tone="success"
                        title="Nothing to import"
                        message="Tallybay knows these products already."
                    />
                )
            )}
            {counts.replaced > 0 && (
                <Notice
                    tone="warning"
                    title={`${countOf(counts.replaced, 'box link')} will be overwritten`}
                    message="See which below."
                />
            )}
            {counts.problems > 0 && (
                <Notice
                    tone="danger"
                    title={`${countOf(counts.problems, 'row')} will be left out`}
                    message="See why below. You can correct the file and import it again at any time."
                />
            )}
            {firstRows.length > 0 && (
                <RowGroup title="The first rows" note={`Read from the columns ${listOf(headings)}.`}>
                    {firstRows.map((row) => (
                        <IconRow key={row.row} label={row.description} detail={detailOf(row)} />
                    ))}
                </RowGroup>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.md },
    figures: { flexDirection: 'row', gap: space.md },
});
