import { recordsSchema } from './001-records';
import { mapSchema } from './002-map';
import { offlineAreasSchema } from './003-offline-areas';
import { isolationsSchema } from './004-isolations';

/** A database's `user_version` counts those that it has run. Only ever append. */
export const migrations: readonly (readonly string[])[] = [
  recordsSchema,
  mapSchema,
  offlineAreasSchema,
  isolationsSchema,
];
