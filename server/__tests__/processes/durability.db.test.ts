import { setTimeout as sleep } from 'node:timers/promises';
import { readRecords } from '../../src/store/records';
import { Client, outcome } from '../support/client';
import {
  onPostgres,
  openScratchStore,
  scratchDatabase,
} from '../support/database';
import { command, inWord, newAsset, report } from '../support/items';
import { ids, times } from '../support/lists';
import { spawnServer } from '../support/processes';
import { addNorthAndSouth, grantFor } from '../support/staff';

let database, store, grant;
beforeEach(async () => {
  database = await scratchDatabase();
  store = await openScratchStore(database);
  await addNorthAndSouth(store);
  grant = await grantFor(store, 'manager', Date.now());
});

test('a server killed 20 times under load loses and doubles nothing that it acknowledged', async () => {
  const creation = newAsset();
  const valve = { id: creation.payload.targetId, version: 1 };
  const crews = times(4, () => ({ unanswered: undefined }));
  const acknowledged = [];

  async function work(client, crew, onAnswer) {
    for (;;) {
      crew.unanswered ??= times(5, () => command(valve, 'close'));
      const answer = await client
        .call('/outbox', { deviceId: 'crews', items: crew.unanswered })
        .catch(() => undefined);
      if (!answer) {
        return;
      }
      expect(answer.body.results.map(inWord)).toEqual(
        Array(5).fill('accepted'),
      );
      acknowledged.push(...crew.unanswered);
      crew.unanswered = undefined;
      onAnswer();
    }
  }

  for (let kills = 0; kills < 20; kills++) {
    const server = await spawnServer(database);
    const client = new Client(server.url, grant);
    await client.send(creation);
    let load;
    await new Promise(
      resolve =>
        (load = Promise.all(crews.map(crew => work(client, crew, resolve)))),
    );
    await sleep(kills * 3);
    await server.stop('SIGKILL');
    await load;
  }

  const stored = await readRecords(store, 'commands');
  const inDoubt = new Set(ids(crews.flatMap(crew => crew.unanswered)));
  expect(ids(stored).filter(id => !inDoubt.has(id))).toEqual(ids(acknowledged));
  expect(await readRecords(store, 'assets')).toMatchObject([
    { version: 1 + stored.length },
  ]);
}, 180_000);

test('with 8 writers on two instances, a device that follows the cursor misses no row', async () => {
  const servers = await Promise.all(times(2, () => spawnServer(database)));
  const clientOf = i => new Client(servers[i % 2].url, grant, `device ${i}`);
  const written = [];
  let writing = true;
  const writers = Promise.all(
    times(8, async i => {
      for (let round = 0; round < 25; round++) {
        const { changed } = await clientOf(i).send(
          ...times(1 + (round % 4), () => newAsset()),
        );
        written.push(...changed.assets);
      }
    }),
  ).finally(() => (writing = false));

  const followed = [];
  for (let turn = 0, cursor = '', isLast = false; !isLast; turn++) {
    isLast = !writing;
    const synced = await clientOf(turn).sync(cursor, '&limit=20');
    followed.push(...synced.assets);
    cursor = synced.cursor;
  }
  await writers;
  expect(written).toHaveLength(8 * 61);
  expect(ids(followed)).toEqual(ids(written));
});

if (!onPostgres) {
  test('when the disk takes no more, the answer is an error and what was accepted is there', async () => {
    const withFileLimit = ['sh', '-c', 'ulimit -f 4000 && exec "$@"', 'sh'];
    const server = await spawnServer(database, ['serve'], withFileLimit);
    const client = new Client(server.url, grant);
    const valve = await client.save(newAsset());
    const accepted = [];
    let answer;

    for (let round = 0; round < 100; round++) {
      const items = times(20, () =>
        report(valve, { description: 'x'.repeat(2_000) }),
      );
      answer = await client.call('/outbox', { items });
      if (answer.status !== 200) {
        break;
      }
      accepted.push(
        ...answer.body.results.filter(({ status }) => status === 'accepted'),
      );
    }
    expect(outcome(answer)).toBe('503 unavailable');
    expect(await client.call('/ready')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('The data disk is full') },
    });
    expect(accepted.length).toBeGreaterThan(0);
    expect(ids((await client.sync()).reports)).toEqual(ids(accepted));
    await server.stop('SIGKILL');
    expect(ids(await readRecords(store, 'reports'))).toEqual(ids(accepted));
  });
}
