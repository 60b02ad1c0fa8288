import { formatAmount, lineState } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { differenceOf, references, signed } from '../../utils/lineWords.js';
import { themed } from '../../utils/themed.js';
import { growth, radius, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, StateBadge } from '../common/index.js';
import { CountControls } from './CountControls.js';

/** A line's name and state, expected beside received, and with `counting` the means to change the count. */
export function CountCard({ line, counting }) {
    const styles = useStyles();
    const nameLook = useIsShortScreen() ? 'subheading' : 'heading';
    const state = lineState(line);
    const difference = differenceOf(line);
    const facts = [references(line), line.barcode].filter(Boolean).join(' · ');
    return (
        <Card style={styles.card}>
            <View style={styles.name}>
                <StateBadge state={state} />
                <BayText
                    variant={nameLook}
                    role="heading"
                    aria-level={2}
                    maxFontSizeMultiplier={growth.control}
                >
                    {line.description}
                </BayText>
                {Boolean(facts) && (
                    <BayText variant="caption" tone="muted">
                        {facts}
                    </BayText>
                )}
            </View>
            <View style={styles.figures}>
                <Figure caption="Expected" value={formatAmount(line.expectedQty, line.unit)} />
                <Figure caption="Received" value={formatAmount(line.receivedQty, line.unit)} />
                <Figure caption="Difference" value={difference ? signed(difference) : 'None'} tone={state} />
            </View>
            {counting && <CountControls line={line} counting={counting} />}
        </Card>
    );
}

function Figure({ caption, value, tone }) {
    const styles = useStyles();
    return (
        <View accessible role="group" aria-label={`${caption}: ${value}`} style={styles.figure}>
            <BayText variant="caption" tone="muted">
                {caption}
            </BayText>
            <BayText variant="subheading" tone={tone}>
                {value}
            </BayText>
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        card: { gap: space.lg },
        name: { gap: space.xs },
        figures: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            gap: space.sm,
            paddingVertical: space.md,
            paddingHorizontal: space.xs,
            borderRadius: radius.lg,
            backgroundColor: colors.page,
        },
        figure: { flexGrow: 1, alignItems: 'center' },
    }),
);
