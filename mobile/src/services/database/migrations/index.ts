import { recordsSchema } from './001-records';
import { mapSchema } from './002-map';
import { offlineAreasSchema } from './003-offline-areas';
import { isolationsSchema } from './004-isolations';
import { keptItemsSchema } from './005-kept-items';
import { valvesSchema } from './006-valves';
import { overviewSchema } from './007-overview';
import { draftsSchema } from './008-drafts';
import { reportsSchema } from './009-reports';
import { jobsSchema } from './010-jobs';
import { deskSchema } from './011-desk';
import type { Step } from './steps';

/** A database's `user_version` counts those that it has run. Only ever append. */
export const migrations: readonly (readonly Step[])[] = [
  recordsSchema,
  mapSchema,
  offlineAreasSchema,
  isolationsSchema,
  keptItemsSchema,
  valvesSchema,
  overviewSchema,
  draftsSchema,
  reportsSchema,
  jobsSchema,
  deskSchema,
];
