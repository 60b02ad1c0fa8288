import axios from 'axios';
import { ShownError } from '../utils/ShownError.js';

const CALL_TIMEOUT_MS = 15_000;

/** A call that did not succeed. `status` is 0 if our server never answered. */
export class CallFailure extends ShownError {
    constructor({ status, code, message, position }) {
        super(message);
        Object.assign(this, { status, code, position });
    }

    get isOffline() {
        return this.status === 0;
    }

    /** Whether the request itself was turned down, so that sending it again would not help. */
    get isRefusal() {
        return this.status >= 400 && this.status < 500 && this.status !== 401 && this.code !== 'no_business';
    }
}

const OFFLINE = { status: 0, code: 'offline', message: 'No connection. Check your network and try again.' };
const TOO_LARGE = { status: 413, code: 'too_large', message: 'That is too large for the server to take.' };

// A Wi-Fi login page answers 200 to anything, so only an answer that our server signed counts.
const isOurs = (response) => Boolean(response?.headers['tallybay-api']);

/** A call for a file gets its refusal as bytes too. */
function errorIn({ data, config }) {
    return (config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data)?.error;
}

function failureOf(response) {
    if (!isOurs(response) || response.status < 400) {
        return new CallFailure(response?.status === 413 ? TOO_LARGE : OFFLINE);
    }
    const { code = 'failed', message = 'The server could not do that.' } = errorIn(response) ?? {};
    return new CallFailure({
        status: response.status,
        code,
        message,
        position: response.headers['change-position'],
    });
}

/** The one axios client behind every service. `onFailure` hears of each CallFailure before its caller. */
export function createApiClient({ apiUrl, token, onFailure, adapter }) {
    const client = axios.create({
        baseURL: apiUrl,
        timeout: CALL_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        responseType: 'json',
        transitional: { silentJSONParsing: false },
        adapter,
    });

    function fail(response) {
        const failure = failureOf(response);
        onFailure?.(failure);
        throw failure;
    }

    client.interceptors.request.use((request) => {
        request.headers.set('Sent-At', new Date().toISOString());
        return request;
    });
    client.interceptors.response.use(
        (response) => (isOurs(response) ? response : fail(response)),
        (error) => fail(error.response),
    );
    return client;
}

/** The body of a call's answer. */
export const answerOf = async (call) => (await call).data;
