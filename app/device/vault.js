import * as SecureStore from 'expo-secure-store';

const KEY = 'tallybay.session';
// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session token in the iOS keychain or behind Android's keystore. */
export const vault = {
    // Android's keystore can fail to decrypt for good. Signing in again mends that, and loses no work.
    read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
    write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
