import { draftEdits } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { BayText, IconDisc } from '../common/index.js';
import { useToast } from '../modals/index.js';

/** Offers the lines of a reading that came after some were typed. */
export function LateReading({ draft: { readingId, lines, offered, edit } }) {
    const toast = useToast();

    function choose(choice, outcome) {
        edit(draftEdits.chooseLines, readingId, choice);
        toast(outcome, { action: { label: 'Undo', onPress: () => edit(draftEdits.chooseAgain, lines) } });
    }

    return (
        <Card aria-live="polite" style={styles.card}>
            <View style={styles.row}>
                <IconDisc icon="sparkles" tone="success" />
                <View style={styles.wide}>
                    <BayText variant="strong">The invoice has been read</BayText>
                    <BayText variant="caption" tone="muted">
                        {countOf(offered.length, 'line')} read, {lines.length} typed by you
                    </BayText>
                </View>
            </View>
            <View>
                <ActionButton
                    label="Use the read lines"
                    kind="secondary"
                    compact
                    onPress={() => choose('read', 'The read lines replaced yours')}
                />
                <View style={styles.row}>
                    <ActionButton
                        label="Use both"
                        kind="quiet"
                        compact
                        onPress={() => choose('both', 'The read lines were added to yours')}
                        style={styles.wide}
                    />
                    <ActionButton
                        label="Keep mine"
                        kind="quiet"
                        compact
                        onPress={() => choose('typed', 'Your lines were kept')}
                        style={styles.wide}
                    />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md, padding: space.md, paddingBottom: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    wide: { flex: 1 },
});
