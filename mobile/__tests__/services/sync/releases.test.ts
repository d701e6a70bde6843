import { PROTOCOL, PROTOCOL_HEADER } from '@waterops/domain';
import {
  ageServer,
  forgetNewerFields,
  rewriteAnswers,
} from '../support/releases';
import { OPEN_VALVE, UNKNOWN_VALVE, uuid, WELL } from '../support/town';
import { HOUR, MINUTE, SECOND } from '../support/virtualTime';
import { worldForEachTest } from '../support/world';

const world = worldForEachTest();

const seized = { assetId: OPEN_VALVE, condition: 'seized' };
const edit = (device, targetId, changes, options = {}) =>
  device.submit('assetEdit', { target: 'asset', targetId, changes }, options);

async function signIn(device, userId) {
  await device.start();
  await device.signIn(userId);
  await world.time.pass(SECOND);
}

describe('with a newer server', () => {
  test('a refusal in unknown words settles its item, and the rest drain', async () => {
    const crew = await world.signedIn('inspector');
    const refused = crew.nextId();
    rewriteAnswers(crew.link, ({ results = [] }) =>
      results
        .filter(({ id }) => id === refused)
        .forEach(result =>
          Object.assign(result, {
            status: 'rejected',
            reason: 'not permitted',
            detail: 'permit_needed',
          }),
        ),
    );
    await crew.command(OPEN_VALVE, 'close');
    await crew.command(UNKNOWN_VALVE, 'close');
    await world.time.pass(SECOND);
    expect(await crew.entries()).toMatchObject([
      { id: refused, state: 'rejected', rejection: { detail: null } },
    ]);
  });

  test('unknown fields, words, collections and events leave the rest working', async () => {
    const crew = world.addDevice();
    rewriteAnswers(crew.link, (page, { path }) => {
      if (path === '/sync') {
        const { fields, rows } = page.assets;
        const set = (id, field, word) =>
          rows
            .filter(row => row[0] === id)
            .forEach(row => (row[fields.indexOf(field)] = word));
        set(OPEN_VALVE, 'status', 'throttled');
        set(OPEN_VALVE, 'kind', 'float');
        set(WELL, 'type', 'hydrant');
        [fields, ...rows].forEach(cells => cells.splice(1, 0, 'depth'));
        page.meters = { fields: ['id'], rows: [['m-1']] };
        page.me.team = 'Night';
      }
    });
    await signIn(crew, 'inspector');
    crew.link.sockets.forEach(socket =>
      socket.onmessage({ data: '{"type":"meter.read"}' }),
    );
    await crew.command(UNKNOWN_VALVE, 'close');
    await world.time.pass(SECOND);

    expect(crew.connection).toMatchObject({ isCurrent: true, queued: 0 });
    expect(crew.link.socketsOpened).toBe(1);
    expect(await crew.shown('assets')).toMatchObject([
      { code: 'V-1', status: 'unknown', kind: 'other' },
      { code: 'V-2', status: 'closed' },
      { code: 'V-3' },
    ]);
  });
});

describe('with an older server', () => {
  test('what both know works, and the rest waits for the upgrade and then arrives', async () => {
    const office = await world.signedIn('deputy');
    await edit(office, UNKNOWN_VALVE, { turns: 19 });
    let isOld = true;
    const crew = world.addDevice();
    ageServer(crew.link, () => isOld);
    await signIn(crew, 'manager');

    const airValve = uuid(9, 1);
    const fields = {
      type: 'valve',
      kind: 'air',
      code: 'A-1',
      zoneId: 'north',
      lat: 1,
      lng: 2,
    };
    await crew.submit('check', seized);
    await edit(crew, airValve, fields, { baseVersion: 0 });
    await crew.command(airValve, 'close');
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(HOUR);

    const waiting = {
      state: 'pending',
      attempts: 0,
      lastError: 'newer_server',
    };
    expect(await crew.entries()).toMatchObject([waiting, waiting, waiting]);
    expect(crew.connection).toMatchObject({ online: true, isCurrent: true });
    expect(await office.asset(OPEN_VALVE)).toMatchObject({
      status: 'closed',
      condition: null,
    });
    expect((await crew.asset(UNKNOWN_VALVE)).turns).toBeNull();

    isOld = false;
    await world.time.pass(2 * MINUTE);
    expect(await crew.entries()).toEqual([]);
    expect((await office.asset(OPEN_VALVE)).condition).toBe('seized');
    expect(await office.asset(airValve)).toMatchObject({
      kind: 'air',
      status: 'closed',
    });
    expect((await crew.asset(UNKNOWN_VALVE)).turns).toBe(19);
  });

  test('an edit that waited does not undo what its author did later', async () => {
    let isOld = true;
    const crew = world.addDevice();
    ageServer(crew.link, () => isOld);
    await signIn(crew, 'manager');
    await edit(crew, UNKNOWN_VALVE, { status: 'open', turns: 19 });
    await crew.command(UNKNOWN_VALVE, 'close');
    await world.time.pass(MINUTE);
    isOld = false;
    await world.time.pass(2 * MINUTE);
    expect((await world.server.record('assets', UNKNOWN_VALVE)).status).toBe(
      'closed',
    );
  });

  test('a kind that it turns out not to know costs nothing and is not recorded', async () => {
    const crew = await world.signedIn('inspector');
    const { serve } = crew.link;
    crew.link.serve = request => {
      request.body?.items?.forEach(
        item => (item.kind = item.kind.replace('check', 'survey')),
      );
      return serve(request);
    };
    await crew.submit('check', seized);
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(2 * HOUR);
    expect(await crew.entries()).toMatchObject([
      { attempts: 0, lastError: 'newer_server' },
    ]);

    crew.link.serve = serve;
    await world.time.pass(11 * MINUTE);
    expect(await world.server.record('assets', OPEN_VALVE)).toMatchObject({
      status: 'closed',
      condition: 'seized',
    });
  });
});

test('an upgraded app fetches what it had dropped, and keeps its map and outbox meanwhile', async () => {
  const office = await world.signedIn('manager');
  const crew = await world.signedIn('inspector');
  await edit(office, OPEN_VALVE, { turns: 19, kind: 'washout' });
  await office.submit('check', seized);
  await world.time.pass(MINUTE);
  crew.link.spoil('/outbox', 'refused');
  await crew.command(OPEN_VALVE, 'close');
  crew.kill();
  await forgetNewerFields(crew);
  expect(await crew.stored('checks')).toEqual([]);

  crew.link.pageRows = 1;
  for (const step of [100, 150, 2 * SECOND]) {
    await crew.restart();
    await world.time.pass(step);
    expect(await crew.stored('assets')).toHaveLength(4);
    expect(crew.connection).toMatchObject({ hasSynced: true, queued: 1 });
  }
  expect(await crew.stored('checks')).toHaveLength(1);
  expect(await crew.asset(OPEN_VALVE)).toMatchObject({
    turns: 19,
    kind: 'washout',
    status: 'closed',
    unsent: 'pending',
  });
});

test.each([
  [-1, 'upgrade_app'],
  [1, 'upgrade_server'],
])(
  'an app whose protocol is off by %i is told to %s, and keeps its queue',
  async (off, mismatch) => {
    const crew = await world.signedIn('inspector');
    const { serve } = crew.link;
    crew.link.serve = request =>
      serve({
        ...request,
        headers: { ...request.headers, [PROTOCOL_HEADER]: `${PROTOCOL + off}` },
      });
    await crew.command(OPEN_VALVE, 'close');
    await world.time.pass(20 * MINUTE);
    expect(crew.connection.mismatch).toBe(mismatch);
    expect(await crew.entries()).toMatchObject([
      { state: 'pending', attempts: 0 },
    ]);

    crew.link.serve = serve;
    await world.time.pass(MINUTE);
    expect(crew.connection).toMatchObject({ mismatch: null, queued: 0 });
  },
);
