import { linkedInviteCode } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size } from '../../utils/tokens.js';
import { Viewfinder } from '../capture/index.js';
import { Notice } from '../common/index.js';
import { Sheet } from '../modals/index.js';

const QR_ONLY = ['qr'];

/** Reads an invitation's QR code and gives its invite code to `onCode`. */
export function InviteScanSheet({ onCode, onClose }) {
    const [sawOther, setSawOther] = useState(false);

    function read(text) {
        const code = linkedInviteCode(text);
        if (code) onCode(code);
        else setSawOther(true);
        return Boolean(code);
    }

    return (
        <Sheet title="Scan the invitation" subtitle="It is on your manager’s phone." onClose={onClose}>
            <Viewfinder
                barcodeTypes={QR_ONLY}
                hint="Point at the QR code"
                purpose="Tallybay reads the invitation through the camera. It keeps no picture."
                instead="You can type the code instead."
                onScan={read}
                style={styles.view}
            />
            {sawOther && <Notice tone="warning" message="That QR code is not a Tallybay invitation." />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    view: { width: '100%', maxHeight: size.dialog, aspectRatio: 1, borderRadius: radius.xl },
});
