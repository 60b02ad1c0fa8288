export { AddressForm } from './AddressForm.js';
export { BusinessFields } from './BusinessFields.js';
export { EndedNotice } from './EndedNotice.js';
export { FirstSteps } from './FirstSteps.js';
export { InviteScanSheet } from './InviteScanSheet.js';
export { PathCard } from './PathCard.js';
export { StepCard } from './StepCard.js';
export { WelcomeFrame } from './WelcomeFrame.js';
