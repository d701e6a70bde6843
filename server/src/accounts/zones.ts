import { limits, nameInput, zoneIdInput } from '@waterops/domain';
import type { Zone } from '@waterops/domain';
import { findRecords } from '../store/records';
import type { Reader, Writer } from '../store/types';
import { checked } from './checked';

// A comma would split the id in an account's list of zones.
const newZoneIdInput = zoneIdInput.regex(/^[^,]*$/);

function checkedZone({ id, name }: Zone): Zone {
  return {
    id: checked(
      newZoneIdInput,
      id,
      `A zone's id needs 1 to ${limits.zoneIdMax} characters, and no comma.`,
    ),
    name: checked(
      nameInput,
      name,
      `A zone's name needs 1 to ${limits.nameMax} characters.`,
    ),
  };
}

export function listZones(reader: Reader): Promise<Zone[]> {
  return reader.db
    .selectFrom('zones')
    .select(['id', 'name'])
    .orderBy('id')
    .execute();
}

/** Creates the zones, or replaces those that exist. Each id may appear once. */
export async function saveZones(
  writer: Writer,
  zones: readonly (Zone & { boundary?: string | null })[],
): Promise<void> {
  const rows = zones.map(zone => ({
    ...checkedZone(zone),
    boundary: zone.boundary ?? null,
    seq: writer.nextSeq('zones'),
  }));
  await writer.insertRows('zones', rows, ['name', 'boundary', 'seq']);
}

export async function addZone(writer: Writer, given: Zone): Promise<Zone> {
  const zone = checkedZone(given);
  const [existing] = await findRecords(writer, 'zones', 'id', [zone.id]);
  if (existing) {
    throw new Error(`Zone ${zone.id} already exists, as "${existing.name}".`);
  }
  await saveZones(writer, [zone]);
  return zone;
}

export async function requireZones(
  reader: Reader,
  ids: readonly string[],
): Promise<void> {
  const found = await findRecords(reader, 'zones', 'id', ids);
  const missing = ids.filter(id => !found.some(zone => zone.id === id));
  if (missing.length > 0) {
    throw new Error(
      `There is no zone ${missing.join(', ')}. See their ids with "waterops zone list", or add one with "waterops zone add ID NAME".`,
    );
  }
}
