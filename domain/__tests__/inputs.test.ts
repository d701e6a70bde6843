import fc from 'fast-check';
import {
  codeInput,
  foldForSearch,
  fromStored,
  itemSchema,
  latitudeInput,
  noteInput,
  parseCoordinate,
  pointsInput,
  timeInput,
  toStored,
} from '../src';
import { minute, uuid } from './network';

const problemOf = (input, value) =>
  input.safeParse(value).error?.issues[0].message;

test.each([
  ['٣١٫٩٥', 'lat', 31.95],
  [' 31,95 ', 'lat', 31.95],
  [`31°57'00"N`, 'lat', 31.95],
  ['31° 57′ 00″ s', 'lat', -31.95],
  ['N 31 57', 'lat', 31.95],
  ['31:57:00', 'lat', 31.95],
  ['31.95°', 'lat', 31.95],
  ['-0°30’', 'lng', -0.5],
  ['35.91W', 'lng', -35.91],
  [`31°57'00"E`, 'lat', NaN],
  [`31°61'`, 'lat', NaN],
  ['-31N', 'lat', NaN],
  ['31.95, 35.91', 'lat', NaN],
  ['31.95 35.91', 'lat', NaN],
  ['31, 35', 'lat', NaN],
  ['31˚57‘00’’N', 'lat', 31.95],
  ['–31.95', 'lat', -31.95],
  ['1,234.5', 'lat', NaN],
  ['', 'lat', NaN],
])('the coordinate %s as %s is %d', (typed, axis, expected) => {
  expect(parseCoordinate(typed, axis)).toBe(expected);
});

test.each([
  ['v-١٢', 'V-12'],
  ['V–12', 'V-12'],
  ['مِحْبَس', 'محبس'],
  ['الإسكان', 'الاسكان'],
  ['مستشفى المدينة', 'مستشفي المدينه'],
])('search treats %s and %s alike', (typed, stored) => {
  expect(foldForSearch(typed)).toBe(foldForSearch(stored));
});

test('each problem has a key that can be put into words', () => {
  expect(problemOf(noteInput, 'a\0b')).toBe('badCharacters');
  expect(problemOf(noteInput, 'a\ud83d')).toBe('badCharacters');
  expect(problemOf(noteInput, 'محبس 💧')).toBeUndefined();
  expect(problemOf(noteInput, 'a'.repeat(501))).toBe('tooLong');
  expect(problemOf(latitudeInput, 91)).toBe('badLatitude');
  expect(problemOf(latitudeInput, NaN)).toBe('badLatitude');
  expect(problemOf(pointsInput, [{ lat: 1, lng: 1 }])).toBe('tooFewPoints');
});

test('times take one form, so that they compare as text', () => {
  expect(timeInput.parse('2027-01-01T13:00:00+03:00')).toBe(
    '2027-01-01T10:00:00.000Z',
  );
  expect(timeInput.parse('2027-01-01T10:00Z')).toBe('2027-01-01T10:00:00.000Z');
  for (const bad of [
    'yesterday',
    '2027-01-01T10:00',
    '2027-02-30T00:00:00Z',
    '9999-12-31T23:59:59-01:00',
    5,
  ]) {
    expect(timeInput.safeParse(bad).success).toBe(false);
  }
});

test('a line survives storage', () => {
  const degrees = fc.double({ min: 1, max: 90, noNaN: true });
  const lines = fc.record({
    points: fc.array(fc.record({ lat: degrees, lng: degrees })),
    retired: fc.boolean(),
    inlet: fc.boolean(),
    attributes: fc.dictionary(fc.constantFrom('DN', 'المادة'), fc.string()),
  });
  fc.assert(
    fc.property(lines, line => {
      expect(fromStored('waterLines', toStored('waterLines', line))).toEqual(
        line,
      );
    }),
    { seed: 1 },
  );
});

test('a code pasted from Arabic text loses its direction marks', () => {
  expect(codeInput.parse('\u200f v-١٢\u200e')).toBe('V-12');
});

test.each([
  [
    'report',
    { assetId: uuid(1), title: 'Leak', priority: 'low' },
    { description: null },
    { description: '' },
  ],
  [
    'reportUpdate',
    { reportId: uuid(1), statusChange: 'resolved' },
    { text: null, baseVersion: null },
    { text: '', baseVersion: 0 },
  ],
])(
  'in a %s, null is the same as leaving a field out',
  (kind, needed, nulls, expected) => {
    for (const optional of [nulls, {}]) {
      const payload = { ...needed, ...optional, createdAt: minute(0) };
      expect(
        itemSchema.parse({ id: uuid(2), kind, payload }).payload,
      ).toMatchObject(expected);
    }
  },
);
