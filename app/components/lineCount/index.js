export { CountCard } from './CountCard.js';
export { CountHistory } from './CountHistory.js';
export { LineCorrections } from './LineCorrections.js';
export { LineNote } from './LineNote.js';
export { TaughtCodes } from './TaughtCodes.js';
