import { md5 } from '@noble/hashes/legacy.js';
import { fromUint8Array } from 'js-base64';
import { base64Bytes, utf8Text } from '../base64.js';
import { calendarDate } from '../fields.js';

const HOST = 'suf.purs.gov.rs';
const OFFSET = { requestedBy: 1, signedBy: 9, counter: 17, time: 33, transactionType: 42 };
const REFUND = 1;
const HOUR = 3_600_000;

function isIntact(bytes) {
    if (bytes.length < 572 || bytes.length > 848) return false;
    const end = bytes.length - 16;
    return md5(bytes.subarray(0, end)).every((byte, index) => byte === bytes[end + index]);
}

/** Europe's clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year, month) {
    const lastDay = new Date(Date.UTC(year, month, 0, 1));
    return lastDay.getTime() - lastDay.getUTCDay() * 24 * HOUR;
}

// Hermes has no time zone data of its own, and every phone must read the same date as the server.
function dateInBelgrade(time) {
    const year = new Date(time).getUTCFullYear();
    const isSummer = time >= clockChange(year, 3) && time < clockChange(year, 10);
    const local = new Date(time + (isSummer ? 2 : 1) * HOUR);
    return calendarDate(local.getUTCFullYear(), local.getUTCMonth() + 1, local.getUTCDate());
}

/** A fiscal receipt: a link that carries a signed binary record. */
export const rsSuf = {
    id: 'rs-suf',
    country: 'Serbia',
    isServiceHost: (host) => host === HOST,
    read({ link }) {
        if (link.page !== `${HOST}/v`) return null;
        const bytes = base64Bytes(link.parameter('vl'));
        if (!isIntact(bytes)) return null;
        const record = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
        const idAt = (offset) => utf8Text(bytes.subarray(offset, offset + 8));
        const counter = record.getUint32(OFFSET.counter, true);
        const time = record.getUint32(OFFSET.time) * 2 ** 32 + record.getUint32(OFFSET.time + 4);
        return {
            invoiceNumber: `${idAt(OFFSET.requestedBy)}-${idAt(OFFSET.signedBy)}-${counter}`,
            invoiceDate: dateInBelgrade(time),
            isCreditNote: bytes[OFFSET.transactionType] === REFUND,
            reference: { host: HOST, record: fromUint8Array(bytes) },
        };
    },
};
