import { formatQuantity } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { FigureCard } from '../cards/index.js';
import { shareComplete } from './periodWords.js';

/** The period's three headline figures. `open(title, filters)` shows the receipts behind one. */
export function Figures({ overview, open }) {
    return (
        <View style={styles.row}>
            <FigureCard
                icon="file-tray-stacked"
                caption="Deliveries"
                value={formatQuantity(overview.deliveries)}
                onPress={() => open('Deliveries')}
            />
            <FigureCard
                icon="checkmark-circle"
                tone="correct"
                caption="Complete"
                value={`${shareComplete(overview)}%`}
                onPress={() => open('Arrived complete', { outcome: 'complete' })}
            />
            <FigureCard
                icon="remove-circle"
                tone={overview.short ? 'missing' : 'neutral'}
                caption="Short"
                value={formatQuantity(overview.short)}
                onPress={() => open('Arrived short', { outcome: 'short' })}
            />
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md } });
