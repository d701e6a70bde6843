export { useJobsOnMap } from './hooks/useJobsOnMap';
export { JobListScreen } from './screens/JobListScreen';
export { JobScreen } from './screens/JobScreen';
