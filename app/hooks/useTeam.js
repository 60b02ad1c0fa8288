import { afterLeaving } from '@tallybay/rules';
import { useShift } from '../contexts/ShiftContext.js';

/** The user's own Member as `me`, and `{ others, heir, endsBusiness }` for if they were to go. */
export function useTeam(successorId) {
    const { user, members } = useShift().profile;
    const me = members.find(({ userId }) => userId === user.id);
    return me ? { me, ...afterLeaving(members, me, successorId) } : {};
}
