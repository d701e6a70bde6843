import { historyPageSchema, historySorts, outcomes } from '@waterops/domain';
import fc from 'fast-check';
import { outcome } from '../support/client';
import { at, command, edit, newAsset } from '../support/items';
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

test.each([
  'cursor=x',
  'from=soon',
  'state=lost',
  'userId=%00',
  'limit=0',
  'sort=note',
])('%s is refused', async query => {
  expect(outcome(await manager.call(`/commands?${query}`))).toBe(
    '400 bad_request',
  );
});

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

test('an asset takes its history with it to another zone', async () => {
  const city = await startTestServer();
  const reviewer = await city.signIn('manager');
  const valve = await reviewer.save(newAsset());
  const close = (note, minutes) =>
    command(valve, 'close', { note, issuedAt: at(minutes) });
  await reviewer.send(close('before', -2));
  await reviewer.send(edit(valve, { zoneId: 'south' }), close('after', -1));

  expect(await notes({ zoneId: 'south' }, reviewer)).toEqual([
    'after',
    'before',
  ]);
  expect(await notes({ zoneId: 'north' }, reviewer)).toEqual([]);
});

async function allPages(query, reviewer) {
  const pages = [await page(query, reviewer)];
  while (pages.at(-1).hasMore) {
    pages.push(await page({ ...query, cursor: pages.at(-1).cursor }, reviewer));
  }
  return pages.flatMap(({ commands }) => commands.map(({ id }) => id));
}

test('any filter and sort gives what sorting all of the commands would', async () => {
  const city = await startTestServer();
  const people = [
    await city.signIn('manager', { fullName: 'night manager' }),
    await city.signIn('inspector', { fullName: 'Relief inspector' }),
    await city.signIn('inspector', { fullName: 'Day inspector' }),
  ];
  const [reviewer] = people;
  const valves = [];
  for (const [code, zoneId] of [
    ['C-1', 'north'],
    ['A-1', 'south'],
    ['B-1', 'north'],
  ]) {
    valves.push(await reviewer.save(newAsset({ code, zoneId })));
  }
  const anyTime = fc.nat(8).map(minutes => at(-minutes));
  const all = [];
  for (const [seed, person] of people.entries()) {
    const turns = fc.sample(fc.tuple(fc.constantFrom(...valves), anyTime), {
      numRuns: 20,
      seed,
    });
    for (const [valve, time] of turns) {
      const item = command(valve, 'close', { issuedAt: time });
      const { results } = await person.send(item);
      all.push({
        id: item.id,
        time,
        asset: valve.code,
        assetId: valve.id,
        person: person.user.fullName,
        userId: person.user.id,
        zone: valve.zoneId,
        zoneId: valve.zoneId,
        state: results[0].status,
      });
    }
  }

  const sometimes = values =>
    fc.oneof(fc.constant(''), fc.constant(''), values);
  const anyOf = field =>
    sometimes(fc.constantFrom(...all.map(one => one[field])));
  const queries = fc.record({
    sort: fc.constantFrom(...historySorts),
    order: fc.constantFrom('asc', 'desc'),
    limit: fc.constantFrom(2, 7),
    from: sometimes(anyTime),
    to: sometimes(anyTime),
    assetId: anyOf('assetId'),
    userId: anyOf('userId'),
    zoneId: anyOf('zoneId'),
    state: sometimes(fc.constantFrom(...outcomes)),
  });
  for (const query of fc.sample(queries, { numRuns: 60, seed: 1 })) {
    const { sort, order, limit, from, to, ...equal } = query;
    const newest = (a, b) => (a.time + a.id < b.time + b.id ? 1 : -1);
    const sign = order === 'asc' ? 1 : -1;
    const expected = all
      .filter(one => one.time >= from && one.time <= (to || '9'))
      .filter(one =>
        Object.entries(equal).every(
          ([field, value]) => !value || one[field] === value,
        ),
      )
      .sort((a, b) =>
        sort === 'time'
          ? -sign * newest(a, b)
          : sign * a[sort].localeCompare(b[sort]) || newest(a, b),
      );
    expect([query, await allPages(query, reviewer)]).toEqual([
      query,
      expected.map(one => one.id),
    ]);
  }
});

test('a long history sorts by asset too', async () => {
  const city = await startTestServer();
  const reviewer = await city.signIn('manager');
  const creations = Array.from({ length: 75 }, (_, i) =>
    newAsset({ code: `V-${100 + i}` }),
  );
  await reviewer.send(...creations);
  const turned = creations.filter((_, i) => i < 25 || i > 48);
  const items = turned.flatMap(({ payload }) =>
    Array.from({ length: 200 }, (_, i) =>
      command({ id: payload.targetId, version: 1 }, 'open', {
        issuedAt: at(-i),
      }),
    ),
  );
  for (let first = 0; first < items.length; first += 1_000) {
    await reviewer.send(...items.slice(first, first + 1_000));
  }
  expect(
    await allPages({ sort: 'asset', order: 'asc', limit: 990 }, reviewer),
  ).toEqual(items.map(item => item.id));
});
