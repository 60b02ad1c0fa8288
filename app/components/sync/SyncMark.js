import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useSyncStatus } from '../../hooks/useStore.js';
import { themed } from '../../utils/themed.js';
import { growth, radius, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { BayText, Icon } from '../common/index.js';
import { syncLook } from './syncLook.js';
import { SyncSheet } from './SyncSheet.js';

// A scan is usually sent sooner than this, and the mark should not flicker with each one.
const QUIET_MS = 1000;

/** The quiet mark in a header that says how syncing stands. A tap lists what waits and what was refused. */
export function SyncMark() {
    const styles = useStyles();
    const status = useSyncStatus();
    const [isOpen, setIsOpen] = useState(false);
    const [hasWaitedLong] = useDebounce(status.waiting > 0, QUIET_MS);
    const waiting = hasWaitedLong || !status.isOnline ? status.waiting : 0;
    const isAlarm = status.state === 'attention';

    return (
        <>
            <Touch
                label={`Sync: ${syncLook(status).label}`}
                onPress={() => setIsOpen(true)}
                style={[
                    styles.mark,
                    (waiting > 0 || !status.isOnline) && styles.noticed,
                    isAlarm && styles.alarm,
                ]}
            >
                <Icon name={syncLook({ ...status, waiting }).icon} tone="onBrand" />
                {waiting > 0 && !isAlarm && (
                    <BayText variant="label" tone="onBrand" maxFontSizeMultiplier={growth.bar}>
                        {waiting}
                    </BayText>
                )}
            </Touch>
            {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        mark: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.xs,
            paddingHorizontal: space.md,
            borderRadius: radius.pill,
        },
        noticed: { backgroundColor: colors.scrim },
        alarm: { backgroundColor: colors.tones.danger.solid },
    }),
);
