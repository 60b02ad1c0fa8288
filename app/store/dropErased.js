import { ADDRESSES_IN_TEXT } from '@tallybay/rules';

function addressesIn(record) {
    const text = JSON.stringify(record);
    return (text.includes('@') && text.match(ADDRESSES_IN_TEXT)) || [];
}

/**
 * After someone's erasure, their address can linger in older copies of records and in changes that this
 * phone has sent. The server no longer knows the address, so all that no current record holds is dropped.
 */
export async function dropErased({ locker, exchange, mirror, outbox }, erasureCount) {
    const isDone = async () => erasureCount === (await locker.get('erasures'));
    const markDone = () => locker.set('erasures', erasureCount);
    const hasCopy = Boolean(mirror.cursor);
    if (!erasureCount || (await isDone())) return undefined;
    if (!hasCopy) return markDone();

    return exchange.whenCaughtUp(async () => {
        if (await isDone()) return;
        const inUse = new Set();
        await mirror.dropOutdated((record) => addressesIn(record).forEach((address) => inUse.add(address)));
        await outbox.forgetSettled((change) => addressesIn(change).some((address) => !inUse.has(address)));
        await markDone();
    });
}
