import fc from 'fast-check';
import { fieldsOf } from '../src';
import { packedRowsSchema, packRows, slicesOf } from '../src/packedRows';

const overTheWire = value => JSON.parse(JSON.stringify(value));

const rounded = fc.integer({ min: -18e8, max: 18e8 }).map(n => n / 1e7);
const number = fc.oneof(
  rounded,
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
