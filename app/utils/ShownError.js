/** A failure that is expected now and then, with a message written for the user. */
export class ShownError extends Error {}
