import { queueIsolationsAsJobs } from './010-old-isolations';
import { addColumns, tableWithTwin } from './steps';
import type { Step } from './steps';

export const jobsSchema: readonly Step[] = [
  ...addColumns(['commands', 'pendingCommands'], ['jobIds TEXT']),
  ...tableWithTwin(
    'Jobs',
    `type TEXT NOT NULL, title TEXT NOT NULL, zoneId TEXT NOT NULL,
      lat REAL NOT NULL, lng REAL NOT NULL, lineId TEXT, reportId TEXT,
      listId TEXT, reversed INTEGER NOT NULL, plannedFor TEXT, plannedUntil TEXT,
      steps TEXT NOT NULL, createdBy TEXT NOT NULL, createdAt TEXT NOT NULL,
      state TEXT NOT NULL, crew TEXT NOT NULL, startedAt TEXT, waterOffAt TEXT,
      waterBackAt TEXT, endedAt TEXT, countsUntil TEXT NOT NULL,
      updatedAt TEXT NOT NULL, version INTEGER NOT NULL`,
  ),
  'CREATE INDEX jobsByEnd ON jobs (countsUntil)',
  'CREATE INDEX jobsByReport ON jobs (reportId)',
  ...tableWithTwin(
    'JobEvents',
    `jobId TEXT NOT NULL, assetId TEXT, what TEXT NOT NULL, note TEXT,
      otherJobId TEXT, refusal TEXT, outside INTEGER NOT NULL,
      createdBy TEXT NOT NULL, createdAt TEXT NOT NULL, clampedFrom TEXT`,
  ),
  'CREATE INDEX jobEventsByJob ON jobEvents (jobId)',
  ...tableWithTwin(
    'SwitchLists',
    `name TEXT NOT NULL, steps TEXT NOT NULL, retired INTEGER NOT NULL,
      updatedAt TEXT NOT NULL, updatedBy TEXT NOT NULL, version INTEGER NOT NULL`,
  ),
  queueIsolationsAsJobs,
  'DROP TABLE isolations',
];
