import { BadFile } from './faults.js';
import { Plan } from './Plan.js';
import { readList } from './readList.js';

const ROWS_SHOWN = 3;
const ROWS_NAMED = 5000;
// Each slice holds the business's lock, so it has to be over before anyone notices.
const RECORDS_PER_SLICE = { suppliers: 20, products: 200, boxLinks: 100 };

/** The changes as JSON texts, which cross to the main thread at no cost, in the order to store them. */
function slicesOf(plan) {
    function withNewBarcodes(product) {
        const stored = plan.stored(product.id);
        return stored
            ? { ...product, isStored: true, barcodes: product.barcodes.slice(stored.barcodes.length) }
            : product;
    }
    const changes = {
        suppliers: plan.newSuppliers,
        products: [...plan.products.values()].map(withNewBarcodes),
        boxLinks: [...plan.boxLinks.values()],
    };
    return Object.entries(RECORDS_PER_SLICE).flatMap(([kind, size]) =>
        Array.from({ length: Math.ceil(changes[kind].length / size) }, (_, place) =>
            JSON.stringify({ kind, place, records: changes[kind].slice(place * size, (place + 1) * size) }),
        ),
    );
}

function previewOf(plan, { columns, problems, firstRows, unchanged }) {
    const added = [...plan.products.keys()].filter((id) => !plan.stored(id)).length;
    const replaced = [...plan.boxLinks.values()].flatMap((link) => link.replaces ?? []);
    return {
        columns,
        firstRows,
        counts: {
            added,
            updated: plan.products.size - added,
            unchanged,
            suppliers: plan.newSuppliers.length,
            boxLinks: plan.boxLinks.size,
            replaced: replaced.length,
            problems: problems.length,
        },
        replaced: replaced.slice(0, ROWS_NAMED),
        problems: problems.slice(0, ROWS_NAMED),
    };
}

/** Gives a file's `preview`, its `slices` if they are wanted, or the `refusal` of it. It runs in a thread. */
export default function planImport({ file, catalogue, wantsSlices }) {
    const plan = new Plan(JSON.parse(catalogue));
    const firstRows = [];
    try {
        const list = readList(file, (row) => {
            plan.add(row);
            if (firstRows.length < ROWS_SHOWN) firstRows.push(row);
        });
        const unchanged = plan.finish();
        return wantsSlices
            ? { slices: slicesOf(plan) }
            : { preview: previewOf(plan, { ...list, firstRows, unchanged }) };
    } catch (error) {
        if (error instanceof BadFile) return { refusal: error.message };
        throw error;
    }
}
