import { encodePoints } from '@waterops/domain';
import fc from 'fast-check';
import {
  blankValues,
  editOf,
  formSchema,
  valuesOf,
} from '../../src/features/editor/formValues';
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
  const values = formSchema.parse({ ...valuesOf(record), ...typed });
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

  test('leaves out what was typed for another type', () => {
    const values = formSchema.parse({
      ...valuesOf(line),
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
      blankValues,
      ['badCode', 'required', 'required', 'badLatitude', 'badLongitude'],
    ],
    [{ ...valuesOf(line), diameterMm: '1,5' }, ['badDiameter']],
    [{ ...valuesOf(line), diameterMm: 'DN50' }, ['badDiameter']],
    [{ ...valuesOf(line), points: [line.points[0]] }, ['tooFewPoints']],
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
