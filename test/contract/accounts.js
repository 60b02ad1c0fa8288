import assert from 'node:assert/strict';
import { SIGN_IN_CODE } from '@tallybay/rules';
import { newAddress } from '../support/client.js';

async function mailedCode({ api, stranger }) {
    const email = newAddress();
    await stranger.expect(200, 'POST /auth/code', { email: ` ${email.toUpperCase()}` });
    const [code] = /\d{6}/.exec((await api.inbox.waitFor(email)).subject);
    return { right: { email, code }, wrong: { email, code: code === '000000' ? '000001' : '000000' } };
}

export const accountCases = {
    async 'a mailed code signs in once, and five wrong tries lock it'(side) {
        const { stranger } = side;
        await stranger.expect('400 invalid_input', 'POST /auth/code', { email: 'nobody' });
        const first = await mailedCode(side);
        await stranger.expect('400 code_wrong', 'POST /auth/verify', first.wrong);
        assert.ok((await stranger.post('/auth/verify', first.right)).token);
        await stranger.expect('400 code_expired', 'POST /auth/verify', first.right);

        const { right, wrong } = await mailedCode(side);
        for (let tries = 1; tries < SIGN_IN_CODE.tries; tries += 1) {
            await stranger.expect('400 code_wrong', 'POST /auth/verify', wrong);
        }
        await stranger.expect('429 code_locked', 'POST /auth/verify', wrong);
        await stranger.expect('429 code_locked', 'POST /auth/verify', right);
    },

    async 'a caller needs a session, and a business for its records'({ stranger, newUser }) {
        await stranger.get('/health');
        await stranger.expect('401 signed_out', 'GET /me');
        await stranger.expect('404 not_found', 'GET /nothing');
        const user = await newUser();
        assert.equal((await user.expect(200, 'GET /me')).user.email, user.email);
        await user.expect('403 no_business', 'GET /receipts');
        await user.expect(200, 'POST /auth/sign-out');
        await user.expect('401 signed_out', 'GET /me');
    },

    async 'a business is created once and joined by its code, which only managers see'({ newUser }) {
        const [founder, colleague] = [await newUser(), await newUser()];
        const details = { name: 'Harbour Market', vatNumber: 'EL123456783', country: 'GR' };
        await founder.expect('400 invalid_input', 'POST /businesses', { ...details, name: ' ' });
        const { id, inviteCode } = await founder.expect(201, 'POST /businesses', details);
        assert.equal((await founder.expect(201, 'POST /businesses', details)).id, id);
        await founder.expect('409 already_member', 'POST /businesses', { ...details, name: 'Another' });
        const { cursor } = await founder.get('/receipts');

        await colleague.expect('404 invite_unknown', 'POST /businesses/join', { inviteCode: 'AAAAAAAA' });
        const joined = await colleague.expect(200, 'POST /businesses/join', {
            inviteCode: inviteCode.toLowerCase(),
        });
        assert.deepEqual([joined.id, joined.inviteCode], [id, undefined]);
        const { role, members } = await colleague.expect(200, 'GET /me');
        assert.deepEqual([role, members.length], ['receiver', 2]);
        assert.equal((await founder.expect(200, `GET /receipts?since=${cursor}`)).profileChanged, true);
    },

    async 'a deletion request is opened once'({ newUser }) {
        const user = await newUser();
        const request = await user.expect(201, 'POST /me/deletion-request', {});
        assert.equal(request.status, 'open');
        assert.deepEqual(await user.expect(201, 'POST /me/deletion-request', {}), request);
        assert.deepEqual((await user.get('/me')).deletionRequest, request);
    },
};
