export { useAlertsQuery } from './queries';
export type { ListedAlert } from './queries';
export { isAboutJob } from './types';
export type { AlertKind } from './types';
export { useNewAlerts } from './useNewAlerts';
