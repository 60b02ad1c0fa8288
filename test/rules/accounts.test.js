import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    afterLeaving,
    formatInviteCode,
    INVITE_CODE,
    inviteCodeIn,
    inviteLink,
    inviteSchema,
    linkedInviteCode,
    signInCodeIn,
} from '@tallybay/rules';
import fc from 'fast-check';

const SEEDED = { seed: 7, numRuns: 200 };
const textOf = (alphabet, length) =>
    fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length });

test('an invite code is found however it is typed, scanned or pasted', () => {
    fc.assert(
        fc.property(textOf(INVITE_CODE.alphabet, 8), (code) => {
            const shown = formatInviteCode(code);
            for (const typed of [
                code,
                ` ${shown.toLowerCase()}\n`,
                shown.replace(' ', '–'),
                `\u200e${shown}`,
            ]) {
                assert.equal(inviteSchema.parse({ inviteCode: typed }).inviteCode, code);
                assert.equal(inviteCodeIn(typed), code);
            }
            assert.equal(inviteCodeIn(`Code: ${shown.toLowerCase()}`), code);
            assert.equal(linkedInviteCode(inviteLink(code)), code);
            assert.equal(inviteCodeIn(`Join Barcode MART 2000 on Tallybay.\nInvite code: ${shown}`), code);
        }),
        SEEDED,
    );
});

test('Greek and Cyrillic letters that look the same spell the same invite code', () => {
    assert.equal(inviteCodeIn('αεηκ μνρτ'), 'AEHKMNPT');
    assert.equal(inviteCodeIn('АСЕН КМХУ'), 'ACEHKMXY');
});

test('the invite alphabet has no look-alikes', () => {
    for (const alike of ['O0DQ', 'I1L', 'S5', 'B8', 'Z2', 'G6', 'UV']) {
        assert.ok([...alike].filter((letter) => INVITE_CODE.alphabet.includes(letter)).length <= 1, alike);
    }
});

test('another QR code is no invitation', () => {
    for (const text of ['https://example.com/ACDE3467', 'ACDE3467', 'tallybay://join/ACDE34679', '', null]) {
        assert.equal(linkedInviteCode(text), null);
    }
});

test('a sign-in code is found in what is pasted, and the fields keep only what a code can hold', () => {
    for (const pasted of [
        '012345',
        ' 012 345 ',
        '012345 is your Tallybay code',
        '14:05 Code 012345, 10 minutes',
    ]) {
        assert.equal(signInCodeIn(pasted), '012345');
    }
    assert.equal(signInCodeIn('98012345'), '012345', 'pasted after two typed digits');
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => {
            assert.match(signInCodeIn(text), /^\d{0,6}$/);
            assert.match(inviteCodeIn(text), /^[A-Z\d]{0,8}$/);
        }),
        SEEDED,
    );
});

test('whoever leaves, a business that remains has a manager', () => {
    const roles = fc.array(fc.constantFrom('manager', 'receiver'), { minLength: 1, maxLength: 5 });
    fc.assert(
        fc.property(roles, fc.nat(), fc.nat(6), (list, leaver, successorId) => {
            const members = list.map((role, id) => ({ id, role }));
            const { others, heir, endsBusiness } = afterLeaving(
                members,
                members[leaver % list.length],
                successorId,
            );
            assert.equal(endsBusiness, members.length === 1);
            if (endsBusiness) return;
            assert.equal(Boolean(heir), !others.some(({ role }) => role === 'manager'));
            if (heir) {
                assert.equal(heir, others.includes(members[successorId]) ? members[successorId] : others[0]);
            }
        }),
        SEEDED,
    );
});
