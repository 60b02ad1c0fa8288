import { Watched } from './Watched.js';

const KEY = 'tallybay:preferences';

/** Choices that belong to the phone rather than to a person. */
export class Preferences extends Watched {
    #storage;

    values = { sound: true, vibration: true, cameraFolded: false };

    constructor(storage) {
        super();
        this.#storage = storage;
    }

    async load() {
        this.values = { ...this.values, ...JSON.parse(await this.#storage.getItem(KEY)) };
    }

    set(name, value) {
        this.values = { ...this.values, [name]: value };
        this.announce();
        // On a full disk the choice still holds until the app is closed.
        this.#storage.setItem(KEY, JSON.stringify(this.values)).catch(() => {});
    }
}
