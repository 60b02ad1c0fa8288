import { openSettings } from 'expo-linking';
import { useCameraAccess } from '../../hooks/useCameraAccess.js';
import { useToast } from '../modals/index.js';
import { CameraMessage } from './CameraMessage.js';

/**
 * Shows its children once the camera may be used. Until then it gives the `purpose` before the system asks,
 * or after a refusal the way to the settings and what works `instead`.
 */
export function CameraGate({ purpose, instead = '', children }) {
    const { status, canAsk, ask } = useCameraAccess();
    const toast = useToast();
    const showSettings = () =>
        openSettings().catch(() =>
            toast('Allow the camera for Tallybay in your settings', { tone: 'neutral' }),
        );

    if (status === 'granted') return children;
    if (status === 'checking') return null;
    // Android also says `denied` once "Only this time" has run out, and its settings cannot renew that.
    return status === 'denied' ? (
        <CameraMessage
            icon="videocam-off"
            title="Camera access is off"
            message={`Allow the camera in your phone’s settings. ${instead}`}
            action={{ label: 'Open settings', onPress: showSettings }}
            otherAction={canAsk && { label: 'Ask again', onPress: ask }}
        />
    ) : (
        <CameraMessage
            icon="camera"
            title="Use the camera"
            message={purpose}
            action={{ label: 'Turn on camera', onPress: ask }}
        />
    );
}
