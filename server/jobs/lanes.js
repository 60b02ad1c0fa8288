import { clearExpired } from '../accounts/clearExpired.js';
import { tellSuccessor } from '../businesses/tellSuccessor.js';
import { deletionJobs } from '../deletion/jobs.js';
import { readInvoice } from '../receipts/readInvoice.js';
import { mailReport } from '../reports/mailReport.js';
import { dropImport, importProducts } from '../transfer/importProducts.js';

/**
 * Every job, as `(services, payload, { attempt, isLastAttempt })`. A job can run twice after a crash, so
 * each is safe to repeat. Reading has a lane of its own, so that a long invoice holds up no mail.
 */
export const LANES = [
    { concurrency: 1, jobs: { readInvoice } },
    {
        concurrency: 4,
        jobs: { mailReport, importProducts, dropImport, clearExpired, tellSuccessor, ...deletionJobs },
        crontab: '17 * * * * clearExpired\n47 * * * * queueOverdueDeletions',
    },
];
