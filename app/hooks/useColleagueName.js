import { useShift } from '../contexts/ShiftContext.js';

/** Gives a function from a user's id to what the app calls them. */
export function useColleagueName() {
    const { user, members } = useShift().profile;
    return (userId) =>
        userId === user.id
            ? 'You'
            : (members.find((member) => member.userId === userId)?.email ?? 'Former member');
}
