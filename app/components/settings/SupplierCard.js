import { StyleSheet } from 'react-native';
import { breakable } from '../../utils/people.js';
import { Card, IconRow } from '../cards/index.js';

/** A supplier in the list, which says so if reports have nowhere to go. */
export function SupplierCard({ supplier: { name, vatNumber, email }, onPress }) {
    const detail = [email ? breakable(email) : 'No e-mail address yet', vatNumber && `VAT ${vatNumber}`];
    return (
        <Card style={styles.card}>
            <IconRow
                icon="business"
                tone={email ? 'brand' : 'neutral'}
                label={name}
                detail={detail.filter(Boolean).join('\n')}
                onPress={onPress}
            />
        </Card>
    );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
