import fc from 'fast-check';
import { columnsOf, fieldsOf, packColumns, slicesOf } from '../src';
import { packedRowsSchema } from '../src/packing/format';

const overTheWire = value => JSON.parse(JSON.stringify(value));

function packRows(collection, rows, options) {
  const columns = columnsOf({ fields: fieldsOf(collection), rows });
  return packColumns(collection, Object.values(columns), options);
}

const rowsOf = slices =>
  [...slices].flatMap(slice =>
    slice.id.map((_, row) => Object.values(slice).map(cells => cells[row])),
  );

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
// Lines meet at these, or only nearly. No step gives the last.
const shared = fc.constantFrom(35.91, 35.9100001, 35.912345678912);
const point = fc.oneof(fc.tuple(number, number), fc.tuple(shared, shared));
const line = fc.array(point).map(one => JSON.stringify(one));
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
    fc.property(rowsOfLines, fc.boolean(), (rows, joins) => {
      const sent = overTheWire(packRows('waterLines', rows, { joins }));
      const table = {
        fields: fieldsOf('waterLines'),
        rows: [],
        packed: packedRowsSchema.parse(sent),
      };
      expect(rowsOf(slicesOf('waterLines', table, 7))).toEqual(rows);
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
  expect(rowsOf(slicesOf('assets', { fields, rows: [], packed }, 9))).toEqual([
    rowOf({ type: 'valve', status: 'unknown' }),
  ]);
});

test('an end that meets an earlier one travels as a reference, but only on request', () => {
  const fields = fieldsOf('waterLines');
  const rows = ['[[1,1],[2,2],[3,3]]', '[[1,1],[1,2]]'].map(points =>
    fields.map(field => (field === 'points' ? points : null)),
  );
  const pointsWith = options =>
    overTheWire(packRows('waterLines', rows, options)).columns[
      fields.indexOf('points')
    ];
  const steps = (...degrees) => degrees.map(step => step * 1e5);

  expect(pointsWith({})).toEqual({
    lengths: [3, 2],
    moves: steps(1, 1, 1, 1, 1, 1, -2, -2, 0, 1),
    scale: 1e5,
  });
  expect(pointsWith({ joins: true })).toMatchObject({
    moves: steps(1, 1, 1, 1, 1, 1, 0, 1),
    joins: [0, 0, 2, 0],
  });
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
