export { ActionButton } from './ActionButton.js';
export { RoundButton } from './RoundButton.js';
export { Touch } from './Touch.js';
