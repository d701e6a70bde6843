import fc from 'fast-check';
import { Client } from '../support/client';
import {
  at,
  command,
  edit,
  inWord,
  newAsset,
  newLine,
  report,
  update,
} from '../support/items';
import { startTestServer } from '../support/testServer';

let server, manager, otherManager, supervisor, day, night, valve;
beforeAll(async () => {
  server = await startTestServer();
  [manager, otherManager, supervisor, day, night] = await Promise.all(
    ['manager', 'manager', 'supervisor', 'inspector', 'inspector'].map(role =>
      server.signIn(role),
    ),
  );
});
beforeEach(async () => {
  valve = await manager.save(newAsset());
});

const close = (minutes, asset = valve) =>
  command(asset, 'close', { issuedAt: at(minutes) });
const open = (minutes, asset = valve) =>
  command(asset, 'open', { issuedAt: at(minutes) });

describe('commands and edits', () => {
  test('an earlier command that arrives later is superseded, and says by whom', async () => {
    await night.send(open(-5));
    expect(await day.send(close(-10))).toMatchObject({
      results: [
        {
          status: 'rejected',
          reason: 'superseded',
          supersededBy: { userId: night.user.id, at: at(-5) },
        },
      ],
      changed: {
        assets: [{ status: 'open' }],
        commands: [{ state: 'rejected', rejectReason: 'superseded' }],
      },
    });
  });

  test('a change that the device had seen supersedes nothing, unless its version is from the future', async () => {
    const seen = await night.save(open(-5));
    expect(
      await day.verdicts(
        close(-10, { ...seen, version: 2 ** 40 }),
        close(-10, seen),
      ),
    ).toEqual(['superseded', 'accepted']);
  });

  test('a crew never supersedes itself, whatever its clock does', async () => {
    await day.send(open(-5));
    expect(
      await day.verdicts(
        close(-500),
        command(valve, 'open', { issuedAt: '1970-01-01T00:00:00Z' }),
      ),
    ).toEqual(['accepted', 'accepted']);
    const secondPhone = new Client(server.url, day.grant, 'second phone');
    await secondPhone.send(close(-1));
    expect(await day.verdicts(open(-2))).toEqual(['superseded']);
  });

  test('with no device id, commands are taken in order of time and answered as sent', async () => {
    const items = [close(-1), 'junk', open(-9), open(-5)];
    const { body } = await day.call('/outbox', { items });
    expect(body.results.map(({ id }) => id)).toEqual(
      items.map(({ id = '' }) => id),
    );
    expect(body.results.map(inWord)).toEqual([
      'accepted',
      'invalid',
      'accepted',
      'accepted',
    ]);
    expect(body.changed.assets[0].status).toBe('closed');
    expect(
      (await day.call('/outbox', { items: [open(-3)] })).body.results.map(
        inWord,
      ),
    ).toEqual(['superseded']);
  });

  test('only a change to the same field conflicts', async () => {
    const line = await manager.save(newLine());
    await manager.send(
      edit(valve, { name: 'Later' }),
      edit(line, { diameterMm: 300 }),
    );
    const earlier = { issuedAt: at(-30) };
    expect(
      await otherManager.verdicts(
        close(-30),
        edit(valve, { name: 'Earlier' }, earlier),
        edit(valve, { lat: 32, lng: 36 }, earlier),
        edit(line, { diameterMm: 100 }, earlier),
        edit(line, { zoneId: 'south' }, earlier),
      ),
    ).toEqual(['accepted', 'superseded', 'accepted', 'superseded', 'accepted']);
    expect(await day.current(valve)).toMatchObject({
      name: 'Later',
      status: 'closed',
      lat: 32,
    });
  });

  test('a time more than ten minutes ahead becomes the time of arrival', async () => {
    const { changed } = await day.send(close(10), open(11));
    expect(changed.commands).toMatchObject([
      { issuedAt: at(10), clampedFrom: null },
      { issuedAt: at(0), clampedFrom: at(11) },
    ]);
  });

  test('the latest command decides, in whatever order they arrive', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(
          fc.tuple(fc.integer({ min: -300, max: 0 }), fc.boolean()),
          {
            selector: ([minutes]) => minutes,
            minLength: 2,
            maxLength: 4,
          },
        ),
        async turns => {
          const asset = await manager.save(newAsset());
          await Promise.all(
            turns.map(([minutes, closes], i) =>
              [day, night, supervisor, manager][i].send(
                (closes ? close : open)(minutes, asset),
              ),
            ),
          );
          const [, lastCloses] = turns.sort(([a], [b]) => b - a)[0];
          expect((await day.current(asset)).status).toBe(
            lastCloses ? 'closed' : 'open',
          );
        },
      ),
      { seed: 1, numRuns: 15 },
    ));
});

describe('reports', () => {
  const isLocked = async () => (await day.current(valve)).underMaintenance;
  const move = (filed, statusChange, more = {}) =>
    update(filed, { statusChange, ...more });

  test('an urgent one locks its asset until the last open report ends, and reopening locks it again', async () => {
    const minor = await day.save(report(valve));
    expect(await isLocked()).toBe(false);
    const urgent = await day.save(report(valve, { priority: 'urgent' }));
    expect(await day.verdicts(close(0))).toEqual(['under_maintenance']);

    const resolved = await supervisor.save(move(urgent, 'resolved'));
    expect(await isLocked()).toBe(true);
    await manager.save(move(minor, 'closed'));
    expect(await isLocked()).toBe(false);
    await manager.save(move(resolved, 'in_progress'));
    expect(await isLocked()).toBe(true);
  });

  test('one filed and resolved in a single batch does not lift the lock of another', async () => {
    await day.save(report(valve, { priority: 'high' }));
    const filed = report(valve);
    await supervisor.send(filed, move(filed, 'resolved'));
    expect(await isLocked()).toBe(true);
  });

  test('closed is final, though text is still taken', async () => {
    const closed = await manager.save(
      move(await day.save(report(valve)), 'closed'),
    );
    expect(
      await manager.verdicts(
        move(closed, 'in_progress'),
        update(closed, { text: 'Invoice paid' }),
      ),
    ).toEqual(['bad_transition', 'accepted']);
  });

  test('the assignee must be active and cover the zone', async () => {
    const filed = await day.save(report(valve));
    const unfit = [
      await server.signIn('inspector', { active: false }),
      await server.signIn('inspector', { zoneIds: ['south'] }),
    ];
    const assignments = [...unfit, night].map(({ user }) =>
      move(filed, 'assigned', { assigneeId: user.id }),
    );
    expect(await supervisor.verdicts(...assignments)).toEqual([
      'bad_transition',
      'bad_transition',
      'accepted',
    ]);
  });

  test('a change made without seeing a resolve is superseded, its text is kept, and closing still works', async () => {
    const filed = await day.save(report(valve));
    await supervisor.send(move(filed, 'resolved', { createdAt: at(-20) }));
    const late = move(filed, 'in_progress', { text: 'Parts ordered' });

    expect(await manager.verdicts(late, move(filed, 'closed'))).toEqual([
      'superseded',
      'accepted',
    ]);
    expect(await day.current(late)).toMatchObject({
      text: 'Parts ordered',
      statusChange: null,
    });
  });

  test('a later change of status supersedes an older one, a resolve too', async () => {
    const filed = await day.save(report(valve));
    await manager.send(move(filed, 'in_progress'));
    const earlier = { createdAt: at(-20) };
    expect(
      await supervisor.verdicts(
        move(filed, 'assigned', { ...earlier, assigneeId: day.user.id }),
        move(filed, 'resolved', earlier),
      ),
    ).toEqual(['superseded', 'superseded']);
  });
});
