import { encodePoints, rulerAt, toPoint, toPosition } from '@waterops/domain';
import { hitsAt } from '../../../src/services/map/hits';
import {
  closerOn,
  metresPerPixel,
  nextWindow,
  withinZoomLimit,
} from '../../../src/services/map/viewport';
import { asset, CENTRE, viewAt } from './network';

const ZOOM = 17;
const NOTHING = {
  markers: [],
  clusters: [],
  dots: [],
  lines: [],
  selected: [],
  pins: [],
};

function pixelsAway(east, north = 0) {
  const metres = metresPerPixel(CENTRE, ZOOM);
  return toPoint(
    rulerAt(CENTRE).offset(toPosition(CENTRE), east * metres, north * metres),
  );
}

describe('a tap', () => {
  test('reaches what is under a thumb, nearest first', () => {
    const markers = [
      asset('EDGE', pixelsAway(-24)),
      asset('FAR', pixelsAway(40)),
      asset('NEAR', pixelsAway(3)),
    ];
    const across = (code, north) => ({
      code,
      points: encodePoints([pixelsAway(-900, north), pixelsAway(900, north)]),
    });
    expect(
      hitsAt(CENTRE, ZOOM, {
        ...NOTHING,
        markers,
        lines: [across('PAST', 40), across('UNDER', 20)],
      }),
    ).toMatchObject({
      assets: [{ code: 'NEAR' }, { code: 'EDGE' }],
      lines: [{ code: 'UNDER' }],
    });
  });

  test('means a cluster only when that is nearer than any marker', () => {
    const drawn = {
      ...NOTHING,
      markers: [asset('V-1', pixelsAway(20))],
      clusters: [{ ...pixelsAway(-20), count: 5 }],
    };
    expect(hitsAt(pixelsAway(-4), ZOOM, drawn, []).cluster.count).toBe(5);
    expect(hitsAt(pixelsAway(4), ZOOM, drawn, []).cluster).toBeUndefined();
  });

  test('reaches the selected asset once, whether it is drawn, filtered out or in a cluster', () => {
    const selected = [asset('V-1')];
    for (const beneath of [
      { markers: selected },
      {},
      { clusters: [{ ...CENTRE, count: 2 }] },
    ]) {
      expect(
        hitsAt(CENTRE, ZOOM, { ...NOTHING, ...beneath, selected }),
      ).toMatchObject({ assets: selected, cluster: undefined });
    }
  });

  test('reaches a pin by its head', () => {
    const drawn = { ...NOTHING, pins: [{ ...CENTRE, id: 'leak' }] };
    expect(hitsAt(pixelsAway(0, 40), ZOOM, drawn).pins).toHaveLength(1);
    expect(hitsAt(pixelsAway(0, -20), ZOOM, drawn).pins).toEqual([]);
  });
});

test('a small pan loads nothing, and a long one or a new cluster level does', () => {
  const loaded = nextWindow(undefined, viewAt(CENTRE, ZOOM));
  expect(nextWindow(loaded, viewAt(pixelsAway(150, 150), ZOOM))).toBe(loaded);
  expect(nextWindow(loaded, viewAt(CENTRE, ZOOM + 2))).toBe(loaded);
  expect(nextWindow(loaded, viewAt(pixelsAway(600), ZOOM))).not.toBe(loaded);

  const clustered = nextWindow(undefined, viewAt(CENTRE, 14));
  expect(nextWindow(clustered, viewAt(CENTRE, 14.9))).toBe(clustered);
  expect(nextWindow(clustered, viewAt(CENTRE, 15)).levelsOut).toBeNull();
});

test('the camera closes in on a cluster, however spread or tight it is', () => {
  const view = viewAt(CENTRE, 12.5);
  const spot = [CENTRE.lng, CENTRE.lat, CENTRE.lng, CENTRE.lat];
  expect(closerOn(view.bbox, view).zoom).toBe(13);
  expect(closerOn(spot, view)).toEqual({ centre: CENTRE, zoom: 17 });
  expect(withinZoomLimit({ bounds: spot })).toEqual({
    centre: CENTRE,
    zoom: 17,
  });
});
