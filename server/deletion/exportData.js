import { membershipOf, pastMembershipsOf } from '../accounts/users.js';
import { pick, Reply } from '../http/replies.js';
import { inSlices } from '../transfer/inSlices.js';
import { businessesListing } from './removeAddress.js';
import { findRequest, presentRequest } from './requests.js';

// Only what the user did: a business's lines and totals are its own, and a former member may not see them.
const OWN_WORK = {
    receiptsCreated: `SELECT id, invoice_number AS "invoiceNumber", created_at AS at FROM receipts
        WHERE business_id = $businessId AND created_by = $userId`,
    receiptsClosed: `SELECT id, invoice_number AS "invoiceNumber", closed_at AS at FROM receipts
        WHERE business_id = $businessId AND closed_by = $userId`,
    boxLinks: `SELECT box_barcode AS "boxBarcode", created_at AS at FROM box_links
        WHERE business_id = $businessId AND created_by = $userId`,
    reports: `SELECT receipt_id AS "receiptId", requested_at AS at FROM report_sends
        WHERE business_id = $businessId AND requested_by = $userId`,
    scans: `SELECT receipt_id AS "receiptId", scanned_code AS "scannedCode", qty_added::float8 AS "qtyAdded",
            kind, device_id AS "deviceId", at
        FROM scan_events WHERE business_id = $businessId AND user_id = $userId`,
};

/**
 * The JSON of `fields` and of `lists`, whose items are JSON already, as pieces of text. Years of scans
 * turned into JSON at one go would keep every other request waiting.
 */
function jsonInPieces(fields, lists) {
    const listed = Object.entries(lists).map(([name, items]) => [
        `,\n\t"${name}": [`,
        items.map((item, place) => [place ? ',\n' : '\n', item]),
        '\n\t]',
    ]);
    return [JSON.stringify(fields, null, '\t').replace(/\n}$/, ''), listed, '\n}'].flat(Infinity);
}

async function withOwnWork({ booksOf, sql, user }, { businessId, ...membership }) {
    const source = { books: booksOf(businessId), sql };
    const work = {};
    for (const [name, query] of Object.entries(OWN_WORK)) {
        work[name] = [];
        for await (const rows of inSlices(source, `${query} ORDER BY at`, { userId: user.id })) {
            if (rows.length) work[name].push(rows.map((row) => `\t\t${JSON.stringify(row)}`).join(',\n'));
        }
    }
    return jsonInPieces(membership, work);
}

async function listMemberships(call) {
    const past = await pastMembershipsOf(call, call.user.id);
    const member = await membershipOf(call, call.user.id);
    if (!member) return past;
    const { name } = await call.booksOf(member.businessId).business();
    return [{ business: name, ...pick(member, ['businessId', 'role', 'joinedAt']) }, ...past];
}

/** All that is stored about the caller, as a JSON file. */
export async function exportData(call) {
    const { models, transaction, user, now } = call;
    const where = { userId: user.id };
    const request = await findRequest(call, user.id);
    const data = {
        exportedAt: now,
        account: await models.User.findByPk(user.id, { transaction }),
        signIns: await models.Session.findAll({
            where,
            attributes: ['createdAt', 'lastUsedAt'],
            transaction,
        }),
        deletionRequest: request && presentRequest(request),
        businessesSendingYouReports: (await businessesListing(call, user.email)).length,
    };
    const memberships = [];
    for (const membership of await listMemberships(call)) {
        memberships.push(await withOwnWork(call, membership));
    }
    return new Reply({
        type: 'json',
        fileName: 'my-tallybay-data.json',
        body: Buffer.concat(jsonInPieces(data, { memberships }).map((piece) => Buffer.from(piece))),
    });
}
