import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShift } from '../../contexts/ShiftContext.js';
import { useFirstSteps } from '../../hooks/useFirstSteps.js';
import { useStoredInFront } from '../../hooks/useStore.js';
import { size, space } from '../../utils/tokens.js';
import { RoundButton, Touch } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, ProgressBar } from '../common/index.js';

/** A new manager's checklist. It ticks itself off, and draws nothing once done or dismissed. */
export function FirstSteps() {
    const { profile, isManager } = useShift();
    const [{ isHidden, hasInvited }, mark] = useFirstSteps();
    const isKnown = useStoredInFront((store) => store.sync.status.hasReceipts);
    const hasReceipt = useStoredInFront((store) => store.receipts().length > 0);

    const steps = [
        {
            label: 'Add a management e-mail',
            route: 'ManagementEmails',
            isDone: profile.business.managementEmails.length > 0,
        },
        { label: 'Invite your team', route: 'Invite', isDone: hasInvited || profile.members.length > 1 },
        { label: 'Add your first invoice', route: 'NewReceipt', isDone: hasReceipt },
    ];
    const done = steps.filter(({ isDone }) => isDone).length;
    if (!isManager || !isKnown || isHidden || done === steps.length) return null;

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <BayText variant="subheading" role="heading" aria-level={2}>
                    Get set up
                </BayText>
                <ProgressBar value={done / steps.length} label="Steps done" style={styles.wide} />
                <BayText variant="caption" tone="muted">
                    {done} of {steps.length}
                </BayText>
                <RoundButton
                    icon="close"
                    label="Dismiss checklist"
                    onPress={() => mark('isHidden')}
                    style={styles.close}
                />
            </View>
            {steps.map((step) => (
                <Step key={step.route} {...step} />
            ))}
        </Card>
    );
}

function Step({ label, route, isDone }) {
    const navigation = useNavigation();
    return (
        <Touch
            label={isDone ? `${label}, done` : label}
            onPress={() => navigation.navigate(route)}
            style={[styles.row, styles.step]}
        >
            <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isDone ? 'success' : 'brand'}
            />
            <BayText
                variant="label"
                tone={isDone ? 'muted' : 'text'}
                style={[styles.wide, isDone && styles.struck]}
            >
                {label}
            </BayText>
            {!isDone && <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />}
        </Touch>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: space.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    step: { paddingVertical: space.sm },
    wide: { flex: 1 },
    close: { marginLeft: -space.md, marginRight: -space.lg },
    struck: { textDecorationLine: 'line-through' },
});
