import { Refusal } from '../faults.js';
import { catalogueActions } from './catalogue.js';
import { countingActions } from './counting.js';
import { draftActions } from './drafts.js';
import { lineActions } from './lines.js';
import { receiptActions } from './receipts.js';
import { teachingActions } from './teaching.js';

const ACTIONS = {
    ...draftActions,
    ...receiptActions,
    ...lineActions,
    ...countingActions,
    ...teachingActions,
    ...catalogueActions,
};

/** What `matchScan` needs to know of a delivery. */
export const scanTables = (delivery, catalogue) => ({
    lineIndex: delivery.lineIndex,
    boxIndex: catalogue.boxIndex,
    receivedOf: (line) => delivery.line(line.id).receivedQty,
});

/**
 * Everything that a user can do. Each action resolves once it is stored on the phone, or rejects with an
 * error whose message is fit to show, having changed nothing.
 */
export function bindActions({ writer, picture, ...rest }) {
    async function loadDelivery(receiptId) {
        const { delivery, loaded } = picture.open(receiptId);
        await loaded;
        return delivery;
    }

    const context = {
        ...rest,
        commit: writer.commit,
        catalogue: picture.catalogue,
        receipt: picture.receipt,
        scanTables: (delivery) => scanTables(delivery, picture.catalogue),
        loadDelivery,

        /** The delivery, if it is being received. */
        async openDelivery(receiptId) {
            const delivery = await loadDelivery(receiptId);
            const status = delivery.receipt?.status;
            if (status === 'closed') throw new Refusal('This receipt is closed. A manager can reopen it');
            if (status !== 'receiving') throw new Refusal('This receipt is not being received');
            if (!delivery.isWhole) throw new Refusal('This receipt has not finished loading');
            return delivery;
        },

        lineOf(delivery, lineId) {
            const line = delivery.line(lineId);
            if (!line) throw new Refusal('That line has been removed');
            return line;
        },
    };

    const inTurn =
        (action) =>
        (...input) =>
            writer.inTurn(async () => {
                await picture.loadCatalogue();
                return action(context, ...input);
            });
    return Object.fromEntries(Object.entries(ACTIONS).map(([name, action]) => [name, inTurn(action)]));
}
