import { isDeepStrictEqual } from 'node:util';
import { saveZones } from '../../accounts/zones';
import { importLimits } from '../options';
import { quoted, RowProblem, tryRow } from '../problems';
import type { InvalidRow } from '../problems';
import type { ZoneEntry } from '../rows/interpret';
import type { Difference } from '../summary';
import { distanceCheck, readZones } from './city';
import type { Job, Plan } from './plan';
import { ZoneFinder } from './zoneFinder';
import type { BoundedZone } from './zoneFinder';

/** A zone in several pieces often comes as several rows. */
function merge(zones: Map<string, ZoneEntry>, entry: ZoneEntry): void {
  const earlier = zones.get(entry.id);
  const points = [...(earlier?.points ?? []), ...entry.points];
  if (points.length > importLimits.zonePoints) {
    throw new RowProblem(
      `the outline of zone ${quoted(entry.id)} has more than ${importLimits.zonePoints} points. Simplify it in a GIS`,
    );
  }
  if (!earlier) {
    zones.set(entry.id, entry);
    return;
  }
  if (earlier.name && entry.name && earlier.name !== entry.name) {
    throw new RowProblem(
      `zone ${quoted(entry.id)} is named ${quoted(earlier.name)} in an earlier row`,
    );
  }
  earlier.points = points;
  earlier.name ??= entry.name;
  earlier.boundary.push(...entry.boundary);
}

/** A twin of an existing zone would take its assets away from its crews. */
function withStandingId(entry: ZoneEntry, zones: ZoneFinder): ZoneEntry {
  const id = zones.find(entry.id);
  const name = entry.name === entry.id ? undefined : entry.name;
  return id ? { ...entry, id, name } : entry;
}

function zoneDifference(
  zone: BoundedZone,
  standing: BoundedZone | undefined,
): Difference[] {
  return (['name', 'boundary'] as const).flatMap(field =>
    standing && !isDeepStrictEqual(zone[field], standing[field])
      ? {
          outcome: 'changed',
          code: zone.id,
          field,
          held: standing[field],
          offered: zone[field],
        }
      : [],
  );
}

export async function planZones(job: Job): Promise<Plan> {
  const { interpreter } = job;
  const standingZones = await readZones(job.store);
  const finder = new ZoneFinder(standingZones);
  const checkDistance = await distanceCheck(
    job,
    finder,
    row => interpreter.zone(row).points,
  );
  const invalid: InvalidRow[] = [];
  const entries = new Map<string, ZoneEntry>();
  for (const row of job.rows) {
    tryRow(row.number, invalid, () => {
      const entry = interpreter.zone(row);
      checkDistance(entry.points);
      merge(entries, withStandingId(entry, finder));
    });
  }

  const standingById = new Map(standingZones.map(zone => [zone.id, zone]));
  const toSave = [...entries.values()].flatMap(({ id, name, boundary }) => {
    const standing = standingById.get(id);
    const zone: BoundedZone = {
      id,
      name: name ?? standing?.name ?? id,
      boundary: boundary.length > 0 ? boundary : (standing?.boundary ?? []),
    };
    return JSON.stringify(zone) === JSON.stringify(standing) ? [] : [zone];
  });
  const changed = toSave.filter(({ id }) => standingById.has(id)).length;
  return {
    added: toSave.length - changed,
    changed,
    unchanged: entries.size - toSave.length,
    invalid,
    additions: toSave.flatMap(({ id }) => (standingById.has(id) ? [] : id)),
    differences: toSave.flatMap(zone =>
      zoneDifference(zone, standingById.get(zone.id)),
    ),
    absent: [],
    notes: [],
    write:
      toSave.length === 0
        ? undefined
        : writer =>
            saveZones(
              writer,
              toSave.map(zone => ({
                ...zone,
                boundary: JSON.stringify(zone.boundary),
              })),
            ),
  };
}
