// Long enough for a scan's feedback to be drawn before its upload takes the thread.
const START_AFTER_MS = 100;
const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** Runs `step` for as long as it reports more to do, rests until nudged, and backs off after a failure. */
export class Loop {
    #step;
    #onFailure;
    #failures = 0;
    #timer = null;
    #running = null;
    #isNudged = false;
    #isOn = false;

    constructor(step, onFailure) {
        this.#step = step;
        this.#onFailure = onFailure;
    }

    async #run() {
        try {
            let more = true;
            while (this.#isOn && (more || this.#isNudged)) {
                this.#isNudged = false;
                more = await this.#step();
                this.#failures = 0;
            }
        } catch (error) {
            if (!this.#isOn) return;
            this.#onFailure(error);
            // Spread out, so that a whole shift's phones do not return in the same instant.
            const delay =
                Math.min(FIRST_DELAY_MS * 2 ** this.#failures, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
            this.#failures += 1;
            this.#runAfter(delay);
        }
    }

    #runAfter(delay) {
        this.#timer = setTimeout(async () => {
            this.#timer = null;
            await (this.#running = this.#run());
            this.#running = null;
            if (this.#isNudged) this.nudge();
        }, delay);
    }

    /** There is new work. A back-off runs its course. */
    nudge() {
        this.#isNudged = true;
        if (this.#isOn && !this.#running && !this.#timer) this.#runAfter(START_AFTER_MS);
    }

    /** Starts the loop, or cuts its back-off short. */
    wake() {
        this.#isOn = true;
        this.#failures = 0;
        clearTimeout(this.#timer);
        this.#timer = null;
        this.nudge();
    }

    stop() {
        this.#isOn = false;
        clearTimeout(this.#timer);
        this.#timer = null;
    }
}
