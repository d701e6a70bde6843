import { randomUUID } from 'node:crypto';
import { initialSchema } from '../../src/store/migrations/001-initial';
import { readRecords } from '../../src/store/records';
import {
  onPostgres,
  openScratchStore,
  runSql,
  scratchDatabase,
} from '../support/database';
import { at, edit, newAsset, newLine, report, update } from '../support/items';
import { startTestServer } from '../support/testServer';

const place = { lat: 31.955, lng: 35.915 };
const leak = (line, more = {}) =>
  report({}, { lineId: line.id, ...place, priority: 'urgent', ...more });

describe('a report on a line', () => {
  let server, manager, inspector, line;
  beforeEach(async () => {
    server = await startTestServer();
    manager = await server.signIn('manager');
    inspector = await server.signIn('inspector');
    line = await manager.save(newLine());
  });

  test('lives as any other does, and locks nothing', async () => {
    const valve = await manager.save(newAsset(place));
    let filed = await inspector.save(leak(line));
    expect(filed).toMatchObject({ assetId: null, lineId: line.id, ...place });

    const assigneeId = inspector.user.id;
    for (const change of [
      { statusChange: 'assigned', assigneeId },
      { statusChange: 'resolved', createdAt: at(5) },
    ]) {
      expect(await manager.current(valve)).toEqual(valve);
      filed = await manager.save(update(filed, change));
    }
    expect(await inspector.current(filed)).toMatchObject({
      assetId: null,
      status: 'resolved',
      resolvedAt: at(5),
      assigneeId,
    });
    expect(await manager.current(line)).toEqual(line);
  });

  test('takes its zone from the line, which must be in service', async () => {
    const southern = await manager.save(newLine({ zoneId: 'south' }));
    const elsewhere = await manager.save(leak(southern));
    const filed = await inspector.save(leak(line));
    await manager.save(edit(line, { retired: true }));
    expect(
      await inspector.verdicts(
        leak(southern),
        update(elsewhere, { text: 'Worse' }),
        leak(line),
        leak({ id: randomUUID() }),
      ),
    ).toEqual(['zone', 'zone', 'retired', 'not_found']);
    expect(
      await manager.verdicts(
        update(elsewhere, {
          statusChange: 'assigned',
          assigneeId: inspector.user.id,
        }),
        update(filed, { statusChange: 'resolved' }),
        update(filed, { statusChange: 'in_progress' }),
      ),
    ).toEqual(['bad_transition', 'accepted', 'retired']);
  });

  test('names one subject, and a whole place', async () => {
    const { results } = await inspector.send(
      leak(line, { assetId: randomUUID() }),
      leak({}),
      leak(line, { lat: null }),
      leak(line, { lng: 181 }),
      leak(line, { assetId: null }),
    );
    expect(results.map(({ field, status }) => field ?? status)).toEqual([
      'payload.assetId',
      'payload.assetId',
      'payload.lat',
      'payload.lng',
      'accepted',
    ]);
  });

  test('has text as its dense assetId, which the first app stores as NOT NULL', async () => {
    const sent = await inspector.call('/outbox?encoding=dense', {
      items: [leak(line)],
    });
    const page = await inspector.call('/sync?encoding=dense');
    for (const { fields, rows } of [
      sent.body.changed.reports,
      page.body.reports,
    ]) {
      expect(rows[0][fields.indexOf('assetId')]).toBe('');
    }
  });

  test('leaves an asset’s report recorded as the first release did, so a resend is known', async () => {
    const valve = await manager.save(newAsset());
    const { id } = await inspector.save(report(valve, place));
    const { content } = await server.store.db
      .selectFrom('judgedItems')
      .select('content')
      .where('id', '=', id)
      .executeTakeFirst();
    expect(content).toBe(
      `{"assetId":"${valve.id}","title":"Leaking gland","description":"","priority":"low","createdAt":"${at(0)}"}`,
    );
  });
});

test('an upgrade works out when each old report was resolved, and which updates reopened', async () => {
  const lives = {
    a: ['resolved', null, 'closed'],
    b: ['resolved', 'in_progress', 'resolved', null],
    c: ['resolved', null, 'assigned', 'in_progress'],
    d: ['in_progress', 'closed'],
  };
  let seq = 0;
  const rows = Object.entries(lives).flatMap(([id, changes]) => [
    `insert into reports values ('${id}', 'valve', 'Leak', '', 'low',
      '${changes.findLast(Boolean)}', 'crew', null, '${at(-1)}', '${at(9)}', 5, '{}', ${++seq})`,
    ...changes.map(
      (
        change,
        step,
      ) => `insert into "reportUpdates" values (${++seq}, '${id}${step}',
        '${id}', 'crew', '', ${change && `'${change}'`}, null, '${at(step)}')`,
    ),
  ]);
  const database = await scratchDatabase();
  await runSql(
    database.location,
    [
      ...initialSchema(onPostgres ? 'postgres' : 'sqlite'),
      'update "schemaVersion" set version = 1',
      ...rows,
    ].join(';'),
  );

  const store = await openScratchStore(database);
  const read = name => readRecords(store, name, query => query.orderBy('id'));
  expect((await read('reports')).map(one => one.resolvedAt)).toEqual([
    at(0),
    at(2),
    null,
    at(1),
  ]);
  const reopenings = (await read('reportUpdates')).filter(one => one.reopened);
  expect(reopenings.map(one => one.id)).toEqual(['b1', 'c2']);
});
