/** An engine that `start`s on the first `get()`, and again on the first one after `release()`. */
export function onDemand(start, stop) {
    let engine = null;
    return {
        get: () => (engine ??= start()),
        async release() {
            const started = engine;
            engine = null;
            if (started) await stop(await started);
        },
    };
}
