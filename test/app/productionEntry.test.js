import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import '@tallybay/app/index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-audio', () => ({
    setAudioModeAsync: async () => {},
    createAudioPlayer: () => ({ addListener() {} }),
}));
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

const [[Root]] = registerRootComponent.mock.calls;
const PATIENCE = { timeout: 30_000 };

const user = { id: 'user', email: 'staff@example.com' };
const business = { id: 'business', name: 'Harbour Market', vatNumber: 'EL123456783', managementEmails: [] };

beforeAll(() => {
    jest.useFakeTimers();
    axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
});
afterEach(() => expect(recordError).not.toHaveBeenCalled());

test('a new phone opens on sign-in', async () => {
    render(<Root />);
    expect(await screen.findByLabelText('E-mail address', {}, PATIENCE)).toBeOnTheScreen();
});

test.each([
    ['receiver', ['Receipts', 'New receipt', 'Settings']],
    ['manager', ['Receipts', 'Overview', 'New receipt', 'Box links', 'Settings']],
])('a %s starts with no network and can open every tab', async (role, tabs) => {
    const members = [{ id: 'member', userId: user.id, email: user.email, role }];
    getItemAsync.mockResolvedValue('token');
    await AsyncStorage.setItem(
        'tallybay:profile',
        JSON.stringify({ user, role, business, members, invoiceQrHosts: [] }),
    );
    render(<Root />);

    const dock = within(await screen.findByLabelText('Main', {}, PATIENCE));
    expect(dock.getAllByRole('tab')).toHaveLength(tabs.length);
    for (const name of tabs) {
        fireEvent.press(dock.getByRole('tab', { name }));
        expect(await screen.findByRole('heading', { name }, PATIENCE)).toBeOnTheScreen();
    }
});
