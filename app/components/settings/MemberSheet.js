import { useState } from 'react';
import { useAccountChange } from '../../hooks/useAccountChange.js';
import { useTeam } from '../../hooks/useTeam.js';
import { changeRole, removeMember } from '../../services/business.js';
import { formatDay } from '../../utils/dates.js';
import { breakable, ROLES } from '../../utils/people.js';
import { ActionButton } from '../buttons/index.js';
import { RowGroup } from '../cards/index.js';
import { Notice } from '../common/index.js';
import { ChoiceRow } from '../inputs/index.js';
import { Sheet, useConfirm, useToast } from '../modals/index.js';

const STEP_DOWN = {
    title: 'Become a receiver?',
    message: 'Only another manager can make you a manager again.',
    confirmLabel: 'Become a receiver',
};

const REMOVE = {
    title: 'Remove from the team?',
    message:
        'They lose access and reports at once, and scans that their phone has not sent do not arrive. Their counts stay. The invite code is replaced, so that they cannot come back with it.',
    confirmLabel: 'Remove',
    icon: 'person-remove',
    danger: true,
};

/** Changes a member's role, or removes them. */
export function MemberSheet({ member, onClose }) {
    const confirm = useConfirm();
    const toast = useToast();
    const change = useAccountChange(changeRole);
    const remove = useAccountChange(removeMember);
    const { me, heir, endsBusiness } = useTeam();
    const [role, setRole] = useState(member.role);
    const isMe = member.id === me.id;
    const isLastManager = isMe && Boolean(heir || endsBusiness);

    async function saveRole() {
        if (isMe && !(await confirm(STEP_DOWN))) return;
        await change({ id: member.id, role });
        toast(`${isMe ? 'You are' : `${breakable(member.email)} is`} now a ${role}`);
        onClose();
    }

    async function removeFromTeam() {
        if (!(await confirm(REMOVE))) return;
        await remove(member.id);
        toast(`${breakable(member.email)} was removed`);
    }

    return (
        <Sheet
            title={breakable(member.email)}
            subtitle={`Joined on ${formatDay(member.joinedAt)}`}
            onClose={onClose}
            footer={<ActionButton label="Change role" disabled={role === member.role} onPress={saveRole} />}
        >
            <RowGroup>
                {['receiver', 'manager'].map((name) => (
                    <ChoiceRow
                        key={name}
                        {...ROLES[name]}
                        isChosen={name === role}
                        disabled={isLastManager && name !== role}
                        onPress={() => setRole(name)}
                    />
                ))}
            </RowGroup>
            {isLastManager && (
                <Notice message="A business needs a manager. To step down, make someone else one first." />
            )}
            {!isMe && (
                <ActionButton
                    label="Remove from the team"
                    icon="person-remove"
                    kind="quiet"
                    tone="danger"
                    onPress={removeFromTeam}
                />
            )}
        </Sheet>
    );
}
