import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createProcessPool } from '@tallybay/server/reader/isolation/pool.js';
import { eventually } from '../support/waiting.js';

const OPTIONS = {
    script: `${import.meta.dirname}/unrulyProcess.js`,
    processes: 1,
    priority: 10,
    timeoutMs: 60_000,
    idleMs: 60_000,
    memoryBytes: 250 * 1024 * 1024,
};

function poolFor(t, options) {
    const pool = createProcessPool({ ...OPTIONS, ...options });
    t.after(() => pool.close());
    return pool;
}

/** In a container nothing may collect an orphan that has died, so it stays listed as a zombie. */
function hasEnded(pid) {
    try {
        process.kill(pid, 0);
        return readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z ');
    } catch (error) {
        return error.code === 'ESRCH';
    }
}

test('tasks queue for one warm child, at low priority and without the parent’s environment', async (t) => {
    const pool = poolFor(t);
    const [first, second] = await Promise.all([pool.run('describe'), pool.run('describe')]);
    assert.notEqual(first.result.pid, process.pid);
    assert.equal(second.result.pid, first.result.pid);
    assert.ok(first.result.priority >= 10);
    assert.equal(first.result.path, undefined);
});

for (const [task, expected] of Object.entries({ exit: 'crashed', fail: 'crashed', swell: 'out-of-memory' })) {
    test(`"${task}" fails only its own task, as ${expected}`, async (t) => {
        const pool = poolFor(t);
        const [broken, next] = await Promise.all([pool.run(task), pool.run('describe')]);
        assert.equal(broken.breakdown, expected);
        assert.doesNotMatch(JSON.stringify(broken), /words from an invoice/);
        assert.ok(next.result.pid);
    });
}

test('a hung task is ended at the time limit, and the next one works', async (t) => {
    const pool = poolFor(t);
    const { pid } = (await pool.run('describe')).result;
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const outcome = await pool.run('hang', () => t.mock.timers.tick(OPTIONS.timeoutMs));
    t.mock.timers.reset();
    assert.equal(outcome.breakdown, 'timed-out');
    assert.notEqual((await pool.run('describe')).result.pid, pid);
    await eventually(() => hasEnded(pid));
});

test('an idle child is released, and another starts on need', async (t) => {
    const pool = poolFor(t, { idleMs: 20 });
    const { pid } = (await pool.run('describe')).result;
    await eventually(() => hasEnded(pid));
    assert.notEqual((await pool.run('describe')).result.pid, pid);
});

test('closing rejects running and waiting tasks, so that they can be tried again elsewhere', async (t) => {
    const pool = poolFor(t);
    const outcomes = await Promise.allSettled([pool.run('hang', () => pool.close()), pool.run('describe')]);
    assert.deepEqual(
        outcomes.map(({ status }) => status),
        ['rejected', 'rejected'],
    );
});

test('a hung child dies with its parent', async () => {
    const source = `
        import { createProcessPool } from '${import.meta.resolve('@tallybay/server/reader/isolation/pool.js')}';
        createProcessPool(${JSON.stringify(OPTIONS)}).run('hang', ({ pid }) => process.stdout.write(String(pid)));`;
    const parent = spawn(process.execPath, ['--input-type=module', '--eval', source]);
    const pid = Number(await once(parent.stdout, 'data'));
    assert.equal(hasEnded(pid), false);
    parent.kill('SIGKILL');
    await eventually(() => hasEnded(pid));
});
