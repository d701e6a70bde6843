import {
  connectionsOf,
  encodePoints,
  firstVocabulary,
  understands,
} from '@waterops/domain';
import fc from 'fast-check';
import {
  editOf,
  formSchema,
  targetOf,
  valuesOf,
} from '../../src/features/editor/formValues';
import { reopeningOf } from '../../src/features/editor/opening';
import { snap } from '../../src/features/editor/snapping';

const valve = {
  id: 'valve',
  type: 'valve',
  code: 'V-1',
  name: 'Market',
  zoneId: 'north',
  status: 'open',
  lat: 31.95,
  lng: 35.91,
  version: 7,
};
const line = {
  id: 'line',
  code: 'L-1',
  zoneId: 'north',
  diameterMm: 150,
  points: [
    { lat: 31.95, lng: 35.91 },
    { lat: 31.95, lng: 35.911 },
  ],
  version: 3,
};

function saved(record, typed = {}) {
  const values = formSchema.parse({
    ...valuesOf(targetOf(record), record),
    ...typed,
  });
  return editOf(values, record.id, record);
}

describe('saving the form', () => {
  test('sends nothing for a record that nobody touched, wherever it stands', () => {
    const degrees = limit =>
      fc.double({ min: -limit, max: limit, noNaN: true });
    return fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        expect(saved({ ...valve, lat, lng })).toBeUndefined();
      }),
      { seed: 1 },
    );
  });

  test('sends only what differs, based on the version that was opened', () => {
    expect(saved(valve, { name: ' School ', code: 'v-1' })).toEqual({
      kind: 'assetEdit',
      baseVersion: 7,
      payload: {
        target: 'asset',
        targetId: 'valve',
        changes: { name: 'School' },
      },
    });
  });

  test('sends an emptied diameter as unknown', () => {
    expect(saved(line, { diameterMm: ' ' }).payload.changes).toEqual({
      diameterMm: null,
    });
  });

  test.each([
    ['DN50', 50],
    ['4"', 102],
    ['1 000', 1000],
    ['١٥٠ مم', 150],
  ])('reads a diameter of %s as import does', (typed, diameterMm) => {
    expect(saved(valve, { diameterMm: typed }).payload.changes).toEqual({
      diameterMm,
    });
  });

  test('sets and clears a valve’s facts, and leaves untouched ones alone', () => {
    const facts = {
      kind: 'washout',
      kindLabel: 'Scour',
      normalStatus: 'closed',
      turns: 19.5,
      closes: 'anticlockwise',
      locationNote: 'By the door',
    };
    expect(saved(valve, { ...facts, turns: '19½' }).payload.changes).toEqual(
      facts,
    );
    expect(saved({ ...valve, ...facts })).toBeUndefined();
    expect(saved({ ...valve, kind: null, locationNote: '' })).toBeUndefined();
    expect(
      saved({ ...valve, ...facts }, { closes: '', kindLabel: ' ' }).payload
        .changes,
    ).toEqual({ closes: null, kindLabel: null });
    expect(saved(line, { inlet: 'yes' }).payload.changes).toEqual({
      inlet: true,
    });
  });

  test.each([
    valuesOf('asset', valve),
    valuesOf('waterLine', line),
    { ...valuesOf('asset', valve), type: 'well', kind: 'air', turns: '3' },
  ])('creates a plain $type in words that the first release knows', typed => {
    const edit = editOf(formSchema.parse(typed), 'new', undefined);
    expect(understands(firstVocabulary, edit)).toBe(true);
  });

  test('leaves out what was typed for another type', () => {
    const values = formSchema.parse({
      ...valuesOf('waterLine', line),
      name: 'Was a valve',
      lat: 'nonsense',
    });
    const { id, version: _version, ...changes } = line;
    expect(editOf(values, id, undefined)).toEqual({
      kind: 'assetEdit',
      baseVersion: 0,
      payload: { target: 'waterLine', targetId: id, changes },
    });
  });

  test.each([
    [
      valuesOf('asset', {}),
      ['badCode', 'required', 'required', 'badLatitude', 'badLongitude'],
    ],
    [{ ...valuesOf('waterLine', line), diameterMm: '1,000' }, ['badDiameter']],
    [
      { ...valuesOf('asset', valve), diameterMm: 'wide', turns: '1,125' },
      ['badDiameter', 'badTurns'],
    ],
    [
      { ...valuesOf('waterLine', line), points: [line.points[0]] },
      ['tooFewPoints'],
    ],
  ])('names every problem at once (%#)', (values, problems) => {
    const { issues } = formSchema.safeParse(values).error;
    expect(issues.map(issue => issue.message)).toEqual(problems);
  });
});

describe('a tap while drawing a line', () => {
  const drawn = { ...line, points: encodePoints(line.points) };
  const tap = { lat: 31.9501, lng: 35.9105 };

  test('prefers an asset to the line that it stands on', () => {
    expect(snap(tap, { assets: [valve], lines: [drawn] }, 'new')).toEqual({
      point: { lat: 31.95, lng: 35.91 },
      joins: 'V-1',
    });
  });

  test('makes a tee in the middle of a line, and meets it at an end', () => {
    const hits = { assets: [], lines: [drawn] };
    expect(snap(tap, hits, 'new').point).toEqual({
      lat: 31.95,
      lng: expect.closeTo(35.9105, 9),
    });
    expect(snap({ ...tap, lng: 35.91097 }, hits, 'new').point).toEqual(
      line.points[1],
    );
  });

  test('ignores the old course of the line being redrawn', () => {
    expect(snap(tap, { assets: [], lines: [drawn] }, 'line')).toEqual({
      point: tap,
    });
  });
});

test('a rejected edit reopens over the present record, without undoing a later status', () => {
  const rejected = {
    id: 'item',
    payload: {
      target: 'asset',
      targetId: 'valve',
      issuedAt: '2027-01-01T10:00:00.000Z',
      changes: { name: 'School', status: 'closed' },
    },
  };
  const reopened = statusAt => reopeningOf(rejected, { ...valve, statusAt });
  expect(reopened('2027-01-01T09:00:00.000Z')).toMatchObject({
    values: { code: 'V-1', name: 'School', status: 'closed' },
    resent: { hasLaterStatus: false },
  });
  expect(reopened('2027-01-01T11:00:00.000Z')).toMatchObject({
    values: { name: 'School', status: 'open' },
    resent: { hasLaterStatus: true },
  });
});

describe('what a drawn line joins', () => {
  const network = {
    linesIn: async () => [line],
    assetsIn: async () => [valve],
  };
  const north = metres => ({ lat: 31.95 + metres / 111_000, lng: 35.9105 });

  test.each([
    ['ends within half a metre', [north(30), north(0.4)], ['L-1']],
    ['ends just short', [north(30), north(0.6)], []],
    ['only crosses', [north(30), north(0), north(-30)], []],
    ['ends on a valve', [north(30), valve], ['L-1', 'V-1']],
  ])('when it %s', async (_, points, codes) => {
    expect(await connectionsOf(network, { id: 'new', points })).toEqual(codes);
  });

  test('leaves out its own old course', async () => {
    const redrawn = { id: 'line', points: [north(30), north(0)] };
    expect(await connectionsOf(network, redrawn)).toEqual([]);
  });
});
