import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { Card } from '../cards/index.js';
import { Badge, BayText } from '../common/index.js';

const nameControl = (key) => (key === '\x1d' ? '‹GS›' : `‹${key.codePointAt(0)}›`);

/** One trial scan: exactly what came, with its unseen characters named, and the verdict. */
export function TrialScan({ text, verdict }) {
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <Badge {...verdict} />
                <BayText variant="caption" tone="muted">
                    {countOf(text.length, 'character')}
                </BayText>
            </View>
            <BayText variant="heading" tone={text ? 'text' : 'muted'}>
                {text.replace(/\p{Cc}/gu, nameControl) || 'Only Enter'}
            </BayText>
            <BayText variant="caption" tone="muted">
                {verdict.advice}
            </BayText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
