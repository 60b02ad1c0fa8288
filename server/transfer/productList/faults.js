/** Why a whole file cannot be read. */
export class BadFile extends Error {}

/** Why one row is left out. It is no Error, as a stack trace for each of 100,000 rows costs seconds. */
export class BadRow {
    constructor(message) {
        this.message = message;
    }
}

export const quoted = (text) => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
