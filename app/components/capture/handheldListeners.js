const listeners = [];

/** Makes a listener the one that hears the handheld, until the returned function is called. */
export function listenToHandheld(listener) {
    listeners.push(listener);
    return () => {
        listeners.splice(listeners.indexOf(listener), 1);
        frontListener()?.takeFocus();
    };
}

export const frontListener = () => listeners.at(-1);
