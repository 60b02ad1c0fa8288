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

const TYPING_LASTS_MS = 1000;
let typingUntil = 0;

export function noteHandheldTyping() {
    typingUntil = performance.now() + TYPING_LASTS_MS;
}

export const isHandheldTyping = () => performance.now() < typingUntil;
