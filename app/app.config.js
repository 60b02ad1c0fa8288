import { palettes, splash } from './utils/tokens.js';

const cameraPermission = 'Tallybay uses the camera to scan barcodes and to photograph invoices.';
const photosPermission = 'Tallybay reads the invoice photos that you choose.';
const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false };

const configFor = ({
    APP_ID = 'app.tallybay',
    BUILD_NUMBER = '1',
    GOOGLE_SERVICES_JSON = './google-services.json',
    GOOGLE_SERVICES_PLIST = './GoogleService-Info.plist',
}) => ({
    name: 'Tallybay',
    slug: 'tallybay',
    scheme: 'tallybay',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: palettes.light.tones.brand.solid,
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: BUILD_NUMBER,
        supportsTablet: true,
        googleServicesFile: GOOGLE_SERVICES_PLIST,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: APP_ID,
        versionCode: Number(BUILD_NUMBER),
        googleServicesFile: GOOGLE_SERVICES_JSON,
        // A backup would copy invoices to a personal account, and restore an old outbox on another phone.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-mark.png',
            monochromeImage: './assets/adaptive-mark.png',
            backgroundImage: './assets/adaptive-ground.png',
        },
        // Libraries and Expo's template ask for these, and the app uses none. The system's pickers need no permission.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.ACCESS_WIFI_STATE',
        ],
    },
    plugins: [
        [
            'expo-splash-screen',
            { image: './assets/splash-mark.png', imageWidth: splash.logo, backgroundColor: splash.ground },
        ],
        ['expo-camera', { cameraPermission, ...NO_MICROPHONE }],
        ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
        ['expo-audio', { enableBackgroundPlayback: false, ...NO_MICROPHONE }],
        ['expo-secure-store', { faceIDPermission: false }],
        // Firebase links as static frameworks, which it can do only from CocoaPods.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
            'expo-build-properties',
            { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
        ['./plugins/withRoomyStorage.js', { megabytes: 512 }],
        './plugins/withHandheldReconnects.js',
    ],
});

// A function, because Expo loads this file once, before it sets NODE_ENV and reads .env.
export default function appConfig() {
    const { NODE_ENV, EXPO_PUBLIC_API_URL } = process.env;
    if (NODE_ENV === 'production' && !/^https:\/\/[^\s/]\S*$/i.test(EXPO_PUBLIC_API_URL)) {
        throw new Error("A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address.");
    }
    return configFor(process.env);
}
