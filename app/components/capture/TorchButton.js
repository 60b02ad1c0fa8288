import { RoundButton } from '../buttons/index.js';

/** Switches a camera's torch. */
export function TorchButton({ isOn, onChange, ...buttonProps }) {
    return (
        <RoundButton
            icon={isOn ? 'flashlight' : 'flashlight-outline'}
            kind={isOn ? 'solid' : 'glass'}
            tone="warning"
            label="Torch"
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            {...buttonProps}
        />
    );
}
