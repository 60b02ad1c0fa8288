import { boxLinkEditSchema, boxLinkSchema, supplierEditSchema, supplierSchema } from '@tallybay/rules';
import { checked, Refusal } from '../faults.js';
import { differingFields } from './lines.js';

export const linkBoxChange = ({ newId }, link) => ({
    type: 'linkBox',
    body: checked(boxLinkSchema, { ...link, id: newId() }),
});

function refuseTwin({ catalogue }, { name, vatNumber }, ownId) {
    const twins = [
        catalogue.matchSupplier({ supplierName: name }),
        catalogue.matchSupplier({ supplierVat: vatNumber }),
    ];
    const twin = twins.find((other) => other && other.id !== ownId);
    if (twin) throw new Refusal(`${twin.name} already has that name or VAT number`);
}

export const catalogueActions = {
    /** Takes `{ boxBarcode, productId, piecesPerBox }`, in place of any link that the barcode has. */
    linkBox: (context, link) => context.commit(linkBoxChange(context, link)),

    editBoxLink({ commit, catalogue }, targetId, fields) {
        const body = differingFields(catalogue.boxLink(targetId) ?? {}, checked(boxLinkEditSchema, fields));
        return commit({ type: 'editBoxLink', targetId, body });
    },

    removeBoxLink: ({ commit }, targetId) => commit({ type: 'removeBoxLink', targetId }),

    forgetBarcode: ({ commit }, productId, barcode) =>
        commit({ type: 'forgetBarcode', targetId: productId, body: { barcode } }),

    addSupplier(context, fields) {
        const body = checked(supplierSchema, { ...fields, id: context.newId() });
        refuseTwin(context, body);
        return context.commit({ type: 'addSupplier', body });
    },

    editSupplier(context, targetId, fields) {
        const body = differingFields(
            context.catalogue.supplier(targetId) ?? {},
            checked(supplierEditSchema, fields),
        );
        refuseTwin(context, body, targetId);
        return context.commit({ type: 'editSupplier', targetId, body });
    },

    removeSupplier: ({ commit }, targetId) => commit({ type: 'removeSupplier', targetId }),
};
