import { boundsOf, isOffNormal } from '@waterops/domain';
import fc from 'fast-check';
import {
  assetsIn,
  drawnAssets,
  drawnLines,
  homeBounds,
  linesIn,
} from '../../../src/services/database/map';
import {
  boxOf,
  cellAt,
  pixelOf,
} from '../../../src/services/database/map/grid';
import { windowFor } from '../../../src/services/map/viewport';
import {
  asset,
  CENTRE,
  codesOf,
  command,
  deviceWith,
  line,
  LOCKED_OUT,
  planOf,
  streetGrid,
  viewAt,
} from './network';

const SEEDED = { seed: 20260101, numRuns: 60 };
const FILTERS = ['valve', 'well', 'open', 'closed', 'unknown'];

const between = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map(value => value / 1e6);
/** Mostly metres to streets apart, and sometimes a day's drive. */
const offset = fc.oneof(
  between(-0.002, 0.002),
  between(-0.03, 0.03),
  between(-1, 1),
);
const step = fc.record({ lat: offset, lng: offset });
const town = fc.oneof(
  fc.constantFrom({ lat: 0, lng: 0 }, CENTRE),
  fc.record({ lat: between(-75, 75), lng: between(-175, 175) }),
);
const state = {
  retired: fc.constantFrom(false, false, false, true),
  unsent: fc.constantFrom(null, null, null, 'pending', 'failed'),
};
const scene = fc
  .record({
    origin: town,
    look: step,
    zoom: between(3, 19),
    assets: fc.array(
      fc.record({
        ...state,
        at: step,
        type: fc.constantFrom('valve', 'well'),
        status: fc.constantFrom('open', 'closed', 'unknown'),
        kind: fc.constantFrom(null, null, 'washout', 'air'),
        normalStatus: fc.constantFrom(null, null, null, 'closed'),
        underMaintenance: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 20, maxLength: 200, size: 'max' },
    ),
    lines: fc.array(
      fc.record({
        ...state,
        steps: fc.array(step, { minLength: 2, maxLength: 4 }),
      }),
      {
        minLength: 20,
        maxLength: 60,
      },
    ),
  })
  .map(({ origin, look, zoom, assets, lines }) => {
    const place = ({ lat, lng }) => ({
      lat: origin.lat + lat,
      lng: origin.lng + lng,
    });
    return {
      view: viewAt(place({ lat: look.lat / 50, lng: look.lng / 50 }), zoom),
      assets: assets.map(({ at, ...fields }, n) =>
        asset(`V-${n}`, { ...place(at), ...fields }),
      ),
      waterLines: lines.map(({ steps, ...fields }, n) =>
        line(`L-${n}`, steps.map(place), fields),
      ),
    };
  });

function meets([west, south, east, north], points) {
  const bounds = boundsOf(points);
  return (
    bounds[0] <= east &&
    bounds[2] >= west &&
    bounds[1] <= north &&
    bounds[3] >= south
  );
}

function cellOf({ lat, lng }) {
  const [x, y] = pixelOf([lng, lat]).map(cellAt);
  return { lng: x, lat: y };
}

const placesOf = dots => dots.flatMap(({ positions }) => JSON.parse(positions));

function forAnyScene(check) {
  return fc.assert(
    fc.asyncProperty(
      scene,
      fc.subarray(FILTERS, { maxLength: 2 }),
      async (made, hidden) => {
        const { view: _view, ...tables } = made;
        const db = await deviceWith(tables);
        await check({ ...made, db, hidden });
        await db.close();
      },
    ),
    SEEDED,
  );
}

describe('anywhere on earth, at any zoom', () => {
  test('a rectangle gives the same assets and lines as looking at every one', () =>
    forAnyScene(async ({ db, view: { bbox }, assets, waterLines }) => {
      expect(codesOf(await assetsIn(db, bbox))).toEqual(
        codesOf(assets.filter(one => !one.retired && meets(bbox, [one]))),
      );
      const lines = codesOf(
        waterLines.filter(one => !one.retired && meets(bbox, one.points)),
      );
      expect(codesOf(await linesIn(db, bbox))).toEqual(lines);
      const drawn = await drawnLines(db, { box: boxOf(bbox), levelsOut: null });
      expect(codesOf(drawn.lines)).toEqual(expect.arrayContaining(lines));
    }));

  test('every unfiltered asset is drawn once, and no exception as a mere dot', () =>
    forAnyScene(async ({ db, view, assets, hidden }) => {
      const window = windowFor(view);
      const expected = assets.filter(
        one =>
          !one.retired &&
          meets(window.box.map(cellAt), [cellOf(one)]) &&
          !hidden.includes(one.type) &&
          !hidden.includes(one.status),
      );
      const { markers, clusters, dots } = await drawnAssets(db, window, hidden);

      const counted = clusters.reduce((sum, { count }) => sum + count, 0);
      expect(markers.length + counted + placesOf(dots).length).toBe(
        expected.length,
      );
      if (view.zoom >= 15) {
        expect(markers).toHaveLength(expected.length);
      }
      const exceptions = expected.filter(
        one => isOffNormal(one) || one.underMaintenance || one.unsent,
      );
      for (const one of exceptions) {
        const marker = markers.find(({ id }) => id === one.id);
        const isToldOf = marker
          ? Object.entries(marker).every(
              ([field, value]) =>
                ({ toVerify: false, ...one })[field] === value,
            )
          : clusters.some(
              cluster =>
                meets(cluster.bounds, [one]) &&
                (cluster.hasOffNormal || !isOffNormal(one)) &&
                (cluster.hasLocked || !one.underMaintenance) &&
                (!one.unsent ||
                  [one.unsent, 'failed'].includes(cluster.unsent)),
            );
        expect([one.code, isToldOf]).toEqual([one.code, true]);
      }
    }));
});

test('unsent work replaces the row beneath it, also when it moves or retires an asset', async () => {
  const db = await deviceWith({
    assets: [
      asset('CLOSING'),
      asset('CLOSING', { status: 'closed', unsent: 'pending' }),
      asset('LEAVING'),
      asset('LEAVING', { lat: 10, unsent: 'pending' }),
      asset('RETIRING'),
      asset('RETIRING', { retired: true, unsent: 'failed' }),
    ],
  });
  const { markers } = await drawnAssets(db, windowFor(viewAt(CENTRE, 17)), []);
  expect(markers).toMatchObject([
    { code: 'CLOSING', status: 'closed', unsent: 'pending' },
  ]);
});

describe('zoomed out', () => {
  const overview = windowFor(viewAt(CENTRE, 12));
  /** A step is 58 pixels. */
  const east = steps => ({ lng: CENTRE.lng + steps * 0.01 });
  const crowd = (count, fields = {}) =>
    Array.from({ length: count }, (_, n) =>
      asset(`C-${n}`, { ...east((n / count) * 8), ...fields }),
    );

  test('each exception stands by itself among the dots, unless it touches another', async () => {
    const db = await deviceWith({
      assets: [
        ...crowd(100),
        asset('BOUNDARY', { status: 'closed', normalStatus: 'closed' }),
        asset('SHUT', { ...east(1), status: 'closed' }),
        asset('DRAINING', { ...east(1.5), kind: 'washout' }),
        asset('LOCKED', { ...east(2), underMaintenance: true }),
        asset('DOUBTED', east(3)),
        asset('UNSENT', { ...east(4), unsent: 'pending' }),
        asset('STOPPED', { ...east(5), type: 'well', status: 'stopped' }),
        asset('PAIR-1', { ...east(7), status: 'closed' }),
        asset('PAIR-2', { ...east(7.1), underMaintenance: true }),
      ],
      commands: [
        command('DOUBTED', 'close', '2026-02-01T00:00:00.000Z', LOCKED_OUT),
      ],
    });
    const { markers, clusters, dots } = await drawnAssets(db, overview, []);

    expect(codesOf(markers)).toEqual([
      'DOUBTED',
      'DRAINING',
      'LOCKED',
      'SHUT',
      'STOPPED',
      'UNSENT',
    ]);
    expect(codesOf(markers.filter(one => one.toVerify))).toEqual(['DOUBTED']);
    expect(clusters).toMatchObject([
      { count: 2, hasOffNormal: true, hasLocked: true },
    ]);
    expect(placesOf(dots)).toHaveLength(101);

    const closed = await drawnAssets(db, overview, ['well', 'open', 'unknown']);
    expect(codesOf(closed.markers)).toEqual(['BOUNDARY', 'PAIR-1', 'SHUT']);
  });

  test('thousands of dots give way to the lines, and are thinned where none are drawn', async () => {
    const db = await deviceWith({
      assets: crowd(6_000),
      waterLines: streetGrid(2),
    });
    expect((await drawnAssets(db, overview, [])).dots).toEqual([]);
    const { dots } = await drawnAssets(db, overview, ['waterLine']);
    expect(placesOf(dots)).toHaveLength(2_000);
  });
});

describe('with more lines in view than are drawn one by one', () => {
  const overview = windowFor(viewAt(CENTRE, 11));

  function piecesOf(strokes) {
    const parents = new Map();
    const root = end => (parents.has(end) ? root(parents.get(end)) : end);
    for (const [from, to] of strokes) {
      if (root(`${from}`) !== root(`${to}`)) {
        parents.set(root(`${from}`), root(`${to}`));
      }
    }
    return new Set(strokes.map(([from]) => root(`${from}`))).size;
  }

  test('the mains and unsent lines stay whole, and street zoom leaves nothing out', async () => {
    const grid = streetGrid(60, row => ({ diameterMm: row % 10 ? 100 : 400 }));
    const draft = line('DRAFT', grid[1].points, { unsent: 'pending' });
    const db = await deviceWith({ waterLines: [...grid, draft] });

    expect(codesOf((await drawnLines(db, overview)).lines)).toEqual(
      codesOf([draft, ...grid.filter(one => one.diameterMm === 400)]),
    );
    const close = await drawnLines(db, { ...overview, levelsOut: null });
    expect(close.lines).toHaveLength(grid.length + 1);
  });

  test('a network of unknown diameters keeps its extent and stays in one piece', async () => {
    const grid = streetGrid(60, () => ({ diameterMm: null }));
    const db = await deviceWith({ waterLines: grid });
    const strokes = JSON.parse((await drawnLines(db, overview)).sketch);

    expect(strokes.length).toBeLessThan(grid.length / 10);
    expect(piecesOf(strokes)).toBe(1);
    const sketched = boundsOf(
      strokes.flat().map(([lng, lat]) => ({ lat, lng })),
    );
    boxOf(boundsOf(grid.flatMap(({ points }) => points))).forEach(
      (edge, side) =>
        expect(Math.abs(sketched[side] - edge)).toBeLessThan(
          18 * 2 ** overview.levelsOut,
        ),
    );
  });
});

test.each([17, 14, 9, 2])(
  'at zoom %d no query walks a whole table',
  async zoom => {
    const db = await deviceWith({
      assets: [asset('V-1')],
      waterLines: streetGrid(50),
    });
    const window = windowFor(viewAt(CENTRE, zoom));
    const steps = await planOf(db, async watched => {
      await drawnAssets(watched, window, ['well']);
      await drawnLines(watched, window);
      await assetsIn(watched, viewAt(CENTRE, zoom).bbox);
    });

    expect(
      steps.filter(detail => /^SEARCH .*ByPlace/.test(detail)).length,
    ).toBeGreaterThan(2);
    expect(
      steps.some(detail => /COVERING INDEX assetsWithTraits/.test(detail)),
    ).toBe(zoom < 15);
    expect(steps.filter(detail => /^SCAN \w+$/.test(detail))).toEqual([]);
  },
);

test('home is the zones of the user, or else all assets, or else the lines', async () => {
  const assets = [
    asset('N-1', { lat: 1, lng: 2 }),
    asset('N-2', { lat: 3, lng: 4 }),
    asset('N-3', { lat: 50, lng: 50, retired: true }),
    asset('S-1', { lat: -5, lng: -6, zoneId: 'south' }),
  ];
  const waterLines = [
    line('L-1', [
      { lat: 8, lng: 7 },
      { lat: 6, lng: 9 },
    ]),
  ];
  const db = await deviceWith({ assets, waterLines });

  expect(await homeBounds(db, ['north'])).toEqual([2, 1, 4, 3]);
  expect(await homeBounds(db, [])).toEqual([-6, -5, 4, 3]);
  expect(await homeBounds(db, ['east'])).toEqual([-6, -5, 4, 3]);
  expect(await homeBounds(await deviceWith({ waterLines }), [])).toEqual(
    [7, 6, 9, 8].map(edge => expect.closeTo(edge, 4)),
  );
  expect(await homeBounds(await deviceWith({}), [])).toBeNull();
});
