import { useNavigation } from '@react-navigation/native';
import { usePreference } from '../../hooks/usePreference.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { ToggleRow } from '../inputs/index.js';

/** How this phone answers a scan. */
export function ScanningRows() {
    const navigation = useNavigation();
    const [sound, setSound] = usePreference('sound');
    const [vibration, setVibration] = usePreference('vibration');
    return (
        <RowGroup title="Scanning on this phone">
            <ToggleRow
                icon={sound ? 'volume-high' : 'volume-mute'}
                tone="success"
                label="Sound"
                value={sound}
                onChange={setSound}
            />
            <ToggleRow
                icon="pulse"
                tone="success"
                label="Vibration"
                value={vibration}
                onChange={setVibration}
            />
            <IconRow
                icon="barcode"
                tone="success"
                label="Test your scanner"
                onPress={() => navigation.navigate('ScannerTest')}
            />
        </RowGroup>
    );
}
