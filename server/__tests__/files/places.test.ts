import { listZones } from '../../src/accounts/zones';
import { causes, counts, emptyCity, pick, valveRows } from './support/city';
import { geoJson, point, square } from './support/formats';

const path = (...numbers) =>
  numbers.flatMap((lng, at) => (at % 2 ? [] : [[lng, numbers[at + 1], 700]]));

let city;
beforeEach(async () => {
  city = await emptyCity();
});

describe('shapes', () => {
  test('a polygon stands at its centre, however its corners are spread', async () => {
    const outline = square(35.9, 31.9, 0.002);
    outline.coordinates[0].splice(1, 0, [35.9001, 31.9], [35.9002, 31.9]);
    await city.import('a.json', geoJson([[{ code: 'W-1' }, outline]]), {
      as: 'well',
    });
    expect(pick(await city.assets(), 'type', 'lat', 'lng')).toEqual([
      ['well', 31.901, 35.901],
    ]);
  });

  test('each part of a line becomes a line, and a bad part spoils its row', async () => {
    const parts = [path(35.9, 31.9, 35.91, 31.9), path(35.92, 31.9, 35.93, 32)];
    const multi = coordinates => ({ type: 'MultiLineString', coordinates });
    const summary = await city.import(
      'a.json',
      geoJson([
        [{ code: 'P-1', diameter: 4 }, multi(parts)],
        [{ code: 'P-1-2' }, multi([parts[0]])],
        [{ code: 'P-3' }, multi([parts[0], path(35.9, 31.9)])],
        [{ code: 'P-4' }, { type: 'GeometryCollection', geometries: [] }],
        [{ code: 'P-5' }, point(35.9, 31.9)],
        [{ code: 'P-6' }, { type: 'LineString', coordinates: [1, 2] }],
      ]),
      { as: 'line', diameterUnit: 'in', skipInvalid: true },
    );
    expect(causes(summary)).toEqual([
      expect.stringMatching(/^2: duplicate code P-1-2, which row 1/),
      expect.stringMatching(/^3: a line needs from 2/),
      expect.stringMatching(/^4: has no position/),
      expect.stringMatching(/^5: has points where a line is needed/),
      expect.stringMatching(/^6: .* not well formed/),
    ]);
    const lines = await city.lines();
    expect(pick(lines, 'code', 'diameterMm')).toEqual([
      ['P-1', 102],
      ['P-1-2', 102],
    ]);
    expect(lines[1].points).toEqual([
      { lat: 31.9, lng: 35.92 },
      { lat: 32, lng: 35.93 },
    ]);
  });
});

describe('a position that cannot be right', () => {
  test.each([
    ['swapped, off the earth', '106.8,-6.2', /not on the earth.*swapped/],
    ['swapped', '35.91,31.95', /100 km from the existing network.*swapped/],
    ['in metres', '3538000,775000', /metres.*--crs/],
    ['never recorded', '0,0', /never recorded/],
    ['with a lost sign', '-31.95,35.91', /signs.*--allow-far/],
  ])('is refused with its likely cause: %s', async (_, position, cause) => {
    await city.import('a.csv', valveRows(3));
    const summary = await city.import('b.csv', `code,lat,lng\nV-1,${position}`);
    expect(causes(summary)).toEqual([expect.stringMatching(cause)]);
  });

  test('stands out from the other rows of a first file', async () => {
    const file = `${valveRows(8)}\nV-1,35.91,31.95`;
    expect(causes(await city.import('a.csv', file))).toEqual([
      expect.stringMatching(/^10: .* from the other rows.*swapped/),
    ]);
    const allowed = await city.import('a.csv', file, { allowFar: true });
    expect(counts(allowed)).toEqual({ added: 9 });
  });

  test('can be put right after a first file that was swapped throughout', async () => {
    await city.import('a.csv', 'code,lng,lat\nV-1,31.95,35.91');
    const right = 'code,lat,lng\nV-1,31.95,35.91';
    expect(causes(await city.import('b.csv', right))).toEqual([
      expect.stringContaining('--allow-far'),
    ]);
    await city.import('b.csv', right, { allowFar: true });
    expect(pick(await city.assets(), 'lat', 'lng')).toEqual([[31.95, 35.91]]);
  });

  test('is noticed when the network is only lines', async () => {
    const line = 'code,wkt\nP-1,"LINESTRING (35.9 31.9, 35.91 31.9)"';
    await city.import('a.csv', line, { as: 'line' });
    const summary = await city.import('b.csv', 'code,lat,lng\nV-1,35.9,31.9');
    expect(causes(summary)).toEqual([expect.stringContaining('swapped')]);
  });
});

describe('zones', () => {
  const outlines = geoJson([
    [{ name: 'Town' }, square(35, 31, 0.4)],
    [{ name: 'Market' }, square(35.1, 31.1, 0.1)],
    [{ name: 'Town' }, square(35.5, 31, 0.1)],
  ]);
  const valves =
    'code,lng,lat\nV-1,35.3,31.3\nV-2,35.15,31.15\nV-3,35.55,31.05\nV-4,35.45,31.05';
  const byOutline = { zone: undefined };

  test('a row takes the smallest outline around it, and a zone may have several', async () => {
    const zones = await city.import('z.json', outlines, { as: 'zone' });
    expect(counts(zones)).toEqual({ added: 2 });
    expect(causes(await city.import('a.csv', valves, byOutline))).toEqual([
      expect.stringMatching(/^5: lies outside every zone.*--default-zone/),
    ]);
    await city.import('a.csv', valves, { ...byOutline, defaultZone: 'south' });
    expect(pick(await city.assets(), 'zoneId').flat()).toEqual([
      'Town',
      'Market',
      'Town',
      'south',
    ]);
  });

  test('a line takes the zone at its middle, or else at an end', async () => {
    await city.import('z.json', outlines, { as: 'zone' });
    await city.import(
      'a.csv',
      'code;wkt\nP-1;LINESTRING (35.05 31.15, 35.25 31.15)\nP-2;LINESTRING (35.49 31.3, 35.39 31.3)',
      { as: 'line', ...byOutline },
    );
    expect(pick(await city.lines(), 'zoneId')).toEqual([['Market'], ['Town']]);
  });

  test('a list of names renames a zone and keeps its outline', async () => {
    await city.import('z.json', outlines, { as: 'zone' });
    const again = await city.import('z.json', outlines, { as: 'zone' });
    const names = await city.import('z.csv', 'id,name\nMarket,السوق', {
      as: 'zone',
    });
    expect([again, names].map(counts)).toEqual([
      { unchanged: 2 },
      { changed: 1 },
    ]);
    expect(await listZones(city.store)).toContainEqual({
      id: 'Market',
      name: 'السوق',
    });
    await city.import('a.csv', 'code,lng,lat\nV-2,35.15,31.15', byOutline);
    expect(pick(await city.assets(), 'zoneId')).toEqual([['Market']]);
  });

  test('an outline goes to the zone that already has its id or name', async () => {
    await city.import('z.csv', 'id,zone_name\nm,Market\ntown,Old town', {
      as: 'zone',
    });
    const before = await listZones(city.store);
    await city.import('z.json', outlines, { as: 'zone' });
    expect(await listZones(city.store)).toEqual(before);
    await city.import('a.csv', valves, { ...byOutline, skipInvalid: true });
    expect(pick(await city.assets(), 'zoneId').flat()).toEqual([
      'town',
      'm',
      'town',
    ]);
  });

  test('an outline too detailed for phones is refused', async () => {
    const outline = square(35, 31, 0.1);
    outline.coordinates[0].splice(1, 0, ...Array(50_000).fill([35.01, 31]));
    const summary = await city.import(
      'z.json',
      geoJson([[{ name: 'Town' }, outline]]),
      { as: 'zone' },
    );
    expect(causes(summary)).toEqual([
      expect.stringMatching(/"Town".*Simplify/),
    ]);
  });

  test('a name with a comma gives an id without one', async () => {
    await city.import('z.csv', 'name\n"Market, east"', { as: 'zone' });
    expect(await listZones(city.store)).toContainEqual({
      id: 'Market east',
      name: 'Market, east',
    });
  });

  test('a column names a zone by id or name, and --zone fills its gaps', async () => {
    const summary = await city.import(
      'a.csv',
      'code,zone,lat,lng\nV-1,SOUTH,1,2\nV-2,,1,2\nV-3,east,1,2',
      { skipInvalid: true },
    );
    expect(pick(await city.assets(), 'zoneId')).toEqual([['south'], ['north']]);
    expect(causes(summary)).toEqual([
      expect.stringMatching(/^4: zone "east" does not exist/),
    ]);
    await expect(
      city.import('a.csv', valves, { zone: 'east' }),
    ).rejects.toThrow('waterops zone add');
  });
});

test('a condition that no row meets is answered with what the column holds', async () => {
  const file = 'code,kind,lat,lng\nV-1,Gate,1,2\nV-2,Air,1,2\nV-3,Gate,1,2';
  await expect(
    city.import('a.csv', file, { where: [['kind', 'gate']] }),
  ).rejects.toThrow('"kind" holds "Gate", "Air".');
});
