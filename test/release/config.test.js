import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from '@tallybay/dev/runExpo.js';

const APP = path.resolve(import.meta.dirname, '../../app');
const GOOGLE_SERVICES_PLIST = path.join(import.meta.dirname, 'empty.plist');

const config = JSON.parse(
    await runExpo(APP, ['config', '--type', 'introspect', '--json'], { GOOGLE_SERVICES_PLIST }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the permissions in use', () => {
    const asked = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(asked.sort(), ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
});

test('Android runs no service, makes no backup and has room for the store', () => {
    const [application] = manifest.application;
    assert.deepEqual(application.service ?? [], []);
    assert.equal(application.$['android:allowBackup'], 'false');
    const cap = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    assert.equal(cap.value, '512');
});

test('Android keeps the screen when a handheld connects or falls asleep', () => {
    const [{ $: activity }] = manifest.application[0].activity;
    const handled = activity['android:configChanges'].split('|');
    for (const change of ['keyboard', 'keyboardHidden', 'navigation']) {
        assert.ok(handled.includes(change), change);
    }
});

test('iOS explains the camera and photos, and asks for no microphone or background work', () => {
    // The development client adds the local network text, and takes it out of a release build.
    const reasons = Object.keys(ios.infoPlist).filter((key) =>
        /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );
    assert.deepEqual(reasons.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    for (const reason of reasons) assert.match(ios.infoPlist[reason], /^Tallybay .*invoice/);
    assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the app has its ids, version and pictures', () => {
    assert.equal(config.android.package, 'app.tallybay');
    assert.equal(config.ios.bundleIdentifier, 'app.tallybay');
    assert.match(config.version, /^\d+\.\d+\.\d+$/);
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    for (const picture of [config.icon, splash.image, ...Object.values(config.android.adaptiveIcon)]) {
        assert.ok(existsSync(path.join(APP, picture)), picture);
    }
});
