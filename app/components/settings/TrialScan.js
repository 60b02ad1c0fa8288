import { isGtin, scannedBarcode } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { Card } from '../cards/index.js';
import { Badge, BayText } from '../common/index.js';

const GOOD = { tone: 'success', icon: 'checkmark-circle', isGood: true };
const BAD = { tone: 'danger', icon: 'alert-circle', isGood: false };

/** What a scan says about the scanner's set-up. `hasEnding` is false if no Enter or Tab followed it. */
export function judgeScan({ text, hasEnding }) {
    if (!hasEnding) {
        return {
            ...BAD,
            label: 'No Enter at the end',
            advice: 'This would not count. Scan “Add Enter suffix” in the scanner’s manual.',
        };
    }
    const barcode = scannedBarcode(text);
    if (!barcode) {
        return {
            ...BAD,
            label: 'Not a barcode',
            advice: 'Set the scanner to keyboard mode with the US English layout.',
        };
    }
    if (barcode !== text) return { ...GOOD, label: 'Works', advice: `Tallybay reads this as ${barcode}.` };
    const advice = isGtin(barcode)
        ? 'The check digit is right.'
        : 'Compare it with what is printed under the bars.';
    return { ...GOOD, label: 'Works', advice };
}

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
