/** Passes the real reader's next result through `alter`, which may take its time or give another. */
export function alterNextReading({ services: { reader } }, alter) {
    const { read } = reader;
    reader.read = (...input) => {
        reader.read = read;
        return read(...input).then(alter);
    };
}

/** Keeps the next result back until `release()`. `held` resolves once it is waiting. */
export function holdNextReading(server) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const held = new Promise((resolve) =>
        alterNextReading(server, (result) => {
            resolve();
            return released.then(() => result);
        }),
    );
    return { held, release };
}
