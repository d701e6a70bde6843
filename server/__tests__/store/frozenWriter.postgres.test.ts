import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { addZone, listZones } from '../../src/accounts/zones';
import { cleanUpLater } from '../support/cleanUp';
import { openScratchStore, scratchDatabase } from '../support/database';

/** A way to the database that can fall silent with its connections open, as a frozen process does. */
async function freezableRoute({ location }) {
  const url = new URL(location.url);
  const { port, hostname } = url;
  const pairs = [];
  const join = ([near, far]) => near.pipe(far).pipe(near);
  const relay = createServer(near => {
    const pair = [near, connect(port, hostname)];
    pair.forEach(socket =>
      socket.on('error', () => pair.forEach(end => end.destroy())),
    );
    pairs.push(pair);
    join(pair);
  }).listen(0, '127.0.0.1');
  cleanUpLater(() => relay.close());
  await once(relay, 'listening');
  url.port = relay.address().port;
  return {
    location: { url: url.href },
    freeze: () => pairs.flat().forEach(socket => socket.unpipe()),
    thaw: () => pairs.forEach(join),
  };
}

const zone = id => writer => addZone(writer, { id, name: id });
const zonesIn = async store => (await listZones(store)).map(({ id }) => id);

async function outliveFrozenServer(lastStatement) {
  const database = await scratchDatabase();
  const healthy = await openScratchStore(database);
  const route = await freezableRoute(database);
  const frozen = await openScratchStore(route);
  cleanUpLater(frozen.watch(() => {}));

  const interrupted = frozen.write(async writer => {
    await zone('frozen')(writer);
    await Promise.all([
      lastStatement.execute(writer.db),
      sleep(100)
        .then(route.freeze)
        .then(() => healthy.write(zone('healthy')))
        .then(route.thaw),
    ]);
  });
  await expect(interrupted).rejects.toBeDefined();
  await frozen.write(zone('thawed'));
  expect(await zonesIn(healthy)).toEqual(['healthy', 'thawed']);
}

async function waitForSlowImport() {
  const database = await scratchDatabase();
  const server = await openScratchStore(database);
  const command = await openScratchStore(database);
  let waiting;
  await command.write(async writer => {
    waiting = server.write(zone('waited'));
    await sleep(7_000);
    await zone('imported')(writer);
  });
  await waiting;
  expect(await zonesIn(server)).toEqual(['imported', 'waited']);
}

// The three share one wait.
test('writes go on past a server that froze between statements or in one, but wait for a slow import', () =>
  Promise.all([
    outliveFrozenServer(sql`select 1`),
    outliveFrozenServer(sql`select pg_sleep(1), repeat('x', 30000000)`),
    waitForSlowImport(),
  ]));
