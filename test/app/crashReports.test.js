import { startCrashReporter } from '@tallybay/app/device/crashReporter.js';
import fc from 'fast-check';

const mockSent = [];

// Like the library, this puts its own handler of uncaught errors in place when it starts.
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics() {
        globalThis.ErrorUtils.setGlobalHandler((error) => mockSent.push(error));
        return { isCrashlyticsCollectionEnabled: true };
    },
    recordError: (_crashlytics, error) => mockSent.push(error),
}));

const PRIVATE = ['Φέτα ΠΟΠ 400g', 'Espresso beans', 'maria@shop.example', '5201234567890', 'Bearer k3y-Zq9'];
const reporter = startCrashReporter();
const throwUncaught = (thrown) => globalThis.ErrorUtils.getGlobalHandler()(thrown, true);

function lastReport() {
    const error = mockSent.pop();
    return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

describe.each([
    ['a reported error', reporter.report],
    ['an uncaught error', throwUncaught],
])('%s', (_kind, send) => {
    test('carries no invoice content, address or token, wherever the error held them', () => {
        for (const secret of PRIVATE) {
            const stuffed = Object.assign(new Error(secret, { cause: secret }), {
                name: secret,
                code: secret,
                config: { secret },
            });
            for (const thrown of [
                stuffed,
                new TypeError(`No line\n${secret}`),
                secret,
                { message: secret },
                null,
            ]) {
                send(thrown);
                expect(lastReport()).not.toContain(secret);
            }
        }
    });

    test('keeps its class and places, whatever its message was', () => {
        const line = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('    at Feta (invoice.js:4:12)'));
        const keepsOnlyPlaces = (lines) => {
            const error = Object.assign(new RangeError(lines.join('\n')), { code: 'ERR_NETWORK' });
            error.stack = [
                `RangeError: ${error.message}`,
                '    at count (address at index.android.bundle:1:9042)',
                '    at map (native)',
                '    at anonymous (address at /var/containers/Bundle/Application/AB-12/Tallybay.app/main.jsbundle:1:77)',
            ].join('\n');
            send(error);
            expect(mockSent.pop().stack).toBe(
                'Error: RangeError ERR_NETWORK\n    at count (index.android.bundle:1:9042)\n    at anonymous (main.jsbundle:1:77)',
            );
        };
        fc.assert(fc.property(fc.array(line), keepsOnlyPlaces), { seed: 9 });
    });
});
