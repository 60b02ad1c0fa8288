import { z } from 'zod';
import { invoiceFields } from '../schemas/index.js';
import { invoiceKey, matchSupplier, withoutBuyer } from '../suppliers.js';
import { searchFor } from '../text.js';
import { parseTypedDay } from '../typedDay.js';

const MOST_SUGGESTED = 4;

const typedDayField = z
    .string()
    .trim()
    .refine((text) => !text || parseTypedDay(text), 'Enter a date such as 31/12/2026')
    .transform((text) => parseTypedDay(text));

/** The form for an invoice's details. An invoice names the `business` too, which is easily copied instead. */
export const invoiceFormSchema = (business) =>
    z.object({ ...invoiceFields, invoiceDate: typedDayField }).superRefine((fields, context) => {
        for (const [name, kept] of Object.entries(withoutBuyer(fields, business))) {
            if (fields[name] && !kept) {
                context.addIssue({
                    code: 'custom',
                    path: [name],
                    message: 'That is your own. Enter the supplier’s',
                });
            }
        }
    });

/** A draft's supplier, number and date with the `typed` ones on top, and the `supplierId` if it is a known one. */
export function draftDetails({ supplierName, supplierVat, invoiceNumber, invoiceDate }, typed, suppliers) {
    const details = { supplierName, supplierVat, invoiceNumber, invoiceDate, ...typed };
    // A known supplier that a person named outranks a VAT number that was only read.
    const named = !typed.supplierVat && matchSupplier(suppliers, { supplierName: typed.supplierName });
    const supplier = named || matchSupplier(suppliers, details);
    if (!supplier) return { ...details, supplierId: null };
    const isAnothers = matchSupplier(suppliers, details) !== supplier;
    return {
        ...details,
        supplierId: supplier.id,
        supplierName: typed.supplierName || supplier.name,
        supplierVat: (!isAnothers && details.supplierVat) || supplier.vatNumber,
    };
}

/** The known suppliers that a half-typed name or VAT number may mean. */
export function suggestSuppliers(suppliers, typed) {
    if (suppliers.some(({ name }) => name === typed)) return [];
    const matches = searchFor(typed);
    return suppliers.filter(({ name, vatNumber }) => matches(name, vatNumber)).slice(0, MOST_SUGGESTED);
}

/** The id of the first receipt of the same invoice: among `receipts`, or one that only the server has. */
export function findRepeated(draft, details, receipts) {
    const key = invoiceKey({ ...draft, ...details });
    if (!key) return null;
    const [first] = receipts
        .filter((other) => other.supplierId === details.supplierId && other.status !== 'draft')
        .filter((other) => other.id !== draft.id && invoiceKey(other) === key)
        .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    return (key === invoiceKey(draft) && draft.duplicateOf) || (first?.id ?? null);
}
