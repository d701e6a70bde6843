import { causes, counts, emptyCity, pick } from './support/city';

const VALVES =
  'code,kind,lat,lng,phone,laid\nV-1,Air Valve,31.95,35.91,555,1998';
const lines = (heading, ...rows) => [`${heading};wkt`, ...rows].join('\n');

let city;
beforeEach(async () => {
  city = await emptyCity();
});

test('a renumbered file finds its records by the lasting id that it is then keyed on', async () => {
  const file = (one, other) =>
    `id,ref,lat,lng\n${one},{A},31.95,35.91\n${other},{B},31.96,35.92`;
  await city.import('a.csv', file(1, 2));
  expect(counts(await city.import('a.csv', file(2, 1)))).toEqual({
    invalid: 2,
  });
  await city.import('a.csv', file(2, 1), { map: { key: 'ref' } });
  expect(pick(await city.assets(), 'code', 'lat')).toEqual([
    ['V-1', 31.95],
    ['V-2', 31.96],
  ]);
});

test('two files that number their valves alike keep them apart', async () => {
  for (const codePrefix of ['A-', 'B-']) {
    await city.import('a.csv', 'fid,lat,lng\n1,31.95,35.91', {
      map: { key: 'fid' },
      codePrefix,
    });
  }
  expect(pick(await city.assets(), 'code')).toEqual([['A-1'], ['B-1']]);
});

test('an export can change a code, and a kind without its label', async () => {
  await city.import('a.csv', VALVES);
  const edited = (await city.export('assets', 'csv'))
    .replace('V-1', 'N-1')
    .replace(',air,', ',shutoff,');
  await city.import('b.csv', edited);
  expect(pick(await city.assets(), 'code', 'kind', 'kindLabel')).toEqual([
    ['N-1', 'shutoff', null],
  ]);
});

test('--omit withdraws a column that an earlier import brought', async () => {
  await city.import('a.csv', VALVES);
  await city.import('a.csv', VALVES, { omit: ['Phone'] });
  expect((await city.assets())[0].attributes).toEqual({ laid: '1998' });
});

test('a renumbered line does not replace another from the same junction', async () => {
  await city.import(
    'a.csv',
    lines('fid', '1;LINESTRING (35.9 31.95, 35.91 31.95)'),
    { as: 'line' },
  );
  const result = await city.import(
    'a.csv',
    lines('fid', '1;LINESTRING (35.9 31.95, 35.9 31.96)'),
    { as: 'line' },
  );
  expect(causes(result)).toEqual([expect.stringContaining('would move L-1')]);
});

test('a part of a line does not take the code of another line', async () => {
  await city.import(
    'a.csv',
    lines('code', 'Q-7-2;LINESTRING (35.8 31.9, 35.81 31.9)'),
    { as: 'line' },
  );
  const parts =
    'Q-7;MULTILINESTRING ((35.9 31.95, 35.91 31.95), (35.92 31.95, 35.93 31.95))';
  const result = await city.import('b.csv', lines('code', parts), {
    as: 'line',
  });
  expect(causes(result)).toEqual([
    expect.stringContaining('Q-7-2, which another line has'),
  ]);
});
