import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '@tallybay/server/settings.js';

const LEAST = {
    DATABASE_URL: 'postgresql://tally@db/tallybay',
    SMTP_URL: 'smtp://mail:25',
    MAIL_FROM: 'tallybay@example.com',
};

test('three settings are enough, and blank ones take their defaults', () => {
    const { port, deletionGraceDays, role } = readSettings({ ...LEAST, PORT: ' ', DELETION_GRACE_DAYS: '' });
    assert.deepEqual([port, deletionGraceDays, role], [3000, 7, 'all']);
    assert.equal(readSettings({ ...LEAST, DELETION_GRACE_DAYS: '0' }).deletionGraceDays, 0);
    assert.deepEqual(readSettings({ ...LEAST, INVOICE_QR_HOSTS: 'A.example, b.example' }).invoiceQrHosts, [
        'a.example',
        'b.example',
    ]);
});

test('a wrong setting is named, and its value is not repeated', () => {
    const wrong = {
        DATABASE_URL: 'mysql://secret@db',
        SMTP_URL: 'secret',
        MAIL_FROM: 'secret',
        PORT: 'secret',
        ROLE: 'secret',
        DELETION_GRACE_DAYS: '-1',
    };
    for (const [name, value] of Object.entries(wrong)) {
        assert.throws(
            () => readSettings({ ...LEAST, [name]: value }),
            ({ message }) => message.startsWith(`${name} must`) && !message.includes('secret'),
        );
    }
    assert.throws(
        () => readSettings({ ...LEAST, DATABASE_URL: 'postgres://tally:50%off@db/tallybay' }),
        /%25/,
    );
});
