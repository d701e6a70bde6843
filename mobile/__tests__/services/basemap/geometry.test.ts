import fc from 'fast-check';
import { everywhereBut } from '../../../src/services/basemap/rectangles';
import { listTiles, planArea } from '../../../src/services/basemap/tileGrid';

const source = {
  id: 'test',
  bounds: [0, 0, 1, 1],
  minZoom: 0,
  maxZoom: 17,
  bytesPerTile: 100,
};
// Just inside one tile of zoom 10, which holds 4 ** 7 tiles of zoom 17.
const ONE_TILE = [0.0001, 0.0001, 0.3515, 0.3515];

test('tiles are counted from zoom 10 to 17, and refused above 20,000', () => {
  expect(planArea(ONE_TILE, source)).toMatchObject({
    tileCount: 21_845,
    problem: 'tooLarge',
  });
  const shallower = planArea(ONE_TILE, { ...source, maxZoom: 16 });
  expect(shallower).toMatchObject({
    tileCount: 5_461,
    estimatedBytes: 546_100,
    problem: null,
  });
  expect(new Set(listTiles(shallower).map(String)).size).toBe(5_461);
});

test('a source that stops before zoom 10 is saved at its deepest level', () => {
  expect(planArea(ONE_TILE, { ...source, maxZoom: 8 })).toMatchObject({
    minZoom: 8,
    tileCount: 1,
  });
});

test('an area that the basemap does not reach is refused', () => {
  expect(planArea([5, 5, 5.01, 5.01], source).problem).toBe('offBasemap');
});

test('the mask covers each unsaved place once, and no saved one', () => {
  const step = fc.integer({ min: 0, max: 8 });
  const area = fc
    .tuple(step, step, step, step)
    .map(([x, y, width, height]) => [x, y, x + width, y + height]);
  fc.assert(
    fc.property(fc.array(area), step, step, (areas, x, y) => {
      const holds = ([west, south, east, north]) =>
        west <= x && x < east && south <= y && y < north;
      const strips = everywhereBut(areas).geometry.coordinates.map(([ring]) => [
        ...ring[0],
        ...ring[2],
      ]);
      expect(strips.filter(holds)).toHaveLength(areas.some(holds) ? 0 : 1);
    }),
    { seed: 6, numRuns: 300 },
  );
});
