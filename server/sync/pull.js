import { CATALOGUE_KINDS, cataloguePage, catalogueRecords } from '../catalogue/records.js';
import { inQuickLane } from '../database/transact.js';
import { ApiError } from '../http/errors.js';
import { searchReceipts } from '../receipts/search.js';
import { entriesAfter, holdsPositions, latestPosition } from './changeLog.js';
import { changedReceipts } from './changedReceipts.js';
import { writeCursor } from './cursor.js';

const receiptStage =
    (status) =>
    async (books, { after, history }) => {
        const { receipts, more } = await searchReceipts(books, { status, after });
        return {
            kind: 'receipts',
            records: receipts,
            more: more && (status === 'open' || history === 'all'),
        };
    };

const catalogueStage =
    (kind) =>
    async (books, { after }) => ({ kind, ...(await cataloguePage(books, kind, after)) });

// Open receipts come first, so that a new phone can work before the rest has arrived.
const FIRST_COPY = [receiptStage('open'), receiptStage('closed'), ...CATALOGUE_KINDS.map(catalogueStage)];

/** Adds stages of the first copy to `page` until one fills it, and says where to go on. */
async function continueFirstCopy(books, page, { stage, after }, history) {
    for (let at = stage; at < FIRST_COPY.length; at += 1) {
        const { kind, records, more } = await FIRST_COPY[at](books, {
            after: at === stage ? after : undefined,
            history,
        });
        const changed = new Set(page[kind].map(({ id }) => id));
        page[kind].push(...records.filter(({ id }) => !changed.has(id)));
        if (more) return { stage: at, after: records.at(-1).id };
    }
    return {};
}

/** One page of what changed since a cursor. */
export async function pullChanges({ books, query: { since, acknowledged = [], history } }) {
    const latest = await latestPosition(books);
    const cursor = since ?? { ...latest, stage: 0 };
    if (!(await holdsPositions(books, [cursor, ...acknowledged]))) {
        throw new ApiError(
            410,
            'server_restored',
            'The server was restored from a backup. Sync again from the start.',
        );
    }

    const entries = latest.seq > cursor.seq ? await entriesAfter(books, cursor) : [];
    const touched = entries.map((entry) => entry.touched);
    const page = { receipts: await changedReceipts(books, touched) };
    for (const kind of CATALOGUE_KINDS) {
        page[kind] = await catalogueRecords(
            books,
            kind,
            touched.flatMap((entry) => entry[kind] ?? []),
        );
    }

    const { seq, mark } = entries.at(-1) ?? cursor;
    const rest = await continueFirstCopy(books, page, cursor, history);
    return {
        ...page,
        profileChanged: touched.some((entry) => entry.profile),
        cursor: writeCursor({ seq, mark, ...rest }),
        more: seq < latest.seq || 'stage' in rest,
    };
}

export async function waitForChanges({ services, member, query: { since, acknowledged, wait }, signal }) {
    if (!wait || !since || since.stage != null || acknowledged) return;
    const isBehind = async () => {
        const { seq, mark } = await latestPosition(inQuickLane(services, member.businessId));
        return seq !== since.seq || mark !== since.mark;
    };
    await services.changeFeed.waitForChange(member.businessId, { isBehind, seconds: wait, signal });
}
