import { barcodeLookupKey } from '@tallybay/rules';
import { useConfirm, useToast } from '../components/modals/index.js';
import { differingFields } from '../store/actions/lines.js';
import { boxContent, overwriteQuestion } from '../utils/productWords.js';
import { useStore } from './useStore.js';

/** The box link form's changes, each with the question that it needs. They resolve to whether they were made. */
export function useLinkChanges(link, setError) {
    const store = useStore();
    const confirm = useConfirm();
    const toast = useToast();
    const { catalogue } = store;
    const contentOf = (box) => boxContent(catalogue, box);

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
        if (known && !(await confirm(overwriteQuestion(contentOf(known), contentOf(fields))))) return false;
        await store.linkBox(fields);
        toast('Box linked');
        return true;
    }

    async function edit(fields) {
        // Another phone may have deleted or replaced the link while this form was open.
        if (!catalogue.boxLink(link.id)) return add(fields);
        await store.editBoxLink(link.id, differingFields(link, fields));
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
