/** Something that React's `useSyncExternalStore` can follow. */
export class Watched {
    #listeners = new Set();

    subscribe = (listener) => {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    };

    announce = () => this.#listeners.forEach((listener) => listener());
}
