import { matchScan } from '@tallybay/rules';
import { bindActions, scanTables } from './actions/index.js';
import { dropErased } from './dropErased.js';
import { Exchange } from './Exchange.js';
import { Locker } from './Locker.js';
import { Mirror } from './Mirror.js';
import { Outbox } from './Outbox.js';
import { Paperwork } from './Paperwork.js';
import { Picture } from './Picture.js';
import { Sync } from './Sync.js';
import { Watched } from './Watched.js';
import { Writer } from './Writer.js';

const READINGS = ['uploadInvoice', 'lookUpInvoice'];

/** Each user has a store of their own in each business, so nobody sees or sends another's work. */
export const storePrefix = (userId, businessId = '') => `tallybay:store:${userId}:${businessId}`;

/** Opens one member's store on this phone. It works at once, and syncs after `sync.resume()`. */
export async function openStore({
    storage,
    files,
    api,
    newId,
    userId,
    businessId,
    onProfileChange,
    reportCrash,
}) {
    // The user may have joined another business on another phone, and it must get none of this one's work.
    api.defaults.headers.common['Business-Id'] = businessId;
    const { subscribe, announce } = new Watched();
    const locker = await Locker.open(storage, `${storePrefix(userId, businessId)}:`);
    const [mirror, outbox] = await Promise.all([Mirror.open(locker), Outbox.open(locker)]);
    const deviceId = (await locker.get('device')) ?? newId();
    // A full disk must not keep the receipts from opening.
    if (!locker.names('device').length) await locker.set('device', deviceId).catch(() => {});

    const paperwork = new Paperwork({ locker, files, api });
    const picture = new Picture({ mirror, outbox, announce });
    const writer = new Writer({ outbox, picture, newId, userId, onWritten: () => sync.noteNewWork() });
    const onPage = (page) => page.profileChanged && onProfileChange?.();
    const exchange = new Exchange({ api, files, mirror, outbox, picture, writer, onPage });
    const sync = new Sync({ exchange, outbox, mirror, announce, reportCrash });
    const actions = bindActions({ writer, picture, paperwork, newId, userId, deviceId });
    await picture.draw();

    const refusedIds = (test) =>
        outbox.setAside.filter(({ change }) => test(change)).map(({ change }) => change.id);

    function isPaperworkNeeded(kind, receiptId) {
        const isUnsent = outbox
            .outstanding()
            .some((change) => change.receiptId === receiptId && change.files);
        const status = picture.receipt(receiptId)?.status;
        return kind === 'pages' ? Boolean(status) : status === 'draft' || (kind === 'uploads' && isUnsent);
    }

    let closing;
    const close = () => {
        sync.stop();
        return (closing ??= Promise.all([exchange.end(), writer.end()]));
    };

    return {
        ...actions,
        subscribe,
        sync,
        exchange,
        paperwork,
        catalogue: picture.catalogue,
        loadCatalogue: () => picture.loadCatalogue(),
        receipts: () => picture.receipts,
        receipt: picture.receipt,
        delivery: (receiptId) => picture.open(receiptId).delivery,
        hold: (receiptId) => picture.hold(receiptId),

        /** Resolves when a receipt is whole, fetching it if the phone does not have it. */
        async load(receiptId) {
            const { delivery, loaded } = picture.open(receiptId);
            await Promise.all([loaded, picture.loadCatalogue()]);
            if (!delivery.isWhole) await exchange.download(receiptId);
        },

        /** What a scan would do, without counting it. */
        preview: (receiptId, text) =>
            matchScan(text, scanTables(picture.open(receiptId).delivery, picture.catalogue)),

        unsent: outbox.unsent,
        refused: () => outbox.setAside,
        retryRefused: writer.retryRefused,
        dismissRefused: writer.dismissRefused,

        /** A reading or a report that never reached the server is retried from the phone. */
        async readInvoice(receiptId, newFiles) {
            const ids = refusedIds(
                (change) => change.receiptId === receiptId && READINGS.includes(change.type),
            );
            if (ids.length && !newFiles) return writer.retryRefused(ids);
            await actions.readInvoice(receiptId, newFiles);
            return writer.dismissRefused(ids);
        },

        retryReport(receiptId, reportId) {
            const ids = refusedIds((change) => change.type === 'sendReport' && change.body.id === reportId);
            return ids.length ? writer.retryRefused(ids) : actions.retryReport(receiptId, reportId);
        },

        /** Frees the room that old receipts and sent files take. */
        async tidy() {
            if (!closing) await exchange.prune();
            if (!closing) await writer.inTurn(() => paperwork.tidy(isPaperworkNeeded));
            picture.refresh();
        },

        dropErased: (erasureCount) => dropErased({ locker, exchange, mirror, outbox }, erasureCount),

        close,

        async wipe() {
            await close();
            await paperwork.tidy(() => false);
            await mirror.clear();
            await locker.remove(locker.names());
        },
    };
}
