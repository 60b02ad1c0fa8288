import { ERASURE } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, Notice } from '../common/index.js';

function Points({ title, points, icon, tone, children }) {
    return (
        <Card style={styles.card}>
            <BayText variant="subheading" role="heading" aria-level={2}>
                {title}
            </BayText>
            {points.map((point) => (
                <View key={point} style={styles.point}>
                    <Icon name={icon} tone={tone} />
                    <BayText style={styles.words}>{point}</BayText>
                </View>
            ))}
            {children}
        </Card>
    );
}

/** What a deletion erases and what the business keeps. `endedBusiness` names one that goes with its only member. */
export function Consequences({ endedBusiness }) {
    return (
        <>
            <Points title="What is deleted" points={ERASURE.goes} icon="close-circle" tone="danger">
                {endedBusiness && (
                    <Notice
                        tone="danger"
                        icon="storefront"
                        title={`${endedBusiness.name} is deleted too`}
                        message="You are its only member, so all its receipts, invoices, suppliers and box links go with you. To keep them, invite someone first."
                    />
                )}
            </Points>
            {!endedBusiness && (
                <Points
                    title="What a business keeps"
                    points={ERASURE.stays}
                    icon="checkmark-circle"
                    tone="success"
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md },
    point: { flexDirection: 'row', gap: space.md },
    words: { flex: 1 },
});
