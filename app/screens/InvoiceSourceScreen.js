import { Notice, Page, TallHeader } from '../components/common/index.js';
import { SourceChoices } from '../components/intake/index.js';
import { useIntake } from '../hooks/useIntake.js';
import { useIsOnline } from '../hooks/useStore.js';

export function InvoiceSourceScreen() {
    const intake = useIntake();
    const isOnline = useIsOnline();
    return (
        <Page
            header={<TallHeader title="New receipt" subtitle="Start from the invoice" icon="document-text" />}
        >
            {!isOnline && (
                <Notice
                    tone="neutral"
                    icon="cloud-offline"
                    message="You are offline. Add the invoice now, and it is read once there is a signal."
                />
            )}
            <SourceChoices intake={intake} />
        </Page>
    );
}
