import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { startCrashReporter } from './device/crashReporter.js';
import { files } from './device/files.js';
import { vault } from './device/vault.js';

const device = {
    vault,
    storage: AsyncStorage,
    files,
    crashReporter: startCrashReporter(),
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ''),
};

registerRootComponent(() => <App {...device} />);
