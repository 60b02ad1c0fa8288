import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { DeliveryGate, routeOf } from '../components/delivery/index.js';
import { DraftPage } from '../components/extraction/index.js';
import { useToast } from '../components/modals/index.js';
import { useDelivery } from '../hooks/useDelivery.js';
import { usePaperwork } from '../hooks/usePaperwork.js';

function Extraction({ receiptId, navigation }) {
    const toast = useToast();
    const inFront = useIsFocused();
    const receipt = useDelivery(receiptId, (delivery) => delivery.receipt);
    const stored = usePaperwork(receiptId, 'edits', (paperwork) => paperwork.readEdits(receiptId));
    const isOwnStart = useRef(false);
    const route = routeOf(receipt);

    useEffect(() => {
        if (route === 'Extraction' || !inFront) return;
        if (!isOwnStart.current) toast('These lines were confirmed on another phone.', { tone: 'neutral' });
        navigation.replace(route, { receiptId });
    }, [route, inFront, navigation, receiptId, toast]);

    if (stored.isPending) return null;
    return (
        <DraftPage receipt={receipt} storedEdits={stored.data} onStart={() => (isOwnStart.current = true)} />
    );
}

export function ExtractionScreen({ route, navigation }) {
    const { receiptId } = route.params;
    return (
        <DeliveryGate key={receiptId} receiptId={receiptId} title="Invoice lines">
            <Extraction receiptId={receiptId} navigation={navigation} />
        </DeliveryGate>
    );
}
