import { addColumns, ID } from './steps';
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
  'CREATE INDEX reportsByLine ON reports (lineId) WHERE lineId IS NOT NULL',

  `CREATE TABLE photos (${ID}, state TEXT NOT NULL, userId TEXT, itemId TEXT,
    size INTEGER NOT NULL, keptAt INTEGER NOT NULL)`,
  // Apart, or each change of state would write the whole picture again.
  `CREATE TABLE photoData (${ID}, base64 TEXT NOT NULL)`,

  `CREATE TABLE alerts (userId TEXT NOT NULL, id TEXT NOT NULL,
    kind TEXT NOT NULL, aboutId TEXT NOT NULL, assetId TEXT,
    actorId TEXT NOT NULL, at TEXT NOT NULL, state TEXT NOT NULL,
    raisedAt INTEGER NOT NULL, PRIMARY KEY (userId, id))`,
  `CREATE TABLE alertMarks (userId TEXT NOT NULL PRIMARY KEY,
    reports INTEGER NOT NULL, reportUpdates INTEGER NOT NULL, madeAfter TEXT)`,
];
