/** An answer that is not JSON: a page, a picture or a file to download. */
export class Reply {
    /** @param {{type: string, body: Buffer | string, status?: number, fileName?: string}} parts */
    constructor({ type, body, status = 200, fileName }) {
        Object.assign(this, { type, body, status, fileName });
    }

    send(response) {
        if (this.fileName) response.attachment(this.fileName);
        response.status(this.status).type(this.type).send(this.body);
    }
}

/** The named fields of a record, for presenting it. */
export function pick(record, names) {
    const fields = {};
    for (const name of names) fields[name] = record[name];
    return fields;
}
