import { ShownError } from '../utils/ShownError.js';

/** Something that the user asked for cannot be done. */
export class Refusal extends ShownError {}

/** The phone could not store something. */
export class StorageFault extends ShownError {
    constructor(cause) {
        super('Not saved: this phone’s storage is full or failing. Free some space and try again.', {
            cause,
        });
    }
}

/** Checks input with the server's own schema, so that nothing waits in the outbox only to be refused. */
export function checked(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (error) throw new Refusal(error.issues[0].message);
    return data;
}
