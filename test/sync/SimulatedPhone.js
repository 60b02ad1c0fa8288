import { ShownError } from '@tallybay/app/utils/ShownError.js';
import axios from 'axios';
import { memoryStorage } from '../support/memoryStorage.js';
import { openPhoneStore } from '../support/phoneStore.js';

const overHttp = axios.getAdapter('http');
const forever = () => new Promise(() => {});
const lost = () => Promise.reject(new Error('The connection was lost'));
const LOGIN_PAGE = { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Guest Wi-Fi</h1>' };

/** The app's real store on a disk that fails, a network that misbehaves and a battery that dies. */
export class SimulatedPhone {
    #disk = new Map();
    #life = null;
    #world;
    #client;

    store = null;
    isSending = false;
    writesUntilDeath = Infinity;

    /** @param world `{ server, dice, delayed, isCalm, written }` */
    constructor(world, client) {
        this.#world = world;
        this.#client = client;
    }

    #beforeWrite(life, key, value) {
        const { dice, isCalm, written } = this.#world;
        if (!isCalm && !life.isOver && (this.writesUntilDeath -= 1) < 0) {
            life.isOver = true;
            life.stall();
        }
        if (life.isOver) return forever();
        if (!isCalm && this.store && dice.chance(0.02)) throw new Error('The disk is full');
        if (value && key.includes(':out:') && !this.#disk.has(key)) {
            written.push(...JSON.parse(value).changes);
        }
        return undefined;
    }

    async #carry(life, request) {
        const { dice, isCalm, delayed } = this.#world;
        if (life.isOver) return forever();
        const send = () => overHttp(request);
        const sendUnheard = () => send().catch(() => {});
        const fates = {
            requestLost: lost,
            replyLost: () => sendUnheard().then(lost),
            loginPage: () => ({ ...LOGIN_PAGE, config: request }),
            sentTwice: () => sendUnheard().then(send),
            sentAgainLater: () => delayed.push(sendUnheard) && send(),
            requestLate: () => delayed.push(sendUnheard) && lost(),
            replyLate: async () => {
                const { task } = life;
                const reply = send();
                await reply.catch(() => {});
                await new Promise((arrive) => {
                    delayed.push(() => !life.isOver && this.run(() => (arrive(), task)));
                    life.stall();
                });
                return reply;
            },
        };
        return isCalm || dice.chance(0.65) ? send() : dice.pick(Object.values(fates))();
    }

    async restart() {
        if (this.#life) this.#life.isOver = true;
        const life = (this.#life = { isOver: false });
        Object.assign(this, { store: null, isSending: false, writesUntilDeath: Infinity });
        this.store = await openPhoneStore(this.#world.server, this.#client, {
            storage: memoryStorage(this.#disk, (key, value) => this.#beforeWrite(life, key, value)),
            adapter: (request) => this.#carry(life, request),
            newId: this.#world.dice.uuid,
        });
    }

    /** Runs a task until it is 'done', has 'failed' in a way that users are shown, or has 'stalled'. */
    async run(start) {
        const life = this.#life;
        const stalled = new Promise((resolve) => (life.stall = () => resolve('stalled')));
        life.task = Promise.resolve().then(() => start(this.store));
        const ended = life.task.then(
            () => 'done',
            (error) => (error instanceof ShownError ? 'failed' : Promise.reject(error)),
        );
        const outcome = await Promise.race([ended, stalled]);
        if (life.isOver) await this.restart();
        return outcome;
    }
}
