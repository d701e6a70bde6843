import { submitWithPhotos } from '../../../src/services/photos/submit';
import { keepPhoto } from '../../../src/services/photos/thunks';
import { OPEN_VALVE } from '../support/town';
import { SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

/** Gives how long the run kept the phone awake. */
async function wake(device) {
  const began = world.time.now();
  await world.time.wait(device.app.engine.sendQueued());
  return world.time.now() - began;
}

async function crewWithClosure() {
  const crew = await world.signedIn('inspector');
  crew.setAttached(false);
  await crew.command(OPEN_VALVE, 'close');
  await world.time.pass(SECOND);
  return crew;
}

test('runs that overlap send an item once, though the phone still says it has no network', async () => {
  const crew = await crewWithClosure();
  crew.link.state = 'up';
  const { engine } = crew.app;
  await world.time.wait(
    Promise.all([engine.sendQueued(), engine.sendQueued()]),
  );

  expect(crew.connection.queued).toBe(0);
  expect(crew.link.calls('/outbox')).toHaveLength(1);
  expect(await world.server.record('assets', OPEN_VALVE)).toMatchObject({
    status: 'closed',
  });
});

test('a run ends early with no signal or no user, and in time when the server fails', async () => {
  const crew = await crewWithClosure();
  expect(await wake(crew)).toBeLessThan(5 * SECOND);
  expect(await crew.entries()).toMatchObject([{ attempts: 0 }]);

  crew.link.state = 'up';
  crew.link.spoil('/outbox', { status: 500, data: {} });
  expect(await wake(crew)).toBeLessThan(25 * SECOND);
  expect(await crew.entries()).toMatchObject([{ attempts: 2 }]);

  const spare = world.addDevice();
  await spare.start();
  expect(await wake(spare)).toBeLessThan(SECOND);
});

test('a run lasts until a report’s photo has gone too, or asks for another', async () => {
  const crew = await crewWithClosure();
  const { id } = await crew.run(keepPhoto('/9j/'.padEnd(4_000, 'A')));
  const payload = {
    assetId: OPEN_VALVE,
    title: 'Leak',
    priority: 'low',
    photoIds: [id],
  };
  await crew.run(submitWithPhotos({ kind: 'report', payload }));
  crew.link.state = 'up';
  crew.link.spoil(`/photos/${id}`, { status: 500, data: {} });
  expect(await world.time.wait(crew.app.engine.sendQueued())).toBe(false);

  crew.link.mend();
  await world.time.wait(crew.app.engine.sendQueued().then(() => crew.kill()));

  expect(await crew.disk.query('SELECT state FROM photos')).toEqual([
    { state: 'sent' },
  ]);
});

test('stopping the engine ends a run', async () => {
  const crew = await crewWithClosure();
  crew.setAttached(true);
  crew.link.spoil('/outbox', { status: 500, data: {} });
  const run = wake(crew);
  crew.kill();
  expect(await run).toBeLessThan(SECOND);
});
