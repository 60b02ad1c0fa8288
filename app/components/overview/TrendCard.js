import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed, useColors } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { RoundButton, Touch } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { Badge, BayText } from '../common/index.js';
import { formatSpan, shareComplete } from './periodWords.js';
import { SERIES, TrendChart } from './TrendChart.js';

const TITLES = { day: 'Daily trend', week: 'Weekly trend', month: 'Monthly trend' };

const ENOUGH_TO_COMPARE = 5;

/** How the share of complete deliveries stands against the period before. */
function changeOf(overview) {
    const before = shareComplete(overview.earlier);
    const rise = shareComplete(overview) - before;
    if (!rise || overview.earlier.deliveries < ENOUGH_TO_COMPARE) return null;
    return rise > 0
        ? { icon: 'trending-up', tone: 'success', label: `Up from ${before}% complete` }
        : { icon: 'trending-down', tone: 'warning', label: `Down from ${before}% complete` };
}

/** The trend chart, over a stepper that reads out one bar at a time and opens its receipts. */
export function TrendCard({ overview, open }) {
    const styles = useStyles();
    const { tones } = useColors();
    const [chosenDay, setChosenDay] = useState(null);
    const parts = overview.trend.filter(({ deliveries }) => deliveries > 0);
    const chosen = parts.find(({ firstDay }) => firstDay === chosenDay);
    const part = chosen ?? parts.at(-1);
    const [earlier, later] = [-1, 1].map((offset) => parts[parts.indexOf(part) + offset]);
    const change = changeOf(overview);

    const arrow = (icon, label, target) => (
        <RoundButton
            icon={icon}
            label={`${label} ${overview.step}`}
            tone="brand"
            repeats
            disabled={!target}
            onPress={() => setChosenDay(target.firstDay)}
        />
    );

    return (
        <Card style={styles.card}>
            <View style={styles.top}>
                <BayText variant="subheading" role="heading" aria-level={2} style={styles.title}>
                    {TITLES[overview.step]}
                </BayText>
                {[...SERIES].reverse().map(({ label, tone }) => (
                    <View key={label} style={styles.key}>
                        <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
                        <BayText variant="caption" tone="muted">
                            {label}
                        </BayText>
                    </View>
                ))}
            </View>
            {change && <Badge {...change} />}
            <TrendChart overview={overview} chosen={chosen?.firstDay} onChoose={setChosenDay} />
            <View style={styles.stepper}>
                {arrow('chevron-back', 'Earlier', earlier)}
                <Touch onPress={() => open('Deliveries', {}, { span: part })} style={styles.part}>
                    <BayText variant="label" tone="brand" centred>
                        {formatSpan(part)}
                    </BayText>
                    <BayText variant="caption" centred aria-live="polite">
                        {countOf(part.deliveries, 'delivery', 'deliveries')}, {part.short || 'none'} short
                    </BayText>
                </Touch>
                {arrow('chevron-forward', 'Later', later)}
            </View>
        </Card>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        card: { gap: space.sm },
        top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
        title: { flexGrow: 1 },
        key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
        swatch: { width: space.md, height: space.md, borderRadius: space.xs },
        stepper: {
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: radius.lg,
            backgroundColor: colors.tones.brand.tint,
        },
        part: { flex: 1, justifyContent: 'center', paddingVertical: space.sm },
    }),
);
