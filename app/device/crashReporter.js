import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { withoutContent } from './withoutContent.js';

/** Starts Crashlytics so that no error reaches it with its message, whether reported or uncaught. */
export function startCrashReporter() {
    // Crashlytics installs its handler of uncaught errors in this call, so ours goes in front of it after.
    const crashlytics = getCrashlytics();
    const handOn = globalThis.ErrorUtils.getGlobalHandler();
    globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
        // A debug build collects nothing, and its developer needs the message.
        handOn(crashlytics.isCrashlyticsCollectionEnabled ? withoutContent(error) : error, isFatal);
    });

    return { report: (error) => recordError(crashlytics, withoutContent(error)) };
}
