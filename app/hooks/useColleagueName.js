import { useShift } from '../contexts/ShiftContext.js';
import { breakable } from '../utils/people.js';

/** Gives a function from a user's id to what the app calls them. */
export function useColleagueName() {
    const { user, members } = useShift().profile;
    return (userId) =>
        userId === user.id
            ? 'You'
            : breakable(members.find((member) => member.userId === userId)?.email ?? 'Former member');
}
