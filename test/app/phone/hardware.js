// Stand-ins for the native modules that jest-expo leaves without behaviour.
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';

/** What a test can set on the phone, or read off it. */
export const mockHardware = {};

beforeEach(() => {
    Object.assign(mockHardware, {
        keychain: new Map(),
        camera: { status: 'granted', canAskAgain: true },
        play: jest.fn(),
        picked: null,
    });
});

/** Leaves a file in the cache, as a picker or the camera does. */
export function mockCachedFile(name, content) {
    const file = new File(Paths.cache, `${Math.random()}`);
    file.write(Uint8Array.from(content, (letter) => letter.charCodeAt(0)));
    return { uri: file.uri, name, size: content.length };
}

Image.getSize = (_uri, onSize) => onSize(1500, 2000);

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockHardware.keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void mockHardware.keychain.set(key, text),
    deleteItemAsync: async (key) => void mockHardware.keychain.delete(key),
}));
jest.mock('expo-audio', () => ({
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({ seekTo: async () => {}, play: () => mockHardware.play() }),
}));
jest.mock('expo-camera', () => {
    const { CameraView } = jest.requireActual('expo-camera');
    CameraView.prototype.takePictureAsync = async () => mockCachedFile('shot.jpg', '\xff\xd8');
    const useCameraPermissions = require('expo').createPermissionHook({
        getMethod: async () => mockHardware.camera,
        requestMethod: async () => (mockHardware.camera = { status: 'granted' }),
    });
    return { CameraView, useCameraPermissions };
});
jest.mock('expo-document-picker', () => ({
    getDocumentAsync: async () => ({ assets: [mockHardware.picked] }),
}));
jest.mock('expo-image-manipulator', () => {
    const image = {
        width: 1500,
        height: 2000,
        release() {},
        saveAsync: async () => mockCachedFile('page.jpg', '\xff\xd8'),
    };
    const manipulate = () => ({ renderAsync: async () => image, release() {} });
    return { ImageManipulator: { manipulate }, SaveFormat: {} };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => ({}),
    recordError: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
