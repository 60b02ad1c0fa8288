export { CameraGate } from './CameraGate.js';
export { CameraMessage } from './CameraMessage.js';
export { HandheldInput } from './HandheldInput.js';
export { TorchButton } from './TorchButton.js';
export { useScanGuard } from './useScanGuard.js';
export { Viewfinder } from './Viewfinder.js';
