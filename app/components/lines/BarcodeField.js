import { scannedBarcode } from '@tallybay/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/index.js';
import { HandheldInput, Viewfinder } from '../capture/index.js';
import { Sheet, useToast } from '../modals/index.js';
import { GuardedField } from './GuardedField.js';

const CAMERA_HEIGHT = 280;

/** A form's barcode, which can be typed, read by the camera or scanned with a handheld from any field. */
export function BarcodeField({ control, name, ...fieldProps }) {
    const { field } = useController({ control, name });
    const toast = useToast();
    const [aiming, setAiming] = useState(false);

    function take(scan) {
        const barcode = scannedBarcode(scan);
        if (!barcode) return toast('That scan could not be read. Try again.', { tone: 'warning' });
        field.onChange(barcode);
        return setAiming(false);
    }

    return (
        <View>
            <GuardedField
                control={control}
                name={name}
                label="Barcode"
                placeholder="Scan or type"
                autoCapitalize="characters"
                autoCorrect={false}
                right={
                    <RoundButton
                        icon="scan"
                        tone="brand"
                        label="Scan with the camera"
                        onPress={() => setAiming(true)}
                    />
                }
                {...fieldProps}
            />
            <HandheldInput onScan={take} />
            <Sheet visible={aiming} title="Scan the barcode" onClose={() => setAiming(false)}>
                <Viewfinder onScan={take} isTrusted={() => false} style={styles.camera} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({ camera: { height: CAMERA_HEIGHT, borderRadius: radius.xl } });
