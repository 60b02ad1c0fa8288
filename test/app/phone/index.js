// The production entry on a stand-in phone, against the fake API. Import this before anything of the app.
import { mockCachedFile, mockHardware } from './hardware.js';
import { network } from './network.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordError } from '@react-native-firebase/crashlytics';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';
import { startFakeApi } from '../../fake/index.js';
import { nativeFaults } from './nativeFaults.js';

export { mockCachedFile as cachedFile, mockHardware as hardware, network };

export const api = {};
/** The names of the screens on which `see` has found something. */
export const screensSeen = new Set();

const LOADING_MS = 600_000;
const PATIENCE_MS = 45_000;

// React Query's five-minute cache timers would keep a finished run alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (task, ms) => setTimeout(task, ms).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
});

beforeAll(async () => {
    Object.assign(api, await startFakeApi());
    process.env.EXPO_PUBLIC_API_URL = `${api.url}/`;
    require('@tallybay/app/index.js');
}, LOADING_MS);
afterAll(() => api.close());

// Any warning or crash report fails a test, but for this one from React Navigation's stack.
const isOurs = (complaint) => !complaint.startsWith('InteractionManager has been deprecated');
const complaints = [];
for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
}
recordError.mockImplementation((_crashlytics, { stack }) => complaints.push(stack));

beforeEach(async () => {
    // Syncing runs by itself on real timers, so React cannot be told of each update.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await AsyncStorage.clear();
});
afterEach(() => expect([...new Set(complaints.splice(0))].filter(isOurs)).toEqual([]));

/** Starts the app, signed in as this API client if one is given. */
export async function startApp(client) {
    if (client) {
        await require('@tallybay/app/device/vault.js').vault.write(client.token);
        await AsyncStorage.setItem('tallybay:profile', JSON.stringify(await client.get('/me')));
    }
    const [[Root]] = registerRootComponent.mock.calls;
    render(<Root />);
}

/** Awaiting a synchronous `act` leaves a moment in which any update from syncing draws React's warning. */
export const happen = (event) => act(async () => void event());

export const until = (check) => waitFor(check, { timeout: PATIENCE_MS });

const wordsShown = () =>
    screen.queryAllByText(/\w/).map(({ children }) => children.filter((part) => part.trim).join(''));

/** Waits for the view with this label or text, and checks all that is drawn by then. */
export async function see(name) {
    const view = await until(() => {
        const found = screen.queryAllByLabelText(name)[0] ?? screen.queryAllByText(name)[0];
        if (!found) throw new Error('Not there');
        return found;
    }).catch(() => Promise.reject(new Error(`No “${name}” among: ${wordsShown().join(' | ')}`)));
    expect([screen.toJSON()].flat().flatMap((node) => nativeFaults(node))).toEqual([]);
    for (let above = view; above; above = above.parent) {
        if (above.type.name?.endsWith('Screen')) screensSeen.add(above.type.name);
    }
    return view;
}

export async function tap(...names) {
    for (const name of names) {
        const view = await see(name);
        await happen(() => fireEvent.press(view));
    }
}

export const type = async (name, text) => void fireEvent.changeText(await see(name), text);

export const viewsWith = (prop) =>
    screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props[prop]);

/** Gives every view that waits for its size one, since Jest lays nothing out. */
export const layOut = () =>
    happen(() => {
        const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };
        for (const { props } of viewsWith('onLayout')) props.onLayout(event);
    });

/** Android's Back key, or on iOS the button that does the same. */
export const goBack = (button = 'Back') =>
    Platform.OS === 'android' ? happen(() => DeviceEventEmitter.emit('hardwareBackPress', {})) : tap(button);

export async function signInAs(email) {
    await type('E-mail address', email);
    await tap('Send code');
    await see('Sign-in code');
    await type('Sign-in code', (await api.inbox.waitFor(email)).subject.slice(0, 6));
}

const typedInto = new WeakMap();

/** A native field reports its whole text after each key. */
export async function scanByHandheld(code) {
    const field = await until(() =>
        screen.getByLabelText('Handheld scanner', { includeHiddenElements: true }),
    );
    for (const key of `${code}\n`) {
        typedInto.set(field, (typedInto.get(field) ?? '') + key);
        fireEvent.changeText(field, typedInto.get(field));
    }
}

/** Waits for the camera's view and reports it ready. */
export async function startCamera() {
    const camera = await until(() => viewsWith('onCameraReady')[0].props);
    await happen(camera.onCameraReady);
    return camera;
}

/** Three frames of one code. Android's `data` is only what ML Kit would display, and iOS has no `raw`. */
export async function showToCamera(text, type) {
    const { onBarcodeScanned } = await startCamera();
    const reading = Platform.select({
        android: { raw: text, data: text.replace(/\W/g, '') },
        ios: { data: text },
    });
    await happen(() => {
        for (let frame = 0; frame < 3; frame += 1) onBarcodeScanned({ nativeEvent: { type, ...reading } });
    });
}
