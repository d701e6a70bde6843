import fc from 'fast-check';
import { fieldsOf } from '../src';
import { packedRowsSchema, packRows, slicesOf } from '../src/packedRows';

const overTheWire = value => JSON.parse(JSON.stringify(value));

const roundedTo = scale => fc.integer().map(n => n / scale);
const number = fc.oneof(
  roundedTo(1e7),
  roundedTo(1e8),
  fc.maxSafeInteger(),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
// The two emoji share their first UTF-16 unit.
const text = fc.string({
  unit: fc.constantFrom('V', '1', 'م', '😀', '😁', '"'),
});
const line = fc.array(fc.tuple(number, number)).map(one => JSON.stringify(one));
const cells = [
  number,
  roundedTo(1e6),
  text,
  fc.constant(null),
  fc.constantFrom(null, 1, '1'),
  fc.oneof(number, text, fc.constant(null)),
];

const rowsOfLines = fc.integer({ min: 0, max: 30 }).chain(count => {
  const column = cell => fc.array(cell, { minLength: count, maxLength: count });
  const columns = fieldsOf('waterLines').map(field =>
    field === 'points' ? column(line) : fc.oneof(...cells.map(column)),
  );
  return fc
    .tuple(...columns)
    .map(all => overTheWire(all[0].map((_, row) => all.map(one => one[row]))));
});

test('any rows come out of their packing as they went in', () => {
  fc.assert(
    fc.property(rowsOfLines, rows => {
      const sent = overTheWire(packRows('waterLines', rows));
      const table = {
        fields: fieldsOf('waterLines'),
        rows: [],
        packed: packedRowsSchema.parse(sent),
      };
      const slices = [...slicesOf('waterLines', table, 7)];
      expect(slices.flatMap(slice => slice.rows)).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test('a later release’s words in packed rows are put in our terms', () => {
  const fields = fieldsOf('assets');
  const rowOf = asset => fields.map(field => asset[field] ?? null);
  const packed = packRows('assets', [
    rowOf({ type: 'hydrant', status: 'open' }),
    rowOf({ type: 'valve', status: 'throttled' }),
  ]);
  expect([...slicesOf('assets', { fields, rows: [], packed }, 9)]).toEqual([
    { fields, rows: [rowOf({ type: 'valve', status: 'unknown' })] },
  ]);
});

test.each([6, 7, 8])(
  'coordinates of %i decimals travel as small steps, though one was placed by hand',
  decimals => {
    const fields = fieldsOf('assets');
    const lats = Array.from({ length: 50 }, (_, at) =>
      Number((31.95 + (3 * at) / 10 ** decimals).toFixed(decimals)),
    );
    const { columns } = packRows(
      'assets',
      [...lats, 31.951234567891].map(lat =>
        fields.map(field => (field === 'lat' ? lat : null)),
      ),
    );
    expect(columns[fields.indexOf('lat')].steps.slice(1)).toEqual([
      ...Array(49).fill(3),
      '31.951234567891',
    ]);
  },
);
