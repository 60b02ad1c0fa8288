import { barcodeLookupKey } from '@tallybay/rules';
import { useStore } from './useStore.js';
import { useConfirm, useToast } from '../components/modals/index.js';
import { productName } from '../utils/productWords.js';

/** The changes that the box link form can make, each with the question that it needs. They resolve to whether they were made. */
export function useLinkChanges(link, setError) {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();
    const { catalogue } = store;
    const contentOf = ({ piecesPerBox, productId }) =>
        `${piecesPerBox} × ${productName(catalogue.product(productId))}`;

    async function add(fields) {
        // A scan is tried as a single item first, so such a link would never count.
        const [single] = catalogue.productsAt(barcodeLookupKey(fields.boxBarcode));
        if (single) {
            setError('boxBarcode', {
                message: `This is the barcode of a single ${single.description}. Remove it from that product first.`,
            });
            return false;
        }
        const known = catalogue.boxLinkFor(fields.boxBarcode);
        const question = known && {
            title: 'Overwrite this box link?',
            message: `This code stands for ${contentOf(known)}. It will stand for ${contentOf(fields)}.`,
            confirmLabel: 'Overwrite',
            icon: 'cube',
        };
        if (question && !(await confirm(question))) return false;
        await store.linkBox(fields);
        toast('Box linked');
        return true;
    }

    async function edit(fields) {
        await store.editBoxLink(link.id, fields);
        toast('Box link saved');
        return true;
    }

    async function remove() {
        const agreed = await confirm({
            title: 'Delete this box link?',
            message: `A scan of ${link.boxBarcode} will no longer count ${contentOf(link)}. Past counts stay as they are.`,
            confirmLabel: 'Delete',
            icon: 'trash',
            danger: true,
        });
        if (!agreed) return false;
        await store.removeBoxLink(link.id);
        toast('Box link deleted');
        return true;
    }

    return { save: link.id ? edit : add, remove };
}
