import { ROLLING_PERIODS } from '@tallybay/rules';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/index.js';
import { BayText } from '../common/index.js';
import { Chip, Segments } from '../inputs/index.js';
import { Sheet } from '../modals/index.js';
import { periodName } from './periodWords.js';

const ROLLING = Object.keys(ROLLING_PERIODS).map((value) => ({ value, label: periodName(value) }));
const AT_HAND = ROLLING.slice(0, 3);

function PeriodChoices({ period, onChoose }) {
    const today = dayjs();
    const [year, setYear] = useState(Number(/^\d{4}/.exec(period) ?? today.year()));
    const isThisYear = year >= today.year();
    const months = Array.from({ length: 12 }, (_, month) => dayjs(new Date(year, month)));
    const chip = (value, label, look) => (
        <Chip
            key={value}
            label={label}
            selected={value === period}
            onPress={() => onChoose(value)}
            {...look}
        />
    );

    return (
        <>
            <View role="radiogroup" aria-label="Up to today" style={styles.chips}>
                {ROLLING.map(({ value, label }) => chip(value, `Last ${label}`, { style: styles.half }))}
            </View>
            <View style={styles.row}>
                <RoundButton
                    icon="chevron-back"
                    label="Earlier year"
                    repeats
                    kind="tinted"
                    onPress={() => setYear(year - 1)}
                />
                <BayText variant="heading" centred aria-live="polite" style={styles.wide}>
                    {year}
                </BayText>
                <RoundButton
                    icon="chevron-forward"
                    label="Later year"
                    repeats
                    kind="tinted"
                    disabled={isThisYear}
                    onPress={() => setYear(year + 1)}
                />
            </View>
            <View role="radiogroup" aria-label={String(year)} style={styles.chips}>
                {chip(String(year), 'Whole year', { style: styles.whole })}
                {months.map((month) =>
                    chip(month.format('YYYY-MM'), month.format('MMM'), {
                        style: styles.quarter,
                        disabled: month.isAfter(today),
                    }),
                )}
            </View>
        </>
    );
}

/** The usual periods at a tap, and any month or year in a sheet. */
export function PeriodPicker({ period, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const isUsual = AT_HAND.some(({ value }) => value === period);

    function choose(chosen) {
        setIsOpen(false);
        onChange(chosen);
    }

    return (
        <View style={styles.row}>
            <Segments
                label="Period"
                options={AT_HAND}
                value={period}
                onChange={onChange}
                style={styles.wide}
            />
            <RoundButton
                icon="calendar"
                label="Another period"
                kind={isUsual ? 'tinted' : 'solid'}
                onPress={() => setIsOpen(true)}
            />
            <Sheet visible={isOpen} title="Choose a period" onClose={() => setIsOpen(false)}>
                <PeriodChoices period={period} onChoose={choose} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wide: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    whole: { width: '100%' },
    half: { flexGrow: 1, minWidth: '48%' },
    quarter: { flexGrow: 1, minWidth: '22%' },
});
