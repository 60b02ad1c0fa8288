import { LIMITS } from '@tallybay/rules';
import { useState } from 'react';
import { ActionButton } from '../components/buttons/index.js';
import { Page, SlimHeader } from '../components/common/index.js';
import { PageCamera, PhotoSheet, PhotoTray } from '../components/intake/index.js';
import { useUploads } from '../hooks/usePaperwork.js';
import { usePhotoTray } from '../hooks/usePhotoTray.js';
import { countOf } from '../utils/wording.js';

function InvoicePhotos({ receiptId, kept }) {
    const tray = usePhotoTray(receiptId, kept);
    const [viewed, setViewed] = useState(null);
    const count = tray.photos.length;
    const subtitle = `${count ? `${count} of` : 'Up to'} ${LIMITS.photosPerInvoice} pages`;

    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Photograph the invoice" subtitle={subtitle} square />}
            footer={
                <ActionButton
                    label={count ? `Read ${countOf(count, 'page')}` : 'Read invoice'}
                    icon="sparkles"
                    disabled={!count || tray.isBusy}
                    onPress={tray.handIn}
                />
            }
        >
            <PageCamera tray={tray}>
                <PhotoTray photos={tray.photos} retaking={tray.retaking} onOpen={setViewed} />
            </PageCamera>
            {viewed && <PhotoSheet photo={viewed} tray={tray} onClose={() => setViewed(null)} />}
        </Page>
    );
}

export function InvoicePhotosScreen({ route }) {
    const { receiptId } = route.params;
    const kept = useUploads(receiptId)?.filter(({ isPhoto }) => isPhoto);
    return kept ? <InvoicePhotos receiptId={receiptId} kept={kept} /> : null;
}
