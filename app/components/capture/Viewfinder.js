import { createSightings } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCameraTurn } from '../../hooks/useCameraTurn.js';
import { themed } from '../../utils/themed.js';
import { CameraGate } from './CameraGate.js';
import { LivePicture } from './LivePicture.js';

const GOODS_BARCODES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'datamatrix', 'qr'];
const USUAL_HEIGHT = 200;

/**
 * Reads barcodes with the camera while its screen is in front. `onScan(text)` runs once each time that a code
 * comes into view, and answering `true` shows the green disc. A code that fails `isTrusted(text)` must be read
 * twice first. While `paused`, codes in view are passed over. `purpose` and `instead` go to `CameraGate`.
 */
export function Viewfinder({
    barcodeTypes = GOODS_BARCODES,
    hint = 'Point at a barcode',
    purpose = 'Tallybay reads codes through the camera. It keeps no picture.',
    instead = 'A handheld scanner still works.',
    folded,
    style,
    ...scanning
}) {
    const styles = useStyles();
    const hasTurn = useCameraTurn(!folded);
    const [sightings] = useState(createSightings);
    const [torch, setTorch] = useState(false);

    if (folded) return null;
    return (
        <View style={[styles.ground, style]}>
            <CameraGate purpose={purpose} instead={instead}>
                {hasTurn && (
                    <LivePicture
                        sightings={sightings}
                        barcodeTypes={barcodeTypes}
                        hint={hint}
                        torch={torch}
                        onTorch={setTorch}
                        {...scanning}
                    />
                )}
            </CameraGate>
        </View>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        ground: { minHeight: USUAL_HEIGHT, overflow: 'hidden', backgroundColor: camera.ground },
    }),
);
