import { historyPageSchema } from '@waterops/domain';
import { outcome } from '../support/client';
import { at, command, newAsset } from '../support/items';
import { ids } from '../support/lists';
import { startTestServer } from '../support/testServer';

let server, manager, inspector, north, south;
beforeAll(async () => {
  server = await startTestServer();
  manager = await server.signIn('manager');
  inspector = await server.signIn('inspector');
  north = await manager.save(newAsset());
  south = await manager.save(newAsset({ zoneId: 'south' }));
  const close = (asset, note, minutes) =>
    command(asset, 'close', { note, issuedAt: at(minutes) });
  await inspector.send(
    close(north, 'yesterday', -1_000),
    close(south, 'refused', -20),
  );
  await manager.send(
    close(north, 'latest', -10),
    close(south, 'morning', -200),
  );
});

async function page(query, reviewer = manager) {
  const { body } = await reviewer.call(
    `/commands?${new URLSearchParams(query)}`,
  );
  return historyPageSchema.parse(body);
}
const notes = async (query, reviewer = manager) =>
  (await page(query, reviewer)).commands.map(({ note }) => note);

test('history is newest first, refusals included, and can be narrowed', async () => {
  expect(await notes({})).toEqual([
    'latest',
    'refused',
    'morning',
    'yesterday',
  ]);
  expect(await notes({ assetId: north.id, state: '', cursor: '' })).toEqual([
    'latest',
    'yesterday',
  ]);
  expect(await notes({ userId: inspector.user.id })).toEqual([
    'refused',
    'yesterday',
  ]);
  expect(await notes({ zoneId: 'south', state: 'accepted' })).toEqual([
    'morning',
  ]);
  expect(await notes({ from: at(-200), to: at(-20) })).toEqual([
    'refused',
    'morning',
  ]);
  expect(await notes({ from: '2026-02-28', to: '2026-02-28' })).toEqual([
    'yesterday',
  ]);
});

test('it is for managers, within their zones', async () => {
  const southern = await server.signIn('manager', { zoneIds: ['south'] });
  expect(await notes({}, southern)).toEqual(['refused', 'morning']);
  expect(await notes({ zoneId: 'north' }, southern)).toEqual([]);
  expect(await notes({ assetId: north.id }, southern)).toEqual([]);
  for (const user of [inspector, await server.signIn('supervisor')]) {
    expect(outcome(await user.call('/commands'))).toBe('403 forbidden');
  }
});

test.each(['cursor=x', 'from=soon', 'state=lost', 'userId=%00', 'limit=0'])(
  '%s is refused',
  async query => {
    expect(outcome(await manager.call(`/commands?${query}`))).toBe(
      '400 bad_request',
    );
  },
);

test('pages miss and repeat nothing when times are equal and new commands arrive', async () => {
  const busy = await startTestServer();
  const reviewer = await busy.signIn('manager');
  const valve = await reviewer.save(newAsset());
  const items = Array.from({ length: 25 }, (_, i) =>
    command(valve, 'open', { issuedAt: at(-1 - (i % 2)) }),
  );
  await reviewer.send(...items);

  const pages = [await page({ limit: 10 }, reviewer)];
  while (pages.at(-1).hasMore) {
    await reviewer.send(command(valve, 'close'));
    pages.push(
      await page({ limit: 10, cursor: pages.at(-1).cursor }, reviewer),
    );
  }
  expect(ids(pages.flatMap(({ commands }) => commands))).toEqual(ids(items));
});
