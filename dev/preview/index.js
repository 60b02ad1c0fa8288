import { App } from '@tallybay/app/App.js';
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { registerRootComponent } from 'expo';
import { API_PATH, BARCODE_READER_PATH } from './addresses.js';
import { files } from './files.js';
import { storage } from './storage.js';
import { vault } from './vault.js';

// Without this global, expo-camera would fetch its barcode reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => BARCODE_READER_PATH }, fireImmediately: true });
globalThis.BarcodeDetector = BarcodeDetector;

const crashReporter = { report: (error) => console.error('Crash report:', error) };
const standIns = { vault, storage, files, crashReporter, apiUrl: location.origin + API_PATH };

registerRootComponent(() => <App {...standIns} />);
