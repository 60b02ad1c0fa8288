import { StyleSheet, View } from 'react-native';
import { size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, IconDisc } from '../common/index.js';

/** A card that asks one thing: an icon, a title and a line of explanation over its controls. */
export function StepCard({ icon, tone, title, message, children }) {
    return (
        <Card style={styles.card}>
            <View style={styles.intro}>
                {icon && <IconDisc icon={icon} tone={tone} size={size.button} style={styles.disc} />}
                <BayText variant="heading" role="heading" aria-level={2} centred>
                    {title}
                </BayText>
                <BayText tone="muted" centred>
                    {message}
                </BayText>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.lg, paddingVertical: space.xl },
    intro: { gap: space.xs },
    disc: { alignSelf: 'center', marginBottom: space.sm },
});
