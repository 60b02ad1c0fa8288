const VERSION_KEY = 'tallybay:format';

/** The step at index n turns stored format n + 1 into n + 2. Each must be safe to run again after a crash. */
const MIGRATIONS = [];

/** Brings all that an earlier release stored on the phone up to this release's format. */
export async function migrateStorage(storage, migrations = MIGRATIONS) {
    const current = migrations.length + 1;
    const stored = Number(await storage.getItem(VERSION_KEY));
    if (stored > current) throw new Error('This phone holds data from a newer Tallybay. Update the app.');
    if (!stored) return storage.setItem(VERSION_KEY, String(current));
    for (let version = stored; version < current; version += 1) {
        await migrations[version - 1](storage);
        await storage.setItem(VERSION_KEY, String(version + 1));
    }
}
