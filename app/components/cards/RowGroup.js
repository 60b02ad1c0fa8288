import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { space } from '../../utils/tokens.js';
import { BayText } from '../common/BayText.js';
import { Card } from './Card.js';

/** A titled card of rows with a rule between them and a `note` below. `danger` tints it red. */
export function RowGroup({ title, note, danger, style, children }) {
    const styles = useStyles();
    return (
        <View style={[styles.group, style]}>
            {Boolean(title) && (
                <BayText
                    variant="label"
                    tone={danger ? 'danger' : 'muted'}
                    role="heading"
                    aria-level={2}
                    style={styles.aside}
                >
                    {title}
                </BayText>
            )}
            <Card tone={danger ? 'danger' : undefined} style={styles.card}>
                {Children.toArray(children).map((row, place) => (
                    <View key={row.key} style={place > 0 && [styles.ruled, danger && styles.ruledOnTint]}>
                        {row}
                    </View>
                ))}
            </Card>
            {Boolean(note) && (
                <BayText variant="caption" tone="muted" style={styles.aside}>
                    {note}
                </BayText>
            )}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        group: { gap: space.sm },
        aside: { paddingHorizontal: space.xs },
        card: { paddingVertical: space.xs },
        ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
        ruledOnTint: { borderColor: colors.card },
    }),
);
