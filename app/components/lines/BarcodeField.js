import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/index.js';
import { Viewfinder } from '../capture/index.js';
import { Sheet } from '../modals/index.js';
import { GuardedField } from './GuardedField.js';

const CAMERA_HEIGHT = 280;

/** A form's barcode, with a button for the camera, whose code goes to `onScan`. */
export function BarcodeField({ onScan, ...fieldProps }) {
    const [aiming, setAiming] = useState(false);

    function take(scan) {
        setAiming(false);
        onScan(scan);
    }

    return (
        <>
            <GuardedField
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
            <Sheet visible={aiming} title="Scan the barcode" onClose={() => setAiming(false)}>
                <Viewfinder onScan={take} isTrusted={() => false} style={styles.camera} />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({ camera: { height: CAMERA_HEIGHT, borderRadius: radius.xl } });
