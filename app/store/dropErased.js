import { ADDRESSES_IN_TEXT } from '@tallybay/rules';

const addressesIn = (record) => JSON.stringify(record).match(ADDRESSES_IN_TEXT) ?? [];

/**
 * After someone's erasure, their address can linger in older copies of records and in changes that this
 * phone has sent. The server no longer knows the address, so all that no current record holds is dropped.
 */
export async function dropErased({ locker, exchange, mirror, outbox }, erasureCount) {
    if (!erasureCount || erasureCount === (await locker.get('erasures'))) return;
    await exchange.whenCaughtUp(async () => {
        const inUse = new Set();
        await mirror.dropOutdated((record) => addressesIn(record).forEach((address) => inUse.add(address)));
        await outbox.forgetSettled((change) => addressesIn(change).some((address) => !inUse.has(address)));
        await locker.set('erasures', erasureCount);
    });
}
