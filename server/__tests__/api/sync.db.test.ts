import { gunzipSync } from 'node:zlib';
import {
  collections,
  densePageSchema,
  fromStored,
  limits,
} from '@waterops/domain';
import { applyBatch, systemActor } from '../../src/outbox/applyBatches';
import { markAsRestored } from '../../src/store/counter';
import { outcome } from '../support/client';
import {
  at,
  command,
  edit,
  newAsset,
  newLine,
  report,
  update,
} from '../support/items';
import { ids, times } from '../support/lists';
import { startTestServer } from '../support/testServer';

let server, manager, inspector;
beforeEach(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  inspector = await server.signIn('inspector');
});

const importItems = items =>
  server.store.write(writer =>
    applyBatch(writer, { actor: systemActor, items, receivedAt: at(0) }),
  );

async function oneOfEverything() {
  const valve = await manager.save(
    newAsset({ zoneId: 'south', name: 'صمام', lat: 31.123456789012344 }),
  );
  await manager.save(edit(await manager.save(newLine()), { retired: true }));
  const filed = await manager.save(report(valve));
  await manager.send(update(filed, { text: 'Seen' }), command(valve, 'close'));
  return valve;
}

test('a first sync brings the whole network, retired records too, and no addresses but your own', async () => {
  await oneOfEverything();
  const synced = await inspector.sync();

  expect(synced).toMatchObject({
    reset: false,
    progress: 1,
    serverTime: at(0),
    me: inspector.user,
    zones: [{ id: 'north' }, { id: 'south' }],
    assets: [{ name: 'صمام', status: 'closed', lat: 31.123456789012344 }],
    waterLines: [
      {
        retired: true,
        points: [
          { lat: 31.95, lng: 35.91 },
          { lat: 31.96, lng: 35.92 },
        ],
      },
    ],
    reports: [{ status: 'new' }],
    reportUpdates: [{ text: 'Seen' }],
    commands: [{ state: 'accepted' }],
  });
  const { email: _email, ...colleague } = manager.user;
  expect(synced.users).toContainEqual(colleague);
  expect(JSON.stringify(synced.pages)).not.toMatch(/stamps|seq|passwordHash/);
});

async function expectDenseToMatch(since = '') {
  const plain = await inspector.sync(since);
  const dense = densePageSchema.parse(
    (await inspector.call(`/sync?encoding=dense&since=${since}`)).body,
  );

  expect(dense.cursor).toBe(plain.cursor);
  for (const name of collections) {
    const { fields, rows } = dense[name];
    const records = rows.map(row =>
      fromStored(name, Object.fromEntries(fields.map((f, i) => [f, row[i]]))),
    );
    expect(records).toEqual(plain[name]);
  }
  return dense.cursor;
}

test('the dense encoding holds the same records, from any cursor, as they change', async () => {
  const valve = await oneOfEverything();
  const cursors = [await expectDenseToMatch()];
  for (let turn = 0; turn < limits.recentCommands + 2; turn++) {
    await manager.verdicts(command(valve, turn % 2 ? 'open' : 'close'));
    cursors.push(await expectDenseToMatch(cursors.at(-1)));
  }
  for (const cursor of ['', ...cursors]) {
    await expectDenseToMatch(cursor);
  }
});

test('a cursor brings only what changed after it', async () => {
  const valve = await oneOfEverything();
  const { cursor } = await inspector.sync();
  expect(await inspector.sync(cursor)).toMatchObject({
    cursor,
    assets: [],
    users: [],
  });

  await manager.save(edit(valve, { name: 'Renamed' }));
  expect(await inspector.sync(cursor)).toMatchObject({
    assets: [{ name: 'Renamed' }],
    waterLines: [],
    commands: [],
  });
});

test('pages resume inside one large transaction, and a row changed meanwhile comes again', async () => {
  const { changed } = await importItems([
    ...times(60, () => newAsset()),
    ...times(60, () => newLine()),
  ]);
  const first = (await inspector.call('/sync?limit=25')).body;
  await manager.save(edit(first.assets[0], { name: 'Moved on' }));
  const rest = await inspector.sync(first.cursor, '&limit=25');

  expect(first.hasMore).toBe(true);
  expect(rest.pages).toHaveLength(4);
  expect(rest.assets.at(-1).name).toBe('Moved on');
  expect(ids([...first.assets.slice(1), ...rest.assets])).toEqual(
    ids(changed.assets),
  );
  expect(ids(rest.waterLines)).toEqual(ids(changed.waterLines));
  const progress = rest.pages.map(page => page.progress);
  expect(progress).toEqual([...progress].sort());
});

test('overwritten changes cost no pages', async () => {
  const valve = await manager.save(newAsset());
  for (let i = 0; i < 30; i++) {
    await manager.save(edit(valve, { name: `Name ${i}` }));
  }
  expect((await inspector.sync('', '&limit=5')).pages).toHaveLength(1);
});

test('long lines make for shorter pages', async () => {
  const points = times(4_000, i => ({
    lat: 31 + i / 70_000,
    lng: 35 + i / 70_000,
  }));
  await importItems(times(30, () => newLine({ points })));
  const { pages, waterLines } = await inspector.sync();
  expect(pages.length).toBeGreaterThan(1);
  expect(waterLines).toHaveLength(30);
});

test("sync carries each asset's last commands by time, without those refused for role or zone", async () => {
  const valve = await manager.save(newAsset());
  const other = await manager.save(newAsset());
  const stranger = await server.signIn('inspector', { zoneIds: ['south'] });
  const recent = times(limits.recentCommands, i =>
    command(valve, 'close', { issuedAt: at(-20 + i) }),
  );
  const elsewhere = command(other, 'open', { issuedAt: at(-500) });

  await manager.send(command(valve, 'open', { issuedAt: at(-90) }), elsewhere);
  await manager.send(...recent);
  await inspector.send(command(valve, 'open', { issuedAt: at(-60) }));
  await stranger.send(...times(12, () => command(valve, 'open')));

  expect(ids((await inspector.sync()).commands)).toEqual(
    ids([...recent, elsewhere]),
  );
});

describe('a cursor that this database did not give', () => {
  const expectReset = async (client, cursor) =>
    expect((await client.call(`/sync?since=${cursor}`)).body).toMatchObject({
      reset: true,
      zones: [{ id: 'north' }, { id: 'south' }],
    });

  test('from another database, ahead of the counter or garbled, starts over', async () => {
    const foreign = await (await startTestServer()).signIn('manager');
    await expectReset(inspector, (await foreign.sync()).cursor);
    await expectReset(inspector, `${(await inspector.sync()).cursor}0`);
    await expectReset(inspector, 'nonsense%00');
  });

  test('from before a restore starts over, after a new sign-in', async () => {
    const { cursor } = await inspector.sync();
    await server.store.write(markAsRestored);
    expect(outcome(await inspector.call('/sync'))).toBe('401 unauthorized');
    await expectReset(await server.signIn('inspector'), cursor);
  });
});

test('a compressed page, which devices share, is valid gzip of what each would get plain', async () => {
  await oneOfEverything();
  await server.change(manager, { fullName: 'مدير الشبكة' });
  for (const { grant } of [manager, inspector]) {
    const fetchAs = encoding =>
      server.app.inject({
        url: '/sync',
        headers: {
          authorization: `Bearer ${grant.accessToken}`,
          'accept-encoding': encoding,
        },
      });
    const [plain, compressed] = [
      await fetchAs('gzip;q=0'),
      await fetchAs('br, gzip'),
    ];
    expect(plain.json().me.id).toBe(grant.user.id);
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
    expect(compressed.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
    });
  }
});
