import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@tallybay/rules';
import {
    aadePage,
    CODES,
    ekasaReply,
    HEX_32,
    myDataXml,
    nfcePage,
    sufReply,
    verifyReply,
} from '../fixtures/taxReplies/index.js';
import { lookUp } from '../fixtures/taxReplies/lookUp.js';

const status = (code) => new Response('Sorry', { status: code });
const redirect = (location, code = 302) => new Response(null, { status: code, headers: { location } });

function assertNoLines(found, code) {
    assert.deepEqual([found.lines, found.leftOut, found.failure?.code], [[], [], code]);
}

test('nothing is requested for a text that is not an invoice code', async () => {
    for (const text of ['https://shop.example.com/invoice/881', '', null, {}]) {
        const found = await lookUp(text);
        assertNoLines(found, 'not-an-invoice');
        assert.deepEqual([found.isInvoice, found.requests], [false, []]);
    }
});

test('in Brazil only the states’ tax offices are asked', async () => {
    const found = await lookUp(CODES['br-nfe'].replace('fazenda', 'example'));
    assert.deepEqual([found.invoiceNumber, found.requests], ['7-81230', []]);
});

test('the server calls as itself, over HTTPS, and follows no redirect unchecked', async () => {
    const results = await Promise.all(
        Object.values(CODES).map((text) => lookUp(text.replace('https:', 'http:'))),
    );
    const requests = results.flatMap((found) => found.requests);
    assert.equal(requests.length, 7);
    for (const request of requests) {
        const { Accept, 'Content-Type': type, ...others } = request.headers;
        assert.deepEqual(
            [new URL(request.url).protocol, request.redirect, others],
            ['https:', 'manual', { 'User-Agent': 'Tallybay' }],
        );
    }
});

test('a redirect is followed within the listed hosts', async () => {
    const found = await lookUp(
        CODES['gr-provider'],
        redirect('https://bills.example.com/a/b'),
        redirect('c'),
        myDataXml(),
    );
    assert.deepEqual([found.requests[2].url, found.lines.length], ['https://bills.example.com/a/c', 3]);

    const { requests } = await lookUp(
        CODES['sk-ekasa'],
        redirect('/v2', 308),
        redirect('/result', 303),
        ekasaReply(),
    );
    assert.deepEqual(
        requests.map(({ method }) => method),
        ['POST', 'POST', 'GET'],
    );
});

test('any other redirect is refused before it is requested', async () => {
    const locations = [
        'https://example.com/',
        '//bills.example.com.example.org/',
        'http://bills.example.com/a',
        'https://bills.example.com:8443/a',
        'https://me:secret@bills.example.com/a',
        'data:text/xml,a',
    ];
    for (const location of locations) {
        const found = await lookUp(CODES['gr-provider'], redirect(location), myDataXml());
        assertNoLines(found, 'redirected');
        assert.equal(found.requests.length, 1, location);
    }
});

test('a loop of redirects ends', async () => {
    const found = await lookUp(CODES['gr-aade'], ...Array(20).fill(() => redirect('/again')));
    assertNoLines(found, 'redirected');
    assert.equal(found.requests.length, 5);
});

test('a failing service leaves the code’s header and says why, without the link', async () => {
    const answers = [
        [status(400), 'not-found'],
        [status(404), 'not-found'],
        ['', 'not-found'],
        ['{}', 'not-found'],
        [status(403), 'refused'],
        [status(429), 'unavailable'],
        [status(503), 'unavailable'],
        [() => Promise.reject(new Error(`Cannot reach ${CODES['me-efi']}`)), 'unavailable'],
        ['<html>Maintenance</html>', 'changed'],
        [verifyReply({ items: [{ title: 'Pršut', amount: 2 }] }), 'changed'],
        [verifyReply({ items: [] }), 'empty'],
    ];
    for (const [answer, code] of answers) {
        const found = await lookUp(CODES['me-efi'], answer);
        assertNoLines(found, code);
        assert.deepEqual([found.supplierVat, found.invoiceDate], ['03155566', '2026-11-09']);
        assert.match(found.failure.message, /^The invoice service [a-z .]+\.$/i);
    }
    assertNoLines(await lookUp(CODES['sk-ekasa'], '{"returnValue":0,"receipt":null}'), 'not-found');
    assertNoLines(await lookUp(CODES['sk-ekasa'], '{"returnValue":-1}'), 'refused');
    assertNoLines(await lookUp(CODES['rs-suf'], sufReply({ isValid: false })), 'not-found');
});

test('a reply about another invoice gives neither its lines nor its header', async () => {
    const replies = [
        ['gr-provider', myDataXml({ vatNumber: '111222333' })],
        ['gr-provider', aadePage({ vatnumber: '111222333' })],
        ['br-nfe', nfcePage({ number: '81231' })],
        ['rs-suf', sufReply({ invoiceResult: { invoiceNumber: 'K7QX2M9P-T4WZ8R3N-1' } })],
        ['me-efi', verifyReply({ iic: 'f'.repeat(32) })],
        ['sk-ekasa', ekasaReply({ receiptId: `O-${'F'.repeat(32)}` })],
    ];
    for (const [format, reply] of replies) {
        const found = await lookUp(CODES[format], reply);
        assertNoLines(found, 'other-invoice');
        assert.equal(found.supplierName, null);
    }
});

test('all the requests of a lookup share ten seconds', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const afterSixSeconds = (answer) => () => {
        t.mock.timers.tick(6000);
        return answer;
    };
    const found = await lookUp(
        `https://srv.parochos.gr/fd/${HEX_32}:4`,
        afterSixSeconds(status(404)),
        afterSixSeconds(new Promise(() => {})),
        myDataXml(),
    );
    assertNoLines(found, 'slow');
    assert.deepEqual([found.requests.length, found.requests[1].signal.aborted], [2, true]);
});

test('the deadline also ends a reply that stalls half way', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const stalling = new ReadableStream({
        start: (stream) => stream.enqueue(Buffer.from('{"returnValue":')),
        pull: () => t.mock.timers.tick(10_000),
    });
    assertNoLines(await lookUp(CODES['sk-ekasa'], new Response(stalling)), 'slow');
});

test('an endless reply is cut off while it streams', async (t) => {
    const cancel = t.mock.fn();
    const endless = new ReadableStream({
        pull: (stream) => stream.enqueue(Buffer.alloc(65_536, 'a')),
        cancel,
    });
    assertNoLines(await lookUp(CODES['gr-aade'], new Response(endless)), 'too-large');
    assert.equal(cancel.mock.callCount(), 1);
});

test('more lines than a receipt can hold are refused', async () => {
    const items = Array(LIMITS.linesPerReceipt + 1).fill({ name: 'So', quantity: 1 });
    assertNoLines(await lookUp(CODES['me-efi'], verifyReply({ items })), 'too-large');
});

test('XML that declares entities and pages nested too deeply are refused', async () => {
    const withEntity = myDataXml({ aa: '&n;' }).replace('<InvoicesDoc', '<!DOCTYPE d [<!ENTITY n "1">]>$&');
    assertNoLines(await lookUp(CODES['gr-provider'], withEntity), 'changed');
    assertNoLines(await lookUp(CODES['br-nfe'], '<div>'.repeat(500_000) + nfcePage()), 'changed');
});
