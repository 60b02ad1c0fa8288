export { ReviewActions } from './ReviewActions.js';
export { ReviewList } from './ReviewList.js';
export { ReviewNotices } from './ReviewNotices.js';
export { ReviewPaperwork } from './ReviewPaperwork.js';
export { StrayScans } from './StrayScans.js';
export { Verdict } from './Verdict.js';
