import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useColors } from '../../utils/themed.js';
import { font, space, typeScale } from '../../utils/tokens.js';

const HEIGHT = 190;
const DIMMED = 0.35;

export const SERIES = [
    { yKey: 'short', label: 'Short', tone: 'missing' },
    { yKey: 'complete', label: 'Complete', tone: 'brand' },
];

/** A bar for each step of the period. All but the `chosen` one are dimmed, if one is. */
export function TrendChart({ overview: { trend, step, deliveries, short }, chosen, onChoose }) {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const data = trend.map((part) => ({ ...part, complete: part.deliveries - part.short }));
    // An even top keeps the grid lines on whole numbers.
    const top = 2 * Math.ceil(Math.max(...trend.map((part) => part.deliveries)) / 2);
    const theme = {
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.line,
        axis: colors.line,
        text: colors.text,
        mutedText: colors.muted,
        typography: { fontFamily: font.medium, axisLabelSize: typeScale.micro.fontSize },
    };

    const renderBar = ({ bar, fill }) => (
        <Rect
            x={bar.x}
            y={bar.y}
            width={bar.width}
            height={bar.value && Math.max(bar.height - 1, 1)}
            rx={Math.min(space.xs, bar.width / 2)}
            fill={fill}
            opacity={chosen && chosen !== bar.raw.firstDay ? DIMMED : 1}
        />
    );

    return (
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.frame}>
            {width > 0 && (
                <BarChart
                    accessibilityLabel={`Deliveries by ${step}: ${deliveries} in all, ${short} short`}
                    data={data}
                    xKey="firstDay"
                    series={SERIES.map(({ tone, ...series }) => ({
                        ...series,
                        color: colors.tones[tone].solid,
                    }))}
                    mode="stacked"
                    width={width}
                    height={HEIGHT}
                    theme={theme}
                    yDomain={[0, top]}
                    yTickCount={top > 2 ? 3 : 2}
                    formatYLabel={(count) => (Number.isInteger(count) ? String(count) : '')}
                    formatXLabel={(day) =>
                        dayjs(day).format(step === 'month' ? 'MMM' : trend.length > 7 ? 'D MMM' : 'ddd')
                    }
                    legend={false}
                    tooltip={false}
                    selectionAnimation={false}
                    renderBar={renderBar}
                    interaction={{
                        onSelect: ({ raw }) => onChoose(raw.firstDay),
                        onDeselect: () => onChoose(null),
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, marginHorizontal: -space.md } });
