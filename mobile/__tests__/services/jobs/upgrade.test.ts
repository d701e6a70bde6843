import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { readOpenViews } from '../../../src/services/jobs/records';
import { openNodeDriver } from '../../drivers/nodeDriver';
import { uuid } from '../support/town';
import { MINUTE } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();
const fixture = name =>
  join(__dirname, '../../../../server/__tests__/fixtures/0.1.0', name);
const clients = require(fixture('clients.json'));

/** The manager's phone and its server as 0.1.0 left them. The app is not started yet. */
async function oldPhone() {
  const { server, time } = world;
  const file = join(server.folder, 'device.sqlite');
  await time.wait(server.stop());
  copyFileSync(fixture('server.sqlite'), server.file);
  copyFileSync(fixture('device.sqlite'), file);
  const clockError = Date.parse(clients.time) - time.now();
  server.clockError = clockError;
  await time.wait(server.start());
  const phone = Object.assign(world.addDevice(), {
    disk: openNodeDriver(file),
    secret: clients.keystore,
    clockError,
  });
  phone.setAttached(false);
  const [{ json }] = await phone.disk.query('SELECT json FROM isolations');
  return { phone, isolation: JSON.parse(json) };
}

async function lists(phone) {
  await world.time.pass(MINUTE);
  return (await readOpenViews(phone.disk)).map(({ job, steps }) => ({
    job: `${job.title} ${job.state} ${job.unsent}`,
    ...Object.fromEntries(
      steps.map(step => [step.asset.code, `${step.need} ${step.state}`]),
    ),
  }));
}

test('an unfinished isolation becomes a job, offline and then on the server', async () => {
  const { phone } = await oldPhone();
  await phone.start();
  const steps = {
    'V-1': 'listed done',
    'V-2': 'listed done',
    'V-15': 'stuck idle',
    'V-16': 'listed due',
  };
  expect(await lists(phone)).toEqual([
    { job: 'L-1 closing pending', ...steps },
  ]);
  phone.setAttached(true);
  expect(await lists(phone)).toEqual([{ job: 'L-1 closing null', ...steps }]);
});

test('its stage is kept, “closed beforehand” is asked again, and another user’s waits for them', async () => {
  const { phone, isolation } = await oldPhone();
  const [valve] = await phone.disk.query(
    "SELECT id FROM assets WHERE code = 'V-1'",
  );
  isolation.before[valve.id] = 'closed';
  await phone.disk.execute([
    {
      sql: 'UPDATE isolations SET json = ?',
      params: [JSON.stringify({ ...isolation, stage: 'reopening' })],
    },
    {
      sql: "INSERT INTO isolations VALUES (?, 'colleague', ?)",
      params: [uuid(7, 7), JSON.stringify({ ...isolation, id: uuid(7, 7) })],
    },
  ]);
  await phone.start();
  phone.setAttached(true);
  expect(await lists(phone)).toMatchObject([
    { job: 'L-1 reopening null', 'V-1': 'listed ask', 'V-2': 'listed due' },
  ]);
  expect(
    await phone.disk.query(
      "SELECT kind FROM outbox WHERE userId = 'colleague'",
    ),
  ).toEqual([{ kind: 'job' }, { kind: 'jobUpdate' }]);
});
