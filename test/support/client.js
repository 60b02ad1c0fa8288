import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/**
 * Calls the API as one user. `call` gives `{ status, body, headers }` whatever the status;
 * `get`, `post`, `patch` and `delete` give the body and fail on a refusal.
 */
export function apiClient(url, token) {
    async function call(method, path, body, headers) {
        const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
        const response = await fetch(url + path, {
            method,
            body: isJson ? JSON.stringify(body) : body,
            headers: {
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...headers,
            },
        });
        const answersJson = response.headers.get('Content-Type')?.includes('json');
        const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { status: response.status, headers: response.headers, body: answer };
    }

    const succeeding = (method) => async (path, body, headers) => {
        const answer = await call(method, path, body, headers);
        if (answer.status >= 300) {
            assert.fail(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
        }
        return answer.body;
    };
    return {
        token,
        call,
        get: succeeding('GET'),
        post: succeeding('POST'),
        patch: succeeding('PATCH'),
        delete: succeeding('DELETE'),
    };
}

export const newAddress = (name = 'staff') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** Signs in with the mailed code, as a user would. */
export async function signIn({ url, inbox }, email = newAddress()) {
    const stranger = apiClient(url);
    const earlier = new Set(inbox.mailsTo(email));
    await stranger.post('/auth/code', { email });
    const mail = await inbox.waitFor(email, (sent) => !earlier.has(sent) && /\d{6}/.test(sent.subject));
    const { token } = await stranger.post('/auth/verify', { email, code: /\d{6}/.exec(mail.subject)[0] });
    return { ...apiClient(url, token), email };
}

/** A client for the manager of a new business. */
export async function openShop(server, { email = newAddress('manager'), ...details } = {}) {
    const manager = await signIn(server, email);
    const business = await manager.post('/businesses', {
        name: 'Harbour Market',
        vatNumber: 'EL123456783',
        ...details,
    });
    return { ...manager, business };
}

/** A client for a new receiver in the manager's business. */
export async function addReceiver(server, manager, email = newAddress('receiver')) {
    const receiver = await signIn(server, email);
    const business = await receiver.post('/businesses/join', { inviteCode: manager.business.inviteCode });
    return { ...receiver, business };
}
