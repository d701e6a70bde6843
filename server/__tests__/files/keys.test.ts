import { causes, counts, emptyCity, pick } from './support/city';

let city;
beforeEach(async () => {
  city = await emptyCity();
});

const byTag = { map: { key: 'tag' } };
const load = (rows, options = byTag, header = 'tag,lat,lng') =>
  city.import('a.csv', [header, ...rows].join('\n'), options);
const codes = async () => pick(await city.assets(), 'code', 'lat');

test('ids of any shape get readable codes, which last through reordering and an export', async () => {
  const rows = [
    '{8F2A-77.B},1.1,2',
    'محبس ٧,1.2,2',
    '1,1.3,2',
    'gv_12,1.4,2',
    'GV 12,1.5,2',
  ];
  await load(rows);
  const first = [
    ['GV-12', 1.4],
    ['V-1', 1.3],
    ['V-2', 1.1],
    ['V-3', 1.2],
    ['V-4', 1.5],
  ];
  expect(await codes()).toEqual(first);

  const exported = await city.export('assets', 'csv');
  city = await emptyCity();
  await city.import('a.csv', exported);
  expect(counts(await load(['2,1.6,2', ...rows.reverse()]))).toEqual({
    added: 1,
    unchanged: 5,
  });
  expect(await codes()).toEqual([...first, ['V-5', 1.6]]);
});

test('a number is the same key however a spreadsheet formats it', async () => {
  for (const key of ['1001', '1001.0', '"1,001"', '١٠٠١']) {
    await load([`${key},1.1,2`]);
  }
  expect(await codes()).toEqual([['V-1001', 1.1]]);
});

test('a key must be there, and only once', async () => {
  expect(causes(await load(['a.b,1,2', 'a.b,1,2', ',1,2']))).toEqual([
    '3: duplicate key "a.b", which row 2 has too',
    '4: has no key',
  ]);
});

test('a file may change the code of a key, but not to one that is taken', async () => {
  const coded = rows => load(rows, byTag, 'tag,code,lat,lng');
  await coded(['a,V-1,1.1,2', 'b,V-2,1.2,2']);
  expect(causes(await coded(['a,V-2,1.1,2']))).toEqual([
    expect.stringContaining('belongs to V-1'),
  ]);
  await coded(['a,V-9,1.1,2']);
  await coded(['c,V-1,1.3,2']);
  expect(await codes()).toEqual([
    ['V-1', 1.3],
    ['V-2', 1.2],
    ['V-9', 1.1],
  ]);
});

test('an id that was imported as a code is the same record as a key', async () => {
  await load(['7,1.1,2'], { map: { code: 'tag' }, codePrefix: 'N-' });
  await load(['7,1.1,2'], { ...byTag, codePrefix: 'N-' });
  await load(['7,1.2,2'], { ...byTag, codePrefix: 'N-' });
  expect(await codes()).toEqual([['N-7', 1.2]]);
});

test("another file's row numbers or codes do not move a valve", async () => {
  await load(['1,1.1,2'], {}, 'fid,lat,lng');
  const others = [
    await load(['1,1.2,2'], {}, 'fid,lat,lng'),
    await load(['V-1,1.2,2'], {}, 'code,lat,lng'),
  ];
  expect(others.flatMap(causes)).toEqual(
    Array(2).fill(expect.stringMatching(/would move V-1.*--code-prefix/)),
  );
  await load(['1,1.2,2'], { codePrefix: 'S-' }, 'fid,lat,lng');
  expect(await codes()).toEqual([
    ['S-1', 1.2],
    ['V-1', 1.1],
  ]);
});

test('a valve drawn as a link stands at its middle, on a line of its own', async () => {
  const links = [
    'a.1;LINESTRING (35.901 31.95, 35.90102 31.95)',
    'a.2;LINESTRING (35.9 31.95, 35.901 31.95)',
  ];
  const run = () => load(links, { ...byTag, skipInvalid: true }, 'tag;wkt');
  expect(causes(await run())).toEqual([
    expect.stringMatching(/^3: is a line of 95 m.*--as/),
  ]);
  await run();
  expect(pick(await city.assets(), 'lng')).toEqual([[35.90101]]);
  expect(await city.lines()).toMatchObject([
    {
      code: 'LINK-1',
      version: 1,
      points: [{ lng: 35.901 }, { lng: 35.90102 }],
    },
  ]);
});
