import { randomUUID } from 'node:crypto';
import {
  denseAnswerSchema,
  fieldsOf,
  fromDense,
  limits,
} from '@waterops/domain';
import { outcome } from '../support/client';
import { runSql } from '../support/database';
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

let server, manager, inspector, valve;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  inspector = await server.signIn('inspector');
});
beforeEach(async () => {
  valve = await manager.save(newAsset());
});

const historyOf = async asset =>
  (await manager.call(`/commands?assetId=${asset.id}`)).body.commands;

test('a command answers with the rows that it changed', async () => {
  const item = command(valve, 'close', {
    note: 'Burst main',
    issuedAt: '2026-03-01T14:55:00+03:00',
  });
  expect(await inspector.send(item)).toMatchObject({
    results: [{ id: item.id, status: 'accepted' }],
    serverTime: at(0),
    changed: {
      assets: [
        {
          id: valve.id,
          status: 'closed',
          version: 2,
          updatedBy: inspector.user.id,
        },
      ],
      commands: [
        {
          id: item.id,
          note: 'Burst main',
          issuedAt: at(-5),
          receivedAt: at(0),
          state: 'accepted',
        },
      ],
    },
  });
});

test('a dense answer holds the same rows, less the commands that sync leaves out', async () => {
  const well = await manager.save(
    newAsset({ type: 'well', status: 'stopped' }),
  );
  const items = [command(valve, 'close'), command(well, 'start')];
  const plain = await inspector.send(...items);
  const { body } = await inspector.call('/outbox?encoding=dense', { items });
  const { results, changed } = denseAnswerSchema.parse(body);

  expect(results.map(inWord)).toEqual(['accepted', 'role']);
  expect(changed.assets.fields).toEqual(fieldsOf('assets'));
  expect(fromDense('assets', changed.assets.rows)).toEqual(
    plain.changed.assets,
  );
  expect(fromDense('commands', changed.commands.rows)).toEqual([
    plain.changed.commands[0],
  ]);
});

test('a chain made wholly offline lands in one batch', async () => {
  const creation = newAsset();
  const asset = { id: creation.payload.targetId, version: 1 };
  const filed = report(asset, { priority: 'urgent' });
  const { results, changed } = await manager.send(
    creation,
    command(asset, 'close'),
    filed,
    update(filed, { statusChange: 'assigned', assigneeId: inspector.user.id }),
    update(filed, { statusChange: 'resolved', text: 'Repacked' }),
  );
  expect(results.map(inWord)).toEqual(Array(5).fill('accepted'));
  expect(changed.assets).toMatchObject([
    { status: 'closed', underMaintenance: false, version: 4 },
  ]);
  expect(changed.reports).toMatchObject([
    { status: 'resolved', assigneeId: inspector.user.id },
  ]);
  expect(await inspector.current(asset)).toEqual(changed.assets[0]);
});

describe('an id', () => {
  test('sent again gets its first verdict and the present rows, whatever its order of keys and its nulls', async () => {
    const filed = report(valve);
    const items = [
      command(valve, 'close'),
      command(valve, 'start'),
      filed,
      update(filed, { text: 'Seen' }),
    ];
    const first = await inspector.send(...items);
    const retired = await manager.save(edit(valve, { retired: true }));

    const reversed = object =>
      Object.fromEntries(Object.entries(object).reverse());
    const again = await inspector.send(
      ...items.map(item =>
        reversed({
          ...item,
          payload: reversed({ note: null, assigneeId: null, ...item.payload }),
        }),
      ),
    );
    expect(again.results).toEqual(first.results);
    expect(again.changed).toEqual({ ...first.changed, assets: [retired] });
    expect(await historyOf(valve)).toHaveLength(2);
  });

  test('repeated in a batch, and sent 20 times at once to two instances, counts once', async () => {
    const other = await startTestServer({ database: server.database });
    const item = command(valve, 'close');
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, i) =>
        [server, other][i % 2].call('/outbox', {
          token: inspector.grant.accessToken,
          body: { items: [item, { ...item, id: item.id.toUpperCase() }] },
        }),
      ),
    );
    expect(answers.flatMap(({ body }) => body.results.map(inWord))).toEqual(
      Array(40).fill('accepted'),
    );
    expect(await historyOf(valve)).toHaveLength(1);
    expect((await inspector.current(valve)).version).toBe(2);
  });

  test('with other content, or from another user, is refused', async () => {
    const item = command(valve, 'close');
    await inspector.send(item);
    expect(await manager.send(item)).toMatchObject({
      results: [{ detail: 'id_reused' }],
      changed: { commands: [] },
    });
    expect(
      await inspector.verdicts(
        { ...command(valve, 'open'), id: item.id },
        { ...report(valve), id: item.id },
        item,
      ),
    ).toEqual(['id_reused', 'id_reused', 'accepted']);
  });

  test('keeps a refusal even when its cause has gone', async () => {
    const creation = newAsset();
    const early = command(
      { id: creation.payload.targetId, version: 1 },
      'close',
    );
    const malformed = command(valve, 'smash');
    expect(await manager.verdicts(early, malformed, creation)).toEqual([
      'not_found',
      'invalid',
      'accepted',
    ]);
    expect(await manager.verdicts(early, malformed)).toEqual([
      'not_found',
      'invalid',
    ]);
  });
});

test('a malformed item of any shape is invalid, and its neighbours land', async () => {
  const close = more => JSON.stringify(command(valve, 'close', more));
  const malformed = [
    ...[
      'null',
      '7',
      '"text"',
      '[]',
      '{}',
      '{"id":{"a":1}}',
      '{"id":"\\u0000"}',
      '{"id":"\\ud800"}',
    ],
    `{"id":"${randomUUID()}","kind":"command","payload":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    `{"id":"${randomUUID()}","kind":"\\u0000","payload":{"__proto__":{},"constructor":{"prototype":{}},"toJSON":1}}`,
    close({ note: 'a\0b' }),
    close({ note: 'half \ud83d' }),
    close({ note: 'x'.repeat(limits.noteMax + 1) }),
    close({ baseVersion: '1' }),
    close({ baseVersion: 2 ** 60 }),
    close({ issuedAt: '2026-02-30T00:00:00Z' }),
    close({ issuedAt: '9999-12-31T23:59:59-12:00' }),
    close({ issuedBy: manager.user.id }),
    close({ issuedBy: 'a\0\ud800' }),
    JSON.stringify(newLine({ points: [{ lat: 1, lng: 1 }] })),
    JSON.stringify(newLine({ points: Array(300_000).fill(0) })),
    JSON.stringify(edit(valve, { version: 9 })),
  ];
  const items = malformed.flatMap(bad => [
    bad,
    close({ note: "'); drop table assets; -- 😀" }),
  ]);
  const { body } = await inspector.call('/outbox', `{"items":[${items}]}`);

  expect(body.results.map(inWord)).toEqual(
    malformed.flatMap(() => ['invalid', 'accepted']),
  );
  expect((await historyOf(valve)).map(({ note }) => note)).toEqual(
    malformed.map(() => "'); drop table assets; -- 😀"),
  );
});

test('a malformed item is told which field is at fault, each time it is sent', async () => {
  const items = [
    command(valve, 'close', { issuedAt: '2026-03-01 12:00' }),
    { ...command(valve, 'close'), id: 'first' },
    newLine({
      points: [
        { lat: 1, lng: 1 },
        { lat: 91, lng: 1 },
      ],
    }),
  ];
  const { results } = await manager.send(...items);
  expect(results.map(({ field }) => field)).toEqual([
    'payload.issuedAt',
    'id',
    'payload.changes.points.1.lat',
  ]);
  expect((await manager.send(...items)).results).toEqual(results);
});

test('a batch may reach the limits and not pass them', async () => {
  const full = Array.from({ length: limits.batchItems }, () =>
    command(valve, 'close'),
  );
  const post = async body => outcome(await inspector.call('/outbox', body));

  expect(await post({ items: [...full, command(valve, 'open')] })).toBe(
    '413 too_large',
  );
  expect(await post({ items: ['x'.repeat(limits.batchBytes)] })).toBe(
    '413 too_large',
  );
  expect(await post({ items: 'none' })).toBe('400 bad_request');
  expect(await historyOf(valve)).toEqual([]);
  expect(await inspector.verdicts(...full)).toEqual(full.map(() => 'accepted'));
});

test('codes are unique, retired ones too, and two assets can trade theirs in one batch', async () => {
  const other = await manager.save(newAsset());
  expect(
    await manager.verdicts(
      edit(valve, { code: 'SPARE' }),
      edit(other, { code: valve.code, retired: true }),
      edit(valve, { code: other.code }),
      newAsset({ code: ` ${valve.code.toLowerCase()} ` }),
      newLine({ code: valve.code }),
    ),
  ).toEqual(['accepted', 'accepted', 'accepted', 'duplicate_code', 'accepted']);
  expect((await manager.current(valve)).code).toBe(other.code);
});

test('the record keeps who, their role then and both times, and cannot be altered', async () => {
  const user = await server.signIn('inspector');
  const item = command(valve, 'close', { issuedAt: at(180) });
  await user.send(item);
  await server.change(user, { role: 'manager' });

  for (const change of [
    'delete from "judgedItems"',
    `update "judgedItems" set role = 'manager'`,
    'delete from "accountEvents"',
  ]) {
    await expect(
      runSql(server.database.location, change),
    ).rejects.toMatchObject({
      message: expect.stringContaining('append-only'),
    });
  }
  expect(
    await server.store.db
      .selectFrom('judgedItems')
      .selectAll()
      .where('id', '=', item.id)
      .execute(),
  ).toMatchObject([
    {
      userId: user.user.id,
      role: 'inspector',
      statedAt: at(180),
      receivedAt: at(0),
      verdict: '{"status":"accepted"}',
    },
  ]);
});
