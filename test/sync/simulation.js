import assert from 'node:assert/strict';
import { syncFully } from '../support/phoneStore.js';
import { staffShop } from '../support/staffShop.js';
import { assertSound, phoneFacts, serverFacts } from './agreement.js';
import { rollDice } from './dice.js';
import { SimulatedPhone } from './SimulatedPhone.js';
import { startReceipt, USER_ACTS } from './userActs.js';

const STEPS = 160;

const takeWrittenEvents = ({ written }) =>
    written.splice(0).flatMap(({ type, body }) => (type === 'scan' ? body.events : []));

/** Notes each stored event under how its act ended. An act that waited for a late reply stores its own later. */
async function useApp(world, phone, act, outcomes) {
    outcomes.stalled.push(...takeWrittenEvents(world));
    const outcome = await phone.run((store) => act(store, world.dice));
    outcomes[outcome].push(...takeWrittenEvents(world));
}

function send(phone) {
    if (phone.isSending) return null;
    phone.isSending = true;
    return phone.run((store) => store.exchange.sendStep().finally(() => (phone.isSending = false)));
}

async function assertCountedOnce(server, businessId, { done, failed, stalled }) {
    const stored = await server.sql(
        `SELECT e.id, qty_added::float8 AS "qtyAdded", (r.removed OR l.removed) AND l.received_qty > 0 AS "isHidden"
        FROM scan_events e JOIN receipts r ON (r.business_id, r.id) = (e.business_id, e.receipt_id)
        JOIN receipt_lines l ON (l.business_id, l.receipt_id, l.id) = (e.business_id, e.receipt_id, e.line_id)
        WHERE e.business_id = $1 AND NOT is_balancing`,
        [businessId],
    );
    assert.deepEqual(failed, [], 'an act that failed stored a scan');
    const facts = (events) =>
        events.map(({ id, qtyAdded, isHidden = false }) => `${id} ${qtyAdded} ${isHidden}`).sort();
    assert.deepEqual(facts(stored), facts([...done, ...stalled]));
}

/**
 * Three phones work through one seeded run of faults. Then the faults stop, and all must agree with the
 * server. Gives the number of confirmed scans.
 */
export async function simulate(server, seed) {
    const dice = rollDice(seed);
    const world = { server, dice, delayed: [], written: [], isCalm: true };
    const staff = await staffShop(server, 3);
    const phones = staff.map((client) => new SimulatedPhone(world, client));
    const outcomes = { done: [], failed: [], stalled: [] };
    const deliverLate = () => world.delayed.splice(dice.below(world.delayed.length), 1)[0]?.();

    for (const phone of phones) await phone.restart();
    await useApp(world, phones[0], startReceipt, outcomes);
    for (const phone of phones.slice(0, 2)) await syncFully(phone.store);

    const steps = [
        [40, (phone) => useApp(world, phone, dice.pick(USER_ACTS), outcomes)],
        [32, send],
        [12, (phone) => phone.run((store) => store.exchange.pull())],
        [3, (phone) => phone.run((store) => store.exchange.completeOne())],
        [8, deliverLate],
        [5, (phone) => (phone.writesUntilDeath = dice.below(8))],
        [1, (phone) => phone.run((store) => store.tidy())],
    ].flatMap(([weight, step]) => Array(weight).fill(step));
    world.isCalm = false;
    for (let step = 0; step < STEPS; step += 1) await dice.pick(steps)(dice.pick(phones));

    world.isCalm = true;
    while (world.delayed.length) await deliverLate();
    outcomes.stalled.push(...takeWrittenEvents(world));
    for (const phone of [...phones, ...phones]) await syncFully(phone.store);

    const truth = await serverFacts(staff[0]);
    assertSound(truth);
    const refusals = phones.flatMap(({ store }) => store.refused());
    assert.deepEqual(
        refusals.filter(({ change }) => change.type === 'scan'),
        [],
    );
    await assertCountedOnce(server, staff[0].business.id, outcomes);
    for (const phone of phones) {
        assert.deepEqual(await phoneFacts(phone.store), truth);
        await phone.restart();
        assert.deepEqual(await phoneFacts(phone.store), truth);
        assert.equal(phone.store.sync.status.waiting, 0);
    }
    return outcomes.done.length;
}
