import { causes, cityOn, counts, emptyCity, pick } from './support/city';

let city;
beforeEach(async () => {
  city = await emptyCity();
});

const by = key => ({ map: { key } });
/** The last cell of a row is its place, in steps of 11 m. */
const load = (header, rows, options = {}) =>
  city.import(
    'a.csv',
    [
      `${header},lat,lng`,
      ...rows.map(row =>
        row.replace(/\d+$/, step => `${(310_000 + Number(step)) / 1e4},35`),
      ),
    ].join('\n'),
    options,
  );
const places = async () =>
  (await city.assets()).map(
    ({ code, lat }) => `${code} at ${Math.round(lat * 1e4) - 310_000}`,
  );

test.each(['id', 'key'])(
  'keys from a new column do not find the records that had them from "%s"',
  async former => {
    const header = `${former},ref`;
    const rows = ['1,12,1', '2,1,2', '12,2,90'];
    await load(header, rows, by(former));
    const result = await load(header, [...rows, '4,4,4'], by('ref'));
    expect([result.added, result.invalid]).toEqual([1, []]);
    await load(header, ['7,12,70'], by('ref'));
    expect(await places()).toEqual([
      'V-1 at 70',
      'V-12 at 90',
      'V-2 at 2',
      'V-4 at 4',
    ]);
  },
);

test('a new row may take the old key of a record that is left out, which is found on its return', async () => {
  await load('id,ref', ['1,5,1'], by('id'));
  await load('id,ref', ['2,1,2'], by('ref'));
  const exported = await city.export('assets', 'csv');
  expect(counts(await city.import('b.csv', exported))).toEqual({
    unchanged: 2,
  });
  await load('id,ref', ['2,1,3', '1,5,0'], by('ref'));
  expect(await places()).toEqual(['V-1 at 0', 'V-2 at 3']);
});

test('a column that the earlier file lacked is refused, until an import has stored it', async () => {
  await load('id', ['1,1', '2,2'], by('id'));
  const rows = ['1,2,1', '2,1,2'];
  expect(causes(await load('id,ref', rows, by('ref')))).toEqual([
    expect.stringMatching(/"2" is from the column "ref".*V-2.*from "id"/),
    expect.stringMatching(/"1" is from the column "ref".*V-1.*from "id"/),
  ]);
  await load('id,ref', rows, by('id'));
  expect(counts(await load('id,ref', rows, by('ref')))).toEqual({
    unchanged: 2,
  });
});

test('a forgotten --map key= does not swap neighbours', async () => {
  const rows = ['1,2,1', '2,1,2'];
  await load('id,ref', rows, by('ref'));
  expect(causes(await load('id,ref', rows))).toEqual(
    Array(2).fill(expect.stringContaining('has that key from "ref"')),
  );
});

test('a renamed key column still finds its records', async () => {
  await load('id', ['1,1'], by('id'));
  await load('number', ['1,1'], by('number'));
  await load('number', ['1,90'], by('number'));
  expect(await places()).toEqual(['V-1 at 90']);
});

test.each([
  ['', 'B-', 'id'],
  ['A-', '', 'id'],
  ['Z1', 'Z2', 'id'],
  ['A-', 'B-', 'ref'],
])(
  'a file under the prefix "%s" keeps its records when one beside it comes under "%s", by %s',
  async (first, second, key) => {
    await load('id,ref', ['1,5,1'], { ...by('id'), codePrefix: first });
    const result = await load('id,ref', ['1,5,2'], {
      ...by(key),
      codePrefix: second,
    });
    expect(counts(result)).toEqual({ added: 1 });
  },
);

test('a far move during the change needs both columns to agree', async () => {
  await load('id,ref', ['1,a,1'], by('id'));
  expect(causes(await load('id,ref', ['2,a,90'], by('ref')))).toEqual([
    expect.stringMatching(/would move V-1.*from the column "id" to "ref"/),
  ]);
  await load('id,ref', ['1,a,90'], by('ref'));
  expect(await places()).toEqual(['V-1 at 90']);
});

test.each([
  ['valve', 'LINESTRING (35 Y, 35.00002 Y)'],
  ['line', 'MULTILINESTRING ((35 Y, 35.1 Y), (35.2 Y, 35.3 Y))'],
])('the lines that a %s row makes follow its key', async (as, shape) => {
  const row = (ids, lat) => `${ids};${shape.replaceAll('Y', lat)}`;
  const file = ['id;ref;wkt', row('1;2', 31.1), row('2;1', 31.2)].join('\n');
  await city.import('a.csv', file, { as, ...by('id') });
  const before = pick(await city.lines(), 'code', 'points');
  for (const key of ['ref', 'ref', 'id']) {
    const result = await city.import('a.csv', file, { as, ...by(key) });
    expect(result.invalid).toEqual([]);
    expect(pick(await city.lines(), 'code', 'points')).toEqual(before);
  }
});

describe('a repeated import', () => {
  const rows = Array.from({ length: 200 }, (_, n) => `${n},555,${n}`);
  beforeEach(() => load('id,phone', rows, by('id')));
  afterEach(() => jest.restoreAllMocks());

  test('reads no more records than its file has', async () => {
    let rowsRead = 0;
    const db = city.store.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        rowsRead += result.rows.length;
        return result;
      },
    });
    city = cityOn(Object.create(city.store, { db: { value: db } }));
    await load('id,phone', rows.slice(0, 2), by('id'));
    expect(rowsRead).toBeLessThan(20);
  });

  test('folds an omitted heading a few times, not for each row', async () => {
    const folding = jest.spyOn(String.prototype, 'normalize');
    await load('id,phone', rows, { ...by('id'), omit: ['PHONE'] });
    const folded = folding.mock.contexts.map(String);
    expect(folded.filter(text => text === 'PHONE').length).toBeLessThan(20);
  });
});
