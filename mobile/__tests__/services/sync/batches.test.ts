import { BATCH_ITEMS } from '../../../src/services/sync/batches';
import { OPEN_VALVE, UNKNOWN_VALVE } from '../support/town';
import { SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

/** Offline, a whole batch of commands on one valve, then one more on it and one on another. */
async function crewWithLongQueue() {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  const ids = [];
  for (let turn = 0; turn <= BATCH_ITEMS; turn++) {
    ids.push((await crew.command(OPEN_VALVE, turn % 2 ? 'open' : 'close')).id);
  }
  ids.push((await crew.command(UNKNOWN_VALVE, 'open')).id);
  return { crew, ids };
}

async function judgedIds() {
  const judged = await world.server.rows('judgedItems');
  return judged.filter(row => row.userId === 'inspector').map(row => row.id);
}

const batchSizes = crew =>
  crew.link.calls('/outbox').map(({ body }) => body.items.length);

test('a long queue leaves in batches, in order', async () => {
  const { crew, ids } = await crewWithLongQueue();
  crew.setAttached(true);
  await world.time.pass(SECOND);

  expect(batchSizes(crew)).toEqual([BATCH_ITEMS, 2]);
  expect(await judgedIds()).toEqual(ids);
  expect(await crew.shown('assets')).toMatchObject(
    await world.server.records('assets'),
  );
  expect(crew.connection.queued).toBe(0);
});

test('an error in one batch holds back its asset in the next', async () => {
  const { crew, ids } = await crewWithLongQueue();
  world.server.jammedAssetId = OPEN_VALVE;
  crew.setAttached(true);
  await world.time.pass(SECOND);

  expect(batchSizes(crew)).toEqual([BATCH_ITEMS, 1]);
  expect(await judgedIds()).toEqual(ids.slice(-1));
});

test('an answer that cannot be stored is fetched again, after the batch under way', async () => {
  const { crew, ids } = await crewWithLongQueue();
  let failures = 1;
  crew.diskFails = sql =>
    sql.startsWith('DELETE FROM outbox') && failures-- > 0;
  crew.link.latency = () => 5 * SECOND;
  crew.setAttached(true);
  await world.time.pass(60 * SECOND);

  const [, second, third] = crew.link.calls('/outbox');
  expect(third.at - second.at).toBeGreaterThanOrEqual(10 * SECOND);
  expect(batchSizes(crew)).toEqual([BATCH_ITEMS, 2, BATCH_ITEMS, 2]);
  expect(await judgedIds()).toEqual(ids);
  expect(crew.connection.queued).toBe(0);
});
