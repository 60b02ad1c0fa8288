import assert from 'node:assert/strict';
import { addReceiver, apiClient, openShop, signIn } from '../support/client.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MOMENT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** A value's fields and their types. A list stands for the different shapes in it. */
function shapeOf(value) {
    if (Array.isArray(value)) {
        return [...new Set(value.map((item) => JSON.stringify(shapeOf(item))))]
            .sort()
            .map((text) => JSON.parse(text));
    }
    if (value === null) return null;
    if (typeof value === 'object') {
        return Object.fromEntries(
            Object.keys(value)
                .sort()
                .map((name) => [name, shapeOf(value[name])]),
        );
    }
    return (UUID.test(value) && 'id') || (MOMENT.test(value) && 'moment') || typeof value;
}

/**
 * Clients of one API whose `expect(outcome, 'METHOD /path', body, headers)` checks an answer's status and error
 * code, as in 200 or '409 receipt_closed', notes its shape in `answers` and gives its body.
 */
export function witness(api) {
    const answers = [];

    const watched = (client) => ({
        ...client,
        async expect(outcome, route, body, requestHeaders) {
            const {
                status,
                headers,
                body: answer,
            } = await client.call(...route.split(' '), body, requestHeaders);
            assert.equal(
                [status, answer.error?.code].join(' ').trim(),
                String(outcome),
                `${route}: ${JSON.stringify(answer)}`,
            );
            assert.equal(headers.get('Tallybay-Api'), '1');
            answers.push({ outcome, hasPosition: headers.has('Change-Position'), shape: shapeOf(answer) });
            return answer;
        },
    });

    return {
        api,
        answers,
        stranger: watched(apiClient(api.url)),
        newUser: async (email) => watched(await signIn(api, email)),
        newManager: async () => watched(await openShop(api)),
        newReceiver: async (manager) => watched(await addReceiver(api, manager)),
    };
}
