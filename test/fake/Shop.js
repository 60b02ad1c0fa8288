import { EventEmitter } from 'node:events';

/** One business's records, in arrays. A record's `revision` is the number of the write that last touched it. */
export class Shop extends EventEmitter {
    members = [];
    suppliers = [];
    products = [];
    boxLinks = [];
    receipts = [];
    lines = [];
    events = [];
    reports = [];
    /** The ids of the writes that must not be done twice. */
    acts = new Set();
    writes = 0;

    constructor(business) {
        super();
        this.business = business;
    }

    get position() {
        return `${this.writes}.0`;
    }

    find = (kind, id) => this[kind].find((record) => record.id === id);

    /** A receipt's lines, events or reports. */
    partsOf = (kind, receipt) => this[kind].filter(({ receiptId }) => receiptId === receipt.id);

    change(record, fields) {
        this.writes += 1;
        Object.assign(record, fields, { revision: this.writes });
        this.emit('change');
        return record;
    }

    add(kind, record) {
        this[kind].push(record);
        return this.change(record, { firstRevision: this.writes + 1 });
    }
}
