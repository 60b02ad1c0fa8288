import { memo } from 'react';
import { useDelivery } from '../../hooks/useDelivery.js';
import { usePreference } from '../../hooks/usePreference.js';
import { RoundButton } from '../buttons/index.js';
import { SlimHeader } from '../common/index.js';
import { SyncMark } from '../sync/index.js';

/** The Scan screen's header, with the button that folds the camera away. */
export const CheckInHeader = memo(function CheckInHeader({ receiptId }) {
    const supplierName = useDelivery(receiptId, ({ receipt }) => receipt?.supplierName);
    const invoiceNumber = useDelivery(receiptId, ({ receipt }) => receipt?.invoiceNumber);
    const [folded, setFolded] = usePreference('cameraFolded');
    return (
        <SlimHeader
            square
            title={supplierName || 'Scan'}
            subtitle={invoiceNumber}
            right={
                <>
                    <SyncMark />
                    <RoundButton
                        kind="glass"
                        icon={folded ? 'videocam-outline' : 'videocam-off-outline'}
                        label={folded ? 'Show camera' : 'Hide camera'}
                        onPress={() => setFolded(!folded)}
                    />
                </>
            }
        />
    );
});
