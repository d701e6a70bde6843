import { addColumns } from './steps';
import type { Step } from './steps';

export const reportsSchema: readonly Step[] = [
  ...addColumns(
    ['reports', 'pendingReports'],
    ['lineId TEXT', 'lat REAL', 'lng REAL', 'resolvedAt TEXT', 'photoIds TEXT'],
  ),
  ...addColumns(
    ['reportUpdates', 'pendingReportUpdates'],
    ['reopened INTEGER NOT NULL DEFAULT 0', 'photoIds TEXT'],
  ),
  'CREATE INDEX reportsOnLines ON reports (status, lat, lng) WHERE lineId IS NOT NULL',
];
