import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../contexts/DeviceContext.js';
import { keepPdf, keepPhotos, pickPdf } from '../utils/invoiceFiles.js';
import { paperworkKey } from './usePaperwork.js';
import { useStore } from './useStore.js';

/** The ways in which an invoice comes in: as a new draft, or into the draft `receiptId`. */
export function useIntake(receiptId) {
    const store = useStore();
    const { files } = useDevice();
    const navigation = useNavigation();
    const queryClient = useQueryClient();

    async function startDraft(fields) {
        const draftId = await store.startDraft(fields);
        // Back from a draft leads to the list that now holds it.
        navigation.popTo('Tabs', { screen: 'Receipts' });
        navigation.navigate('Extraction', { receiptId: draftId });
    }

    async function read(source, refs) {
        if (!receiptId) return startDraft({ source, files: refs });
        await store.readInvoice(receiptId, refs);
        queryClient.invalidateQueries({ queryKey: [...paperworkKey(receiptId), 'uploads'] });
        return navigation.popTo('Extraction', { receiptId });
    }

    return {
        takePhotos: () => navigation.navigate('InvoicePhotos', { receiptId }),

        readPhotos: async (photos) => read('photo', await keepPhotos(files, photos)),

        async uploadPdf() {
            const picked = await pickPdf();
            if (picked) await read('pdf', [await keepPdf(files, picked)]);
        },

        scanTaxCode: () => navigation.navigate('TaxCode'),

        startFromTaxCode(taxCode) {
            const { invoiceNumber, invoiceDate, supplierVat } = taxCode;
            const supplierName = store.catalogue.matchSupplier(taxCode)?.name ?? taxCode.supplierName;
            return startDraft({
                source: 'qr',
                taxCode,
                invoiceNumber,
                invoiceDate,
                supplierVat,
                supplierName,
            });
        },

        startByHand: () => startDraft({ source: 'manual' }),
    };
}
