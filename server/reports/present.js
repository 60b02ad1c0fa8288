import { pick } from '../http/replies.js';

export const presentReport = (report) =>
    pick(report, [
        'id',
        'receiptId',
        'recipients',
        'deliveredTo',
        'status',
        'error',
        'requestedBy',
        'requestedAt',
        'sentAt',
        'revision',
    ]);
