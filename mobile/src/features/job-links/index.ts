// How jobs appear on other features' screens. It imports none of those features.
export { HoldWarning } from './components/HoldWarning';
export { JobRow } from './components/JobRow';
export { AssetJobs, ReportJobs } from './components/LinkedJobs';
export { jobFacts, jobTitle, progressText } from './wording';
