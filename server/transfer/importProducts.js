import { withBarcode } from '@tallybay/rules';
import { saveBoxLinks } from '../catalogue/boxLinks.js';
import { findProducts, saveProducts } from '../catalogue/products.js';
import { ensureSupplier } from '../catalogue/suppliers.js';
import { transact } from '../database/transact.js';
import { planList } from './productList/index.js';

// While PostgreSQL takes the business for a small one, it reads all its products for each slice.
const SLICES_BEFORE_ANALYSIS = [10, 100];
const ANALYSE = `ANALYZE (SKIP_LOCKED) products (business_id, id), product_keys, box_links (business_id, box_key)`;

/** Staff go on working during an import, so each slice is laid over what is stored by then. */
const STORE = {
    async suppliers({ books, supplierIds }, suppliers) {
        for (const supplier of suppliers) {
            supplierIds.set(supplier.id, (await ensureSupplier(books, supplier)).id);
        }
    },

    async products({ books, supplierIds }, changes) {
        const ids = changes.filter(({ isStored }) => isStored).map(({ id }) => id);
        const stored = await findProducts(books, { ids });
        const products = changes.map((change) => {
            const product = {
                ...change,
                supplierId: supplierIds.get(change.supplierId) ?? change.supplierId,
            };
            const before = stored.get(change.id);
            return before
                ? change.barcodes.reduce(withBarcode, { ...before, ...product, barcodes: before.barcodes })
                : product;
        });
        await saveProducts(books, products);
    },

    boxLinks: ({ books, now }, links) =>
        saveBoxLinks(
            books,
            links.map((link) => ({ ...link, createdAt: now })),
        ),
};

const noteProgress = (books, id, status, progress) =>
    books.sql(
        `UPDATE product_imports SET status = $status, progress = $progress,
            file = CASE WHEN $status = 'importing' THEN file END
        WHERE business_id = $businessId AND id = $id`,
        { id, status, progress },
    );

/** The job that stores a confirmed list. After a crash it plans afresh, and finds only what is left to do. */
export async function importProducts(services, { businessId, id }, { isLastAttempt }) {
    const inBooks = (step) => transact(services, (work) => step(work.booksOf(businessId), work.now));
    const held = await inBooks((books) =>
        books.table('ProductImport').findOne({ id, status: 'importing' }, { raw: true }),
    );
    if (!held) return;

    try {
        const { slices } = await planList(services, businessId, { file: held.file, wantsSlices: true });
        const supplierIds = new Map();
        for (const [done, slice] of slices.entries()) {
            const { kind, place, records } = JSON.parse(slice);
            if (SLICES_BEFORE_ANALYSIS.includes(place)) await services.database.sequelize.query(ANALYSE);
            await inBooks(async (books, now) => {
                await books.business({ lock: true });
                await STORE[kind]({ books, now, supplierIds }, records);
                await noteProgress(books, id, 'importing', (done + 1) / slices.length);
            });
        }
        await inBooks((books) => noteProgress(books, id, 'done', 1));
    } catch (error) {
        if (isLastAttempt) await inBooks((books) => noteProgress(books, id, 'failed', 0));
        throw error;
    }
}

/** The job that clears an import away a day after its upload. */
export const dropImport = (services, { businessId, id }) =>
    transact(services, async ({ booksOf }) => {
        await booksOf(businessId).table('ProductImport').destroy({ id });
    });
