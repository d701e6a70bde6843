import type { Entry, Fields } from '../rows/interpret';
import type { Difference } from '../summary';
import type { PlannedRecord } from './edits';
import type { Match } from './candidates';
import { mergeRow } from './merge';
import type { Job } from './plan';

export interface EntryPlan {
  /** None if there is nothing to write. */
  planned?: PlannedRecord;
  differences: Difference[];
}

function fieldsOf(
  { type, code, points, fields }: Entry,
  zoneId: string | undefined,
): Fields {
  const [{ lat, lng }] = points;
  return type === 'line'
    ? { code, zoneId, points, ...fields }
    : { type, code, zoneId, lat, lng, ...fields };
}

export function planNew(
  row: number,
  entry: Entry,
  zoneId: string | undefined,
): EntryPlan {
  const { type, key = null, code = null } = entry;
  const changes = fieldsOf(entry, zoneId);
  if (entry.retired) {
    changes.retired = true;
  }
  return {
    planned: {
      row,
      type,
      key,
      code,
      id: undefined,
      baseVersion: 0,
      changes,
    },
    differences: [],
  };
}

/** An empty cell erases nothing, the status is the crews' to set, and a retired record stays as it is. */
export function planStanding(
  row: number,
  entry: Entry,
  zoneId: string | undefined,
  match: Match,
  { options, interpreter: { isExport, isOmitted } }: Job,
): EntryPlan {
  const { record, imported } = match;
  const { changes, brought, differences } = mergeRow(
    fieldsOf(entry, zoneId),
    match,
    {
      overwrite: options.overwrite,
      isExport,
      isOmitted,
      isZoneDerived: !entry.zone && !options.zone,
    },
  );
  const isEdited = Object.keys(changes).length > 0;
  if (record.retired) {
    const outcome = isEdited ? 'clash' : 'corrected';
    const isNews = isEdited || !entry.retired;
    return {
      differences: isNews
        ? [
            {
              outcome,
              code: record.code,
              field: 'retired',
              held: true,
              offered: false,
            },
          ]
        : [],
    };
  }
  if (entry.retired) {
    changes.retired = true;
    differences.push({
      outcome: 'changed',
      code: record.code,
      field: 'retired',
      held: false,
      offered: true,
    });
  }
  const key = entry.key ?? imported?.key ?? null;
  const code = (isExport ? null : entry.code) ?? imported?.code ?? null;
  const isNoted = imported
    ? key === imported.key &&
      code === imported.code &&
      JSON.stringify(brought) === JSON.stringify(match.brought)
    : isExport;
  if (isNoted && !isEdited && !entry.retired) {
    return { differences };
  }
  const { id, version: baseVersion } = record;
  return {
    planned: {
      row,
      type: entry.type,
      key,
      code,
      id,
      baseVersion,
      changes,
      brought,
      source: imported?.source,
    },
    differences,
  };
}
