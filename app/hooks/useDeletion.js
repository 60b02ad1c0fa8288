import { useState } from 'react';
import { useConfirm, useToast } from '../components/modals/index.js';
import { useDevice } from '../contexts/DeviceContext.js';
import { useShift } from '../contexts/ShiftContext.js';
import { cancelDeletion, fetchOwnData, requestDeletion } from '../services/account.js';
import { sendAllWork } from '../store/sendAllWork.js';
import { breakable } from '../utils/people.js';
import { countOf } from '../utils/wording.js';
import { useAccountChange } from './useAccountChange.js';
import { useTeam } from './useTeam.js';

function lastQuestion({ business, deletionGraceDays: days }, { heir, endsBusiness }) {
    const sentences = [
        endsBusiness && `${business.name} goes too, with all its receipts and invoices.`,
        heir && `${breakable(heir.email)} will become the manager.`,
        days
            ? `You have ${countOf(days, 'day')} to cancel. After that it cannot be undone.`
            : 'This happens at once and cannot be undone.',
    ];
    return {
        title: endsBusiness ? 'Delete your data and your business?' : 'Delete your data?',
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: endsBusiness ? 'Delete both' : 'Delete',
        cancelLabel: 'Keep my data',
        icon: 'trash',
        danger: true,
    };
}

/** Downloading the user's data, asking for its deletion and cancelling that. */
export function useDeletion() {
    const { api, store, profile, refreshProfile, signOut } = useShift();
    const { files } = useDevice();
    const confirm = useConfirm();
    const toast = useToast();
    const cancel = useAccountChange(cancelDeletion);
    const [chosenId, chooseHeir] = useState(null);
    const request = profile.deletionRequest;
    const team = useTeam(request ? request.successorId : chosenId);

    return {
        request,
        team,
        chooseHeir,

        download: async () =>
            files.share({
                name: 'my-tallybay-data.json',
                type: 'application/json',
                bytes: await fetchOwnData(api),
            }),

        async ask() {
            if (!(await confirm(lastQuestion(profile, team)))) return;
            if (store) await sendAllWork(store);
            const { dueAt, requestedAt } = await requestDeletion(api, team.heir?.id);
            await (dueAt > requestedAt ? refreshProfile() : signOut({ erase: true }));
        },

        async cancel() {
            await cancel();
            toast('Deletion cancelled. Your data stays.');
        },
    };
}
