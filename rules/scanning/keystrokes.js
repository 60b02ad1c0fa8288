const ENDS_A_SCAN = /[\r\n\t]/;
const SECOND_ENDING_MS = 1000;

const PAUSE_MS = 400;
const MACHINE_KEY_MS = 50;
const MACHINE_ENDING_MS = 200;
const FEWEST_TYPED = 4;
const FEWEST_PASTED = 8;

/** The one edit that turns a field's text into its next: how many characters went, and what came. */
export function textEdit(before, after) {
    const shorter = Math.min(before.length, after.length);
    let start = 0;
    while (start < shorter && before[start] === after[start]) start += 1;
    let end = 0;
    while (end < shorter - start && before[before.length - 1 - end] === after[after.length - 1 - end]) {
        end += 1;
    }
    return { removed: before.length - start - end, added: after.slice(start, after.length - end) };
}

/** Cuts what a handheld types into scans. A scan over `maxLength` is kept just long enough to show that. */
export function createScanCutter(maxLength) {
    let pending = '';
    let endedAt = -Infinity;

    function take() {
        const scan = pending;
        pending = '';
        return scan;
    }

    /** The scans that a `textEdit` completes. */
    function feed({ removed, added }, now) {
        const scans = [];
        pending = pending.slice(0, Math.max(0, pending.length - removed));
        added.split(ENDS_A_SCAN).forEach((part, place) => {
            if (place > 0) {
                const isLineFeedAfterReturn = !pending && now - endedAt < SECOND_ENDING_MS;
                if (!isLineFeedAfterReturn) scans.push(take());
                endedAt = now;
            }
            pending = (pending + part).slice(0, maxLength + 1);
        });
        return scans;
    }

    return { feed, take };
}

/** Watches a field that people type in, to tell when a handheld has typed in it instead. */
export function createBurstWatch() {
    let burst = null;

    function note(before, after, now) {
        const { added } = textEdit(before, after);
        const pasted = added.length > 1;
        if (!burst || pasted || burst.pasted || now - burst.at > PAUSE_MS) {
            burst = { before, pasted, scan: '', keys: 0, fastKeys: 0, at: now };
        }
        burst.scan += added;
        burst.keys += 1;
        if (now - burst.at < MACHINE_KEY_MS) burst.fastKeys += 1;
        burst.at = now;
    }

    /** On Enter or Tab: the `scan`, the text `before` it and whether it was `pasted`, or null if a person was typing. */
    function end(now) {
        const ended = burst;
        burst = null;
        if (!ended || now - ended.at > MACHINE_ENDING_MS) return null;
        const { before, scan, pasted, keys, fastKeys } = ended;
        const isScan = pasted
            ? scan.length >= FEWEST_PASTED && /^\S*\d\S*\s*$/.test(scan)
            : scan.length >= FEWEST_TYPED && fastKeys > keys * 0.6;
        return isScan ? { scan, before, pasted } : null;
    }

    return { note, end };
}
