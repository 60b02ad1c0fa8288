/** Gives a function that runs tasks one after the other, whether or not the one before failed. */
export function takingTurns() {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
}
