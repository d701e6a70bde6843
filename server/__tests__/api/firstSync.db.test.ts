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
  const [plain, packed] = [await page(''), await page('&packed=true')];

  expect(packed.assets.packed.count).toBe(100);
  expect(packed.waterLines.packed.count).toBe(100);
  for (const name of collections) {
    const slices = [...slicesOf(name, packed[name], 30)];
    expect(slices.flatMap(({ rows }) => rows)).toEqual(plain[name].rows);
  }
});
