import { useNavigation } from '@react-navigation/native';
import { countDiscrepancies } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useShift } from '../../contexts/ShiftContext.js';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';
import { useConfirm, useToast } from '../modals/index.js';
import { discrepancyCounts } from './reviewWords.js';

const AFTER_CLOSING = 'Once it is closed, only a manager can reopen it.';

function closingQuestion(tally, recountCount) {
    const warnings = [
        countDiscrepancies(tally) > 0 && `Lines that differ from the invoice: ${discrepancyCounts(tally)}.`,
        recountCount > 0 && `${countOf(recountCount, 'line still needs', 'lines still need')} a recount.`,
    ].filter(Boolean);
    return warnings.length
        ? {
              title: 'Close with discrepancies?',
              message: [...warnings, AFTER_CLOSING].join(' '),
              confirmLabel: 'Close anyway',
              cancelLabel: 'Keep counting',
              tone: 'warning',
          }
        : {
              title: 'Close this receipt?',
              message: AFTER_CLOSING,
              confirmLabel: 'Close it',
              icon: 'lock-closed',
          };
}

/** Review's footer: close or reopen, and send the report. */
export function ReviewActions({ receipt, recountCount }) {
    const navigation = useNavigation();
    const { store, isManager } = useShift();
    const confirm = useConfirm();
    const toast = useToast();
    const receiptId = receipt.id;
    const report = {
        label: 'E-mail report',
        onPress: () => navigation.navigate('SendReport', { receiptId }),
    };

    async function close() {
        if (!(await confirm(closingQuestion(receipt.tally, recountCount)))) return;
        await store.closeReceipt(receiptId);
        toast('Receipt closed');
        // There is nothing left to scan, so Back leads to the list.
        const state = navigation.getState();
        const routes = state.routes.filter(
            ({ name, params }) => name !== 'CheckIn' || params.receiptId !== receiptId,
        );
        navigation.reset({ ...state, routes, index: routes.length - 1 });
    }

    async function reopen() {
        const question = {
            title: 'Reopen this receipt?',
            message: 'Anyone in your team can then change its counts.',
            confirmLabel: 'Reopen it',
            icon: 'lock-open',
        };
        if (!(await confirm(question))) return;
        await store.reopenReceipt(receiptId);
        toast('Receipt reopened', {
            action: {
                label: 'Scan',
                onPress: () => navigation.navigate('CheckIn', { receiptId }, { pop: true }),
            },
        });
    }

    const [second, main] =
        receipt.status === 'closed'
            ? [isManager && { label: 'Reopen', onPress: reopen }, { ...report, icon: 'mail' }]
            : [report, { label: 'Close receipt', onPress: close }];
    return (
        <View style={styles.row}>
            {second && <ActionButton key={second.label} kind="secondary" style={styles.second} {...second} />}
            <ActionButton key={main.label} style={styles.main} {...main} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    second: { flexGrow: 1 },
    main: { flexGrow: 3 },
});
