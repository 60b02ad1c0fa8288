/** The key-value store's interface over a Map. `beforeWrite(key, value)` may throw or stall each write. */
export function memoryStorage(disk = new Map(), beforeWrite = () => {}) {
    const storage = {
        disk,
        getItem: async (key) => disk.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
        getAllKeys: async () => [...disk.keys()],
        async setItem(key, value) {
            await beforeWrite(key, value);
            disk.set(key, value);
        },
        async removeItem(key) {
            await beforeWrite(key);
            disk.delete(key);
        },
        // One key at a time, as on iOS.
        async multiRemove(keys) {
            for (const key of keys) await storage.removeItem(key);
        },
    };
    return storage;
}
