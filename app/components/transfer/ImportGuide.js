import { StyleSheet } from 'react-native';
import { listOf } from '../../utils/wording.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { EmptyBay } from '../common/index.js';
import { COLUMNS } from './columns.js';

const MAIN = COLUMNS.filter(({ icon }) => icon);
const OPTIONAL = listOf(COLUMNS.filter(({ icon }) => !icon).map(({ label }) => label));

/** What the file should hold, under what an import is for unless `isBrief`. */
export function ImportGuide({ isBrief }) {
    return (
        <>
            {!isBrief && (
                <EmptyBay
                    picture="invoice"
                    title="Scan from day one"
                    message="Save your product list from your till or spreadsheet as CSV. You see a preview before anything changes."
                    style={styles.opening}
                />
            )}
            <RowGroup title="Its columns, in any order" note={`You can add ${OPTIONAL}.`}>
                {MAIN.map(({ field, ...look }) => (
                    <IconRow key={field} {...look} />
                ))}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({ opening: { flexGrow: 0, padding: 0 } });
