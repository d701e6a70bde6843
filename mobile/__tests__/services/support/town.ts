import { hashSync } from '@node-rs/argon2';
import { addUser, addZone, applyBatch, systemActor } from '@waterops/server';

export const PASSWORD = 'a password for tests';

// The cost is part of the hash, and these tests sign in thousands of times.
const passwordHash = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export const uuid = (group, serial) =>
  `${group.toString(16).padStart(8, '0')}-0000-4000-8000-${serial.toString(16).padStart(12, '0')}`;

export const staff = {
  inspector: { role: 'inspector', zoneIds: ['north'] },
  nightInspector: { role: 'inspector', zoneIds: ['north', 'south'] },
  supervisor: { role: 'supervisor', zoneIds: ['north', 'south'] },
  manager: { role: 'manager', zoneIds: [] },
  deputy: { role: 'manager', zoneIds: [] },
};

export const emailOf = userId => `${userId.toLowerCase()}@example.org`;

const place = { lat: 31.95, lng: 35.91 };
const asset = (serial, type, code, zoneId, status) => ({
  id: uuid(0, serial),
  fields: { type, code, name: code, zoneId, status, ...place },
});

export const assets = [
  asset(1, 'valve', 'V-1', 'north', 'open'),
  asset(2, 'valve', 'V-2', 'north', 'unknown'),
  asset(3, 'valve', 'V-3', 'south', 'closed'),
  asset(4, 'well', 'W-1', 'north', 'running'),
];

export const [OPEN_VALVE, UNKNOWN_VALVE, SOUTH_VALVE, WELL] = assets.map(
  ({ id }) => id,
);
export const LINE = uuid(0, 5);

export const lineFields = {
  code: 'L-1',
  zoneId: 'north',
  points: [place, { lat: 31.951, lng: 35.912 }],
  diameterMm: 100,
};

export const manyValves = count =>
  Array.from({ length: count }, (_, n) =>
    asset(100 + n, 'valve', `M-${n}`, 'north', 'open'),
  );

export function importRecords(writer, target, records, now) {
  const issuedAt = new Date(now).toISOString();
  const items = records.map(({ id, fields }) => ({
    id: id.replace(/^0/, 'f'),
    kind: 'assetEdit',
    payload: {
      target,
      targetId: id,
      changes: fields,
      issuedAt,
      baseVersion: 0,
    },
  }));
  return applyBatch(writer, {
    actor: systemActor,
    items,
    receivedAt: issuedAt,
  });
}

export async function foundTown(writer, now) {
  await addZone(writer, { id: 'north', name: 'North' });
  await addZone(writer, { id: 'south', name: 'South' });
  for (const [id, account] of Object.entries(staff)) {
    const email = emailOf(id);
    await addUser(writer, {
      id,
      email,
      fullName: id,
      passwordHash,
      ...account,
    });
  }
  await importRecords(writer, 'asset', assets, now);
  await importRecords(
    writer,
    'waterLine',
    [{ id: LINE, fields: lineFields }],
    now,
  );
}
