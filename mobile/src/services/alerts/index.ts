export { useAlertsQuery } from './queries';
export type { ListedAlert } from './queries';
export type { AlertKind } from './types';
export { useNewAlerts } from './useNewAlerts';
