export { ActionButton } from './ActionButton.js';
export { RoundButton } from './RoundButton.js';
export { TapShield, useShielded } from './TapShield.js';
export { ToolButton } from './ToolButton.js';
export { Touch } from './Touch.js';
