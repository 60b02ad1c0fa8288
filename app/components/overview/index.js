export { OverviewBody } from './OverviewBody.js';
export { PeriodPicker } from './PeriodPicker.js';
export { formatSpan, periodName } from './periodWords.js';
