import { formatQuantity } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { ActionButton, Touch } from '../buttons/index.js';
import { RowGroup } from '../cards/index.js';
import { BayText, Icon } from '../common/index.js';

const SHOWN_AT_FIRST = 5;

/** `entries`, each `{ id, name, detail, short, onPress }`, worst first, with bars on one scale. */
export function Ranking({ title, entries }) {
    const styles = useStyles();
    const [showsAll, setShowsAll] = useState(false);
    if (!entries.length) return null;
    const shown = showsAll ? entries : entries.slice(0, SHOWN_AT_FIRST);

    return (
        <RowGroup title={title}>
            {shown.map(({ id, name, detail, short, onPress }) => (
                <Touch key={id} label={`${name}: ${detail}`} onPress={onPress} style={styles.row}>
                    <View style={styles.words}>
                        <BayText variant="strong" numberOfLines={2}>
                            {name}
                        </BayText>
                        <BayText variant="caption" tone="muted" numberOfLines={2}>
                            {detail}
                        </BayText>
                        <View style={styles.track}>
                            <View style={[styles.bar, { width: `${(100 * short) / entries[0].short}%` }]} />
                        </View>
                    </View>
                    <BayText variant="heading" style={styles.count}>
                        {formatQuantity(short)}
                    </BayText>
                    <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />
                </Touch>
            ))}
            {shown.length < entries.length && (
                <ActionButton
                    label={`Show ${entries.length - shown.length} more`}
                    kind="quiet"
                    compact
                    onPress={() => setShowsAll(true)}
                />
            )}
        </RowGroup>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
        words: { flex: 1 },
        count: { minWidth: size.disc, textAlign: 'right' },
        track: { marginTop: space.sm, borderRadius: radius.pill, backgroundColor: colors.sunken },
        bar: {
            height: space.xs,
            minWidth: space.xs,
            borderRadius: radius.pill,
            backgroundColor: colors.tones.missing.solid,
        },
    }),
);
