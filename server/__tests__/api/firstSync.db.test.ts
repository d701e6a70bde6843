import { collections, densePageSchema, slicesOf } from '@waterops/domain';
import { command, newAsset, newLine, report, update } from '../support/items';
import { times } from '../support/lists';
import { startTestServer } from '../support/testServer';

let manager;
beforeEach(async () => {
  manager = await (await startTestServer()).signIn('manager');
});

test('deferred history is named, and a second pass brings it as far as the first went', async () => {
  const valve = await manager.save(newAsset());
  await manager.save(command(valve, 'close'));
  const mended = await manager.save(report(valve));
  await manager.save(update(mended, { statusChange: 'resolved' }));
  const open = await manager.save(report(valve));
  await manager.save(update(open, { text: 'Seen' }));
  await manager.send(newLine(), newLine());
  const whole = await manager.sync();

  const first = await manager.sync('', '&deferHistory=true&limit=2');
  expect(first).toMatchObject({
    cursor: whole.cursor,
    assets: whole.assets,
    waterLines: whole.waterLines,
    reports: [{ id: open.id }],
    reportUpdates: [{ text: 'Seen' }],
    commands: [],
  });

  await manager.save(report(valve));
  const deferred = new Set(first.pages.flatMap(page => page.deferred ?? []));
  const { reports, reportUpdates, commands } = whole;
  expect(
    await manager.sync(
      '',
      `&only=${[...deferred]}&until=${first.cursor}&limit=2`,
    ),
  ).toMatchObject({ assets: [], reports, reportUpdates, commands });
});

test('rows are packed only on request, and are the same rows', async () => {
  await manager.send(
    ...times(100, n => newAsset({ lat: 31 + n / 3e3 })),
    ...times(100, () => newLine()),
  );
  const page = async query =>
    densePageSchema.parse(
      (await manager.call(`/sync?encoding=dense${query}`)).body,
    );
  const slices = tables =>
    collections.map(name => [...slicesOf(name, tables[name], 30)]);
  const plain = await page('');
  expect(plain.assets.rows).toHaveLength(100);

  for (const joins of [false, true]) {
    const packed = await page(`&packed=true&joins=${joins}`);
    const { count, columns } = packed.waterLines.packed;
    expect([packed.assets.packed.count, count]).toEqual([100, 100]);
    expect(columns.some(column => column.joins)).toBe(joins);
    expect(slices(packed)).toEqual(slices(plain));
  }
});

test('a page that was read ahead is not served once the city has changed', async () => {
  const valves = [];
  for (const asset of times(6, () => newAsset())) {
    valves.push(await manager.save(asset));
  }
  const page = async query =>
    (await manager.call(`/sync?limit=4${query}`)).body;
  const { cursor } = await page('&nextLimit=4');
  await page(`&since=${cursor}`);
  await manager.save(command(valves.at(-1), 'close'));

  const rest = await manager.sync(cursor, '&limit=4&nextLimit=4');
  expect(rest.assets.at(-1)).toMatchObject({
    id: valves.at(-1).id,
    status: 'closed',
  });
});
