import { Locker } from './Locker.js';
import { storePrefix } from './openStore.js';
import { Paperwork } from './Paperwork.js';

const STORE_KEY = new RegExp(`^${storePrefix('([^:]+)', '[^:/]+')}`);

/** Each stored key of a member's store, with that store's `prefix` and its user. */
async function storeKeys(storage) {
    const found = (await storage.getAllKeys()).map((key) => STORE_KEY.exec(key)).filter(Boolean);
    return found.map(({ input: key, 0: prefix, 1: userId }) => ({ key, prefix, userId }));
}

/** The ids of the users of whom this phone holds anything. */
export const usersWithCopies = async ({ storage }) =>
    new Set((await storeKeys(storage)).map(({ userId }) => userId));

/** Removes all that the phone holds for a user, in every business. The files go first, as the keys name them. */
export async function wipeCopies({ storage, files }, userId) {
    const all = await storeKeys(storage);
    const own = all.filter((entry) => entry.userId === userId);
    for (const prefix of new Set(own.map((entry) => entry.prefix))) {
        await new Paperwork({ locker: await Locker.open(storage, `${prefix}:`), files }).tidy(() => false);
    }
    if (own.length === all.length) await files.discardAll();
    if (own.length) await storage.multiRemove(own.map(({ key }) => key));
}
