// React Native's own XMLHttpRequest and FormData, over a stand-in for its native networking module.
import { Buffer } from 'node:buffer';
import { runInThisContext } from 'node:vm';
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// jest-expo replaces Node's fetch with one that goes nowhere.
const node = runInThisContext('({ fetch, FormData, Blob })');
Object.assign(globalThis, { XMLHttpRequest, FormData, fetch: node.fetch });

/** `canned` maps the end of a path that the fake API lacks to a function from the body sent to `[status, answer]`. */
export const network = {};
beforeEach(() => void Object.assign(network, { isDown: false, canned: {} }));

const byName = (headers) => (Platform.OS === 'android' ? Object.fromEntries(headers) : headers);

/** Refuses what Android refuses: a body without a type, and a form whose type or headers OkHttp rejects. */
function bodyOf({ string, base64, formData }, contentType) {
    if (!formData) {
        if ((string || base64) && !contentType) throw new Error('A body needs a Content-Type');
        return base64 ? Buffer.from(base64, 'base64') : string;
    }
    if (contentType && !contentType.startsWith('multipart/')) throw new Error('A form must be multipart');
    const form = new node.FormData();
    for (const { fieldName, uri, name, ...part } of formData) {
        const headers = byName(part.headers);
        if (!headers['content-type'] || /[^ -~]/.test(headers['content-disposition'])) {
            throw new Error('A part has bad headers');
        }
        form.append(fieldName, new node.Blob([new File(uri).bytesSync()]), name);
    }
    return form;
}

async function exchange({ method, url, headers, data }) {
    const body = bodyOf(data, headers['content-type']);
    if (network.isDown) throw new Error('No signal');
    const ending = Object.keys(network.canned).find((path) => url.split('?')[0].endsWith(path));
    if (ending) {
        const [status, answer] = network.canned[ending](body);
        return { status, headers: { 'Tallybay-Api': '1' }, bytes: Buffer.from(JSON.stringify(answer)) };
    }
    const { 'content-type': _, ...untyped } = headers;
    const response = await node.fetch(url, { method, body, headers: data.formData ? untyped : headers });
    return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        bytes: Buffer.from(await response.arrayBuffer()),
    };
}

const aborted = new Set();
NativeModules.Networking.abortRequest = (id) => aborted.add(id);

function send(id, request) {
    const emit = (event, ...values) => aborted.has(id) || DeviceEventEmitter.emit(event, [id, ...values]);
    exchange(request).then(
        ({ status, headers, bytes }) => {
            emit('didReceiveNetworkResponse', status, headers, request.url);
            emit(
                'didReceiveNetworkData',
                bytes.toString(request.responseType === 'base64' ? 'base64' : 'utf8'),
            );
            emit('didCompleteNetworkResponse', null);
        },
        ({ message }) => emit('didCompleteNetworkResponse', message),
    );
}

let lastId = 0;
NativeModules.Networking.sendRequest = Platform.select({
    android: (method, url, id, headers, data, responseType) =>
        send(id, { method, url, headers: byName(headers), data, responseType }),
    ios(request, onId) {
        onId((lastId += 1));
        send(lastId, request);
    },
});
