import { StyleSheet, View } from 'react-native';
import { breakable, ROLES } from '../../utils/people.js';
import { size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { Badge, BayText, Icon } from '../common/index.js';
import { Monogram } from './Monogram.js';

/** A member with their role, and a short `aside` next to it. */
export function MemberCard({ member: { email, role }, aside, onPress }) {
    return (
        <Card onPress={onPress} style={styles.card}>
            <Monogram email={email} role={role} />
            <View style={styles.words}>
                <BayText variant="strong">{breakable(email)}</BayText>
                <View style={styles.facts}>
                    <Badge {...ROLES[role]} />
                    {Boolean(aside) && (
                        <BayText variant="caption" tone="muted">
                            {aside}
                        </BayText>
                    )}
                </View>
            </View>
            {onPress && <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1, gap: space.xs },
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.sm,
        rowGap: space.xs,
    },
});
