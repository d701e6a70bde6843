import { randomUUID } from 'node:crypto';
import { ownVocabulary } from '@waterops/domain';
import { outcome } from '../support/client';
import { command, newAsset } from '../support/items';
import { startTestServer } from '../support/testServer';

let server;
let manager;
let valve;

beforeEach(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  valve = await manager.save(newAsset());
});

test('an item of an unknown kind waits unrecorded, and holds nothing back', async () => {
  const close = command(valve, 'close');
  const { results } = await manager.send(
    { ...close, kind: 'survey' },
    command(valve, 'open'),
  );
  expect(results).toMatchObject([
    { status: 'error', waitsFor: 'newer_server' },
    { status: 'accepted' },
  ]);
  expect(await manager.verdicts(close)).toEqual(['accepted']);
});

test('a page names the vocabulary, and can be cut to some collections', async () => {
  const synced = await manager.sync('', '&only=zones,meters');
  expect(synced).toMatchObject({ assets: [], zones: [{}, {}] });
  expect((await manager.call('/vocabulary')).body).toEqual({
    id: synced.speaks,
    ...ownVocabulary(),
  });
});

test("past verdicts are told for one's own items alone, and judge nothing", async () => {
  const close = command(valve, 'close');
  await manager.save(close);
  const question = { ids: [close.id, randomUUID()] };
  expect((await manager.call('/verdicts', question)).body).toMatchObject({
    results: [{ id: close.id, status: 'accepted' }],
    changed: { assets: [{ status: 'closed' }], commands: [{ id: close.id }] },
  });
  const other = await server.signIn('manager');
  expect((await other.call('/verdicts', question)).body.results).toEqual([]);
});

test('a batch from a history that the database does not hold is not judged', async () => {
  const { cursor } = await manager.sync();
  const batch = { items: [command(valve, 'close')], seen: `other${cursor}` };
  expect(outcome(await manager.call('/outbox', batch))).toBe(
    '409 history_lost',
  );
  expect((await manager.sync(cursor)).commands).toEqual([]);
  expect((await manager.sync(cursor, `&seen=${batch.seen}`)).reset).toBe(true);
});

test('nothing long is stored of an item that names a huge author', async () => {
  const item = command(valve, 'close', { issuedBy: 'x'.repeat(7_000_000) });
  expect(await manager.verdicts(item)).toEqual(['invalid']);
  const rows = await server.store.db
    .selectFrom('judgedItems')
    .selectAll()
    .execute();
  expect(JSON.stringify(rows).length).toBeLessThan(2_000);
});

test('refused commands, whatever the reason, leave the last ten alone', async () => {
  const close = command(valve, 'close', { issuedAt: valve.updatedAt });
  await manager.save(close);
  const stranger = await server.signIn('inspector', { zoneIds: ['south'] });
  for (const action of ['open', 'start']) {
    await stranger.send(
      ...Array.from({ length: 10 }, () => command(valve, action)),
    );
  }
  expect((await manager.sync()).commands).toMatchObject([{ id: close.id }]);
});
