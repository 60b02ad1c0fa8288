// Long enough for a phone that loses its signal between the match and its undo, even over a weekend.
const TAKE_BACK_MS = 7 * 24 * 3_600_000;

/** A receiver may undo a recent link of their own; deleting any other is the manager's. */
export const canTakeBackBoxLink = (link, userId, now) =>
    link.createdBy === userId && now - new Date(link.createdAt) < TAKE_BACK_MS;
