import { ADDRESSES_IN_TEXT } from '@tallybay/rules';
import { updateBusiness } from '../businesses/details.js';
import { lockReceipt, updateReceipt } from '../receipts/receiptRecords.js';

const IN_ITS_PLACE = '[address removed]';

/** Every business that sends reports to an address. Its owner need never have been a member. */
export const businessesListing = ({ sql }, address) =>
    sql(
        `SELECT id AS "businessId" FROM businesses WHERE $address = ANY(management_emails)
        UNION SELECT business_id FROM suppliers WHERE email = $address
        UNION SELECT business_id FROM report_sends WHERE $address = ANY(recipients)`,
        { address },
    );

// What follows an address when a space is left out: ".Thanks", "-driver", "...ok". A ".au" is part of another.
const RUN_ON = /^(\.[a-z]{4,}|(-|\.\.+)[a-z\d-]*)?$/i;

/** A text without the address. A longer address that merely holds it is someone else's, and stays. */
const strikeOut = (text, address) =>
    text.replace(ADDRESSES_IN_TEXT, (found) => {
        const bare = found.replace(/^['.-]+/, '');
        const rest = bare.slice(address.length);
        return bare.toLowerCase().startsWith(address) && RUN_ON.test(rest) ? IN_ITS_PLACE + rest : found;
    });

async function removeFromReports(books, address) {
    const reports = await books.sql(
        `UPDATE report_sends
        SET recipients = array_remove(recipients, $address), delivered_to = array_remove(delivered_to, $address)
        WHERE business_id = $businessId AND ($address = ANY(recipients || delivered_to) OR strpos(lower(error), $address) > 0)
        RETURNING id, receipt_id AS "receiptId", error`,
        { address },
    );
    for (const { id, receiptId, error } of reports) {
        if (error) await books.table('ReportSend').update({ error: strikeOut(error, address) }, { id });
        books.changes.receipt(receiptId, { reports: [id] });
    }
}

async function removeFromNotes(books, address) {
    const lines = await books.sql(
        `SELECT id, receipt_id AS "receiptId", note FROM receipt_lines
        WHERE business_id = $businessId AND strpos(lower(note), $address) > 0`,
        { address },
    );
    for (const { id, receiptId, note } of lines) {
        const receipt = await lockReceipt(books, receiptId, { evenDiscarded: true });
        await books.table('ReceiptLine').update({ note: strikeOut(note, address) }, { receiptId, id });
        await updateReceipt(books, receipt, { revision: receipt.revision + 1 }, { lines: [id] });
    }
}

/** Takes an address out of a locked business's records. A new `erasureCount` has phones drop old copies. */
export async function removeAddress(place, address) {
    const { books, business } = place;
    const suppliers = await books.sql(
        'UPDATE suppliers SET email = NULL WHERE business_id = $businessId AND email = $address RETURNING id',
        { address },
    );
    books.changes.catalogue(
        'suppliers',
        suppliers.map(({ id }) => id),
    );
    await removeFromReports(books, address);
    await removeFromNotes(books, address);
    await updateBusiness(place, {
        managementEmails: business.managementEmails.filter((other) => other !== address),
        erasureCount: business.erasureCount + 1,
    });
}
