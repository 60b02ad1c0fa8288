export class Refused extends Error {
    constructor(status, code, message) {
        super(message);
        Object.assign(this, { status, code });
    }
}

export const invalid = (message) => new Refused(400, 'invalid_input', message);

export function found(record) {
    if (!record) throw new Refused(404, 'not_found', 'That does not exist.');
    return record;
}
