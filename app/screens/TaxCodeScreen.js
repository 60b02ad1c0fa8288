import { LIMITS } from '@tallybay/rules';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../components/buttons/index.js';
import { HandheldInput, Viewfinder } from '../components/capture/index.js';
import { Notice, Page, SlimHeader } from '../components/common/index.js';
import { useTaxCodeScan } from '../hooks/useTaxCodeScan.js';

// Brazil prints an invoice's key as a Code 128.
const SYMBOLOGIES = ['qr', 'code128'];

export function TaxCodeScreen({ navigation }) {
    const { take, refusal } = useTaxCodeScan();
    return (
        <Page
            scroll={false}
            header={<SlimHeader title="Scan invoice QR" subtitle="With the camera or a handheld" square />}
            footer={
                <>
                    {refusal && <Notice tone="danger" {...refusal} />}
                    <ActionButton
                        label="Take a photo instead"
                        icon="camera"
                        kind="secondary"
                        onPress={() => navigation.replace('InvoicePhotos', {})}
                    />
                </>
            }
        >
            <Viewfinder
                barcodeTypes={SYMBOLOGIES}
                hint="Point at the tax QR code on the invoice"
                onScan={take}
                style={styles.camera}
            />
            <HandheldInput
                maxLength={LIMITS.invoiceQrLength}
                onScan={(text) => text && take(text, { isKeyed: true })}
                onUnfinished={(text) => take(text, { isKeyed: true })}
            />
        </Page>
    );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
