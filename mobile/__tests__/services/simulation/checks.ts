import assert from 'node:assert';
import { collections, SYSTEM_USER_ID } from '@waterops/domain';
import { writeOf } from './model';

// Rows come from native code, whose objects Jest's realm does not recognise.
const plain = value => JSON.parse(JSON.stringify(value));
const assertSame = (actual, expected, what) =>
  assert.deepStrictEqual(
    plain({ [what]: actual }),
    plain({ [what]: expected }),
  );

export const outboxOf = device => device.disk.query('SELECT * FROM outbox');

/** Holds at any moment, and after healing nothing may be left unsent. */
export async function checkNothingIsLost({ devices, actions, model }) {
  const rows = (await Promise.all(devices.map(outboxOf))).flat();
  for (const { id, userId, discarded } of actions) {
    const queued = rows.find(row => row.id === id && row.userId === userId);
    const verdict = model.judged.get(id)?.verdict;
    assert.ok(
      queued || verdict === 'accepted' || (verdict && discarded),
      `${id} is neither accepted nor in its owner's queue`,
    );
    assert.ok(
      queued?.state !== 'rejected' || (verdict && verdict !== 'accepted'),
      `${id} is shown as rejected, and was not`,
    );
  }
}

export async function checkEachIsRecordedOnce({ server, actions }) {
  const recorded = (await server.rows('judgedItems'))
    .filter(row => row.userId !== SYSTEM_USER_ID)
    .map(({ id, userId }) => `${id} by ${userId}`);
  const done = actions.map(({ id, userId }) => `${id} by ${userId}`);
  assertSame(recorded.sort(), done.sort(), "the server's record");
}

export function checkEachCrewKeptItsOrder({ actions, model }) {
  const arrivals = [...model.judged.keys()];
  const lastArrival = new Map();
  for (const { id, device, userId, subjectId } of actions) {
    const queue = `${device.number} ${userId} ${subjectId}`;
    const arrival = arrivals.indexOf(id);
    assert.ok(arrival > (lastArrival.get(queue) ?? -1), `${id} jumped ahead`);
    lastArrival.set(queue, arrival);
  }
}

function lastTenOfEachAsset(commands) {
  const synced = commands.filter(({ rejectDetail }) =>
    [null, 'under_maintenance'].includes(rejectDetail),
  );
  const rank = ({ issuedAt, id }) => issuedAt + id;
  return synced.filter(
    command =>
      synced.filter(
        other =>
          other.assetId === command.assetId && rank(other) > rank(command),
      ).length < 10,
  );
}

export async function checkDevicesEqualServer({ server, devices }) {
  for (const name of collections) {
    const all = await server.records(name);
    const expected = (name === 'commands' ? lastTenOfEachAsset(all) : all).map(
      record => ({ ...record, unsent: null }),
    );
    for (const device of devices) {
      const what = `${name} on device ${device.number}`;
      assertSame(await device.shown(name), expected, what);
    }
  }
}

export async function checkServerEqualsModel({ server, model }) {
  const records = [
    ...(await server.records('assets')),
    ...(await server.records('waterLines')),
  ];
  assert.equal(records.length, model.records.size, 'number of records');
  for (const record of records) {
    const { fields, version } = model.records.get(record.id);
    assertSame(record, { ...record, ...fields, version }, record.code);
  }
  for (const { id, status } of await server.records('reports')) {
    assert.equal(status, model.reports.get(id).status, `status of ${id}`);
  }
}

/** Uses neither stamps nor versions: only the order in which the crews truly acted. */
export async function checkLatestPermittedWins({ server, actions, model }) {
  for (const asset of await server.records('assets')) {
    const latest = actions.findLast(({ id, draft }) => {
      const write = writeOf(draft);
      return (
        write?.id === asset.id &&
        write.changes.status &&
        ['accepted', 'superseded'].includes(model.judged.get(id).verdict)
      );
    });
    const expected = latest ? writeOf(latest.draft).changes : asset;
    assertSame(asset.status, expected.status, `status of ${asset.code}`);
  }
}

export function checkNoSurprises({ devices }) {
  const errors = devices.flatMap(device => device.errors.map(String));
  assertSame(
    errors.filter(error => !error.includes('disk is full')),
    [],
    'errors reported',
  );
}
