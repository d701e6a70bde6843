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

const isFieldWork = verdict =>
  ['accepted', 'superseded', 'under_maintenance'].includes(verdict);

/** Holds at any moment, and after healing nothing may be left unsent. */
export async function checkNothingIsLost({ devices, actions }) {
  const onDevices = async (columns, table) =>
    (
      await Promise.all(
        devices.map(({ disk }) =>
          disk.query(`SELECT ${columns} FROM ${table}`),
        ),
      )
    ).flat();
  const [rows, kept] = [
    await onDevices('id, userId, state', 'outbox'),
    await onDevices('id, userId', 'keptItems'),
  ];
  for (const { id, userId, discarded, verdicts } of actions) {
    const isOwn = row => row.id === id && row.userId === userId;
    const queued = rows.find(isOwn);
    assert.ok(
      queued || discarded || (verdicts.some(isFieldWork) && kept.some(isOwn)),
      `${id} is neither taken by the server nor in its owner's queue`,
    );
    assert.ok(
      queued?.state !== 'rejected' ||
        verdicts.some(one => one && one !== 'accepted'),
      `${id} is shown as rejected, and was not`,
    );
  }
}

/** A restore may lose the record of a refusal, which changed nothing. */
export async function checkEachIsRecordedOnce({ server, actions, model }) {
  const recorded = (await server.rows('judgedItems'))
    .filter(row => row.userId !== SYSTEM_USER_ID)
    .map(({ id, userId }) => `${id} by ${userId}`);
  const wasRefused = ({ verdicts }) =>
    verdicts.some(one => one && !isFieldWork(one));
  const done = actions
    .filter(action => model.judged.has(action.id) || !wasRefused(action))
    .map(({ id, userId }) => `${id} by ${userId}`);
  assertSame(recorded.sort(), done.sort(), "the server's record");
}

/** Only an item that waited for a newer server, or for its subject, may be passed. */
export function checkEachCrewKeptItsOrder({ actions, model }) {
  const arrivals = [...model.judged.keys()];
  const lastArrival = new Map();
  for (const { id, device, userId, subjectId, waited } of actions) {
    const queue = `${device.number} ${userId} ${subjectId}`;
    const arrival = arrivals.indexOf(id);
    if (arrival >= 0 && !waited) {
      assert.ok(arrival > (lastArrival.get(queue) ?? -1), `${id} jumped ahead`);
      lastArrival.set(queue, arrival);
    }
  }
}

function latestOfEachAsset(rows, count, timeField) {
  const rank = row => row[timeField] + row.id;
  const isAfter = (other, row) =>
    other.assetId === row.assetId && rank(other) > rank(row);
  return rows.filter(
    row => rows.filter(other => isAfter(other, row)).length < count,
  );
}

const keptOnDevices = {
  commands: all =>
    latestOfEachAsset(
      all.filter(one =>
        isFieldWork(one.rejectDetail ?? one.rejectReason ?? one.state),
      ),
      10,
      'issuedAt',
    ),
  checks: all => latestOfEachAsset(all, 3, 'createdAt'),
};

export async function checkDevicesEqualServer({ server, devices }) {
  for (const name of collections) {
    const all = await server.records(name);
    const expected = (keptOnDevices[name]?.(all) ?? all).map(record => ({
      ...record,
      unsent: null,
    }));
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
        ['accepted', 'superseded'].includes(model.judged.get(id)?.verdict)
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
