import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

export const STORAGE_PLACE = { database: 'tallybay-storage', table: 'values' };

const store = createStore(STORAGE_PLACE.database, STORAGE_PLACE.table);

/** The part of AsyncStorage that the app uses, on IndexedDB, since localStorage holds only 5 MB. */
export const storage = {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
    multiGet: async (wanted) =>
        (await getMany(wanted, store)).map((value, place) => [wanted[place], value ?? null]),
    multiRemove: (unwanted) => delMany(unwanted, store),
};
