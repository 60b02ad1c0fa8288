import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailField, notAnAddress, readAddressList } from '@tallybay/rules';
import fc from 'fast-check';

const [A, B] = ['ana@example.com', 'ben@example.org'];

test('one address is taken as it is pasted, and a letter from another keyboard is named', () => {
    for (const pasted of [`\u202a${A}\u202c`, `${A}\u200b `, `mailto:${A}`, `Ana Lima <${A}>,`, `${A}. `]) {
        assert.equal(emailField.parse(pasted), A);
    }
    assert.equal(emailField.parse('O’Neill@example.com'), "o'neill@example.com");
    assert.throws(() => emailField.parse('ana@example.cοm'), /Latin letters, without “ο”/);
    assert.match(notAnAddress('ana@example.cοm'), /not an e-mail address.* without “ο”/);
    assert.throws(() => emailField.parse(`${A}, Ben <${B}>`), /such as/);
});

test('a pasted list gives its addresses, however it is written', () => {
    const pastes = [
        `${A},${B}`,
        ` ${A.toUpperCase()} ;\r\n${B};`,
        `${A} ${B} ${A}`,
        `${A}\t${B}`,
        `Ana Lima <${A}>, "Ode, Ben; Accounts" <${B}>`,
        `Lima, Ana <${A}>; Παπαδόπουλος, Νίκος <${B}>`,
        `Ana <${A}> Ben <${B}>`,
        `${A} Ben <${B}>`,
        `'${A}' <${A}>; mailto:${B}`,
    ];
    for (const paste of pastes) {
        assert.deepEqual(readAddressList(paste), { addresses: [A, B], bad: [] }, paste);
    }
});

test('what is no address is named, never dropped or cut down to one', () => {
    for (const bad of [
        'ana',
        'ana@',
        'ana.example.com',
        'ana lima@example.com',
        'ana@example',
        `Ana <${A}`,
    ]) {
        assert.deepEqual(readAddressList(`${bad}, Ben <${B}>`), { addresses: [B], bad: [bad] });
    }
});

test('any text gives only valid addresses, and hides none that follows it', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'aZ@.<>",; \n\'é') });
    const property = fc.property(noise, (text) => {
        const { addresses } = readAddressList(`${text}; ${B}`);
        assert.ok(addresses.includes(B));
        for (const address of addresses) assert.equal(emailField.parse(address), address);
    });
    fc.assert(property, { seed: 8, numRuns: 1000 });
});
