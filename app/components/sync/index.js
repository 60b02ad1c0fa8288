export { SyncMark } from './SyncMark.js';
