import { eventually } from './waiting.js';

/** Lets the time pass that a request's job would wait, and resolves when that job has left the queue. */
export async function endGrace({ sql }, request) {
    await eventually(async () => {
        const waiting = await sql(
            `SELECT id, (SELECT count(*) FROM graphile_worker.reschedule_jobs(ARRAY[id], run_at => now()))
            FROM graphile_worker.jobs WHERE key = $1`,
            [request.id],
        );
        return !waiting.length;
    });
}

/** Asks for a client's deletion and sees it through. */
export async function erase(server, client, body = {}) {
    await endGrace(server, await client.post('/me/deletion-request', body));
}
