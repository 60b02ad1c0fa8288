import { useIntake } from '../../hooks/useIntake.js';
import { useUploads } from '../../hooks/usePaperwork.js';
import { useIsOnline } from '../../hooks/useStore.js';
import { IconRow, RowGroup } from '../cards/index.js';

/** Gives the same draft photos or a PDF, in place of any that it has. */
export function OtherWays({ draft: { receipt, state, isReadingInUse } }) {
    const intake = useIntake(receipt.id);
    const uploads = useUploads(receipt.id) ?? [];
    const hasPhotos = uploads.some(({ isPhoto }) => isPhoto);
    const hasFiles = uploads.length > 0 || receipt.sourceFileRefs.length > 0;
    const isOnline = useIsOnline();
    // Offline, new pages would take away lines that can be received against now.
    if (isOnline ? state.stage === 'waiting' : isReadingInUse) return null;

    return (
        <RowGroup
            title={hasFiles || isReadingInUse ? 'Read other pages instead' : 'Have the lines read for you'}
        >
            <IconRow
                icon="camera"
                label={hasPhotos ? 'Retake or add photos' : 'Take photo'}
                onPress={intake.takePhotos}
            />
            <IconRow icon="document-text" tone="extra" label="Upload PDF" onPress={intake.uploadPdf} />
        </RowGroup>
    );
}
