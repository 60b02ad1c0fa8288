import { pick } from '../http/replies.js';

export const presentReport = (report) =>
    pick(report, [
        'id',
        'receiptId',
        'recipients',
        'status',
        'error',
        'requestedBy',
        'requestedAt',
        'sentAt',
        'revision',
    ]);
