import { useState } from 'react';
import { useShift } from '../../contexts/ShiftContext.js';
import { useAccountChange } from '../../hooks/useAccountChange.js';
import { useStored } from '../../hooks/useStore.js';
import { useTeam } from '../../hooks/useTeam.js';
import { leaveBusiness } from '../../services/business.js';
import { sendAllWork } from '../../store/sendAllWork.js';
import { ActionButton } from '../buttons/index.js';
import { BayText, Notice } from '../common/index.js';
import { Sheet, useToast } from '../modals/index.js';
import { HeirChoice } from './HeirChoice.js';

/** Says what leaving the business means for this member, and does it. */
export function LeaveSheet({ onClose }) {
    const { store, profile } = useShift();
    const toast = useToast();
    const leave = useAccountChange(leaveBusiness);
    const [chosenId, chooseHeir] = useState(null);
    const team = useTeam(chosenId);
    const mustStay = useStored(({ receipts }) => receipts().length > 0) && team.endsBusiness;
    const { name } = profile.business;

    async function go() {
        await sendAllWork(store);
        await leave(team.heir?.id);
        toast(`You have left ${name}`);
    }

    const label = team.endsBusiness ? 'Leave and delete it' : 'Leave';
    return (
        <Sheet
            title={`Leave ${name}?`}
            onClose={onClose}
            footer={!mustStay && <ActionButton label={label} icon="walk" kind="danger" onPress={go} />}
        >
            {team.endsBusiness ? (
                <Notice
                    tone="warning"
                    title="You are its only member"
                    message={
                        mustStay
                            ? 'Its receipts would be lost. If they were only trials, discard them first. Or invite someone to take over, or use “Delete my data” to erase the business.'
                            : 'It has no receipts, so it is deleted when you leave, with its suppliers, products and box links. You keep your account.'
                    }
                />
            ) : (
                <BayText tone="muted">
                    You will no longer see its receipts, and your counts stay with it. To come back, you need
                    an invitation.
                </BayText>
            )}
            <HeirChoice team={team} onChoose={chooseHeir} />
        </Sheet>
    );
}
