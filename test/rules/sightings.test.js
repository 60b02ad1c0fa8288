import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSightings } from '@tallybay/rules';
import { OIL, OIL_14, RICE } from './scanFixtures.js';

const scansAmong = (times, options, sightings = createSightings()) =>
    times.filter((time) => sightings.isScan(OIL, time, options));

test('the 800 ms run from the last sighting, so a code held in view counts once', () => {
    assert.deepEqual(scansAmong([0, 700, 1400, 2199, 2999, 3100]), [0, 2999]);
});

test('two codes in view count once each', () => {
    const sightings = createSightings();
    const frames = [OIL, RICE, OIL, RICE, `01${OIL_14}10B7`];
    assert.deepEqual(
        frames.filter((code, frame) => sightings.isScan(code, frame * 100)),
        [OIL, RICE],
    );
});

test('a code that matches nothing needs two frames that agree', () => {
    assert.deepEqual(scansAmong([0, 1000, 1100, 1200], { trusted: false }), [1100]);
});

test('a code seen during a pause has to leave the view before it counts', () => {
    const sightings = createSightings();
    assert.deepEqual(scansAmong([0, 500], { paused: true }, sightings), []);
    assert.deepEqual(scansAmong([900, 1800], {}, sightings), [1800]);
});

test('a code that stays in view while the camera is off does not count again', () => {
    const sightings = createSightings();
    sightings.isScan(OIL, 0);
    sightings.cameraStopped(100);
    sightings.cameraStarted(60_000);
    assert.deepEqual(scansAmong([61_500, 61_600, 63_000], {}, sightings), [63_000]);
});
