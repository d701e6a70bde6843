import { openNodeDriver } from '../../drivers/nodeDriver';
import {
  headersSentTo,
  mapboxState,
  resetMapboxOffline,
  telemetrySettings,
} from '../../native/fakes/mapboxOffline';
import {
  addArea,
  currentAreas,
  removeArea,
  resumeArea,
} from '../../../src/services/basemap/downloads';
import { packs } from '../../../src/services/basemap/packs';
import { readAreas } from '../../../src/services/basemap/records';
import { renderer } from '../../../src/services/basemap/renderer';
import { planArea } from '../../../src/services/basemap/tileGrid';
import { openDatabase } from '../../../src/services/database';

jest.mock('@rnmapbox/maps', () => require('../../native/fakes/mapboxOffline'));
jest.mock('../../../src/config', () => ({ serverUrl: 'https://water.test' }));

const BBOX = [35.9, 31.94, 35.92, 31.96];
const LOOK = { scheme: 'light', language: 'en' };
const tiles = {
  id: 'protomaps-z15',
  type: 'vector',
  bounds: [35, 31, 37, 33],
  minZoom: 0,
  maxZoom: 15,
  bytesPerTile: 1_000,
  attribution: '',
  layers: { light: { en: [] } },
};
const own = { tiles, mapboxToken: 'pk.a', mapboxStyle: null };
const hosted = { ...own, mapboxStyle: 'mapbox://styles/mapbox/streets-v12' };

let ports;
let freeBytes;

const area = async (id = 'a') =>
  (await currentAreas(ports.db)).find(stored => stored.id === id);
const pack = (id = 'a') => mapboxState.packs.get(id);
const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1_000);

async function arrive(completed, required, id = 'a') {
  pack(id).receive(completed, required);
  await wait(1);
}

async function resume(id = 'a') {
  void resumeArea(ports, id);
  await wait(0);
}

async function begin(offer, id = 'a') {
  await renderer.authorise(offer, 'map-token');
  await addArea(ports, id, 'Centre', planArea(BBOX, renderer.sourceOf(offer)));
  await resume(id);
}

beforeEach(async () => {
  resetMapboxOffline();
  freeBytes = 1e9;
  ports = {
    db: await openDatabase(await openNodeDriver(':memory:')),
    packs,
    disk: { freeBytes: async () => freeBytes },
    onChange() {},
  };
  jest.useFakeTimers();
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  await ports.db.close();
});

describe.each([
  ["Mapbox's streets", hosted, { isLegacy: false, maxZoom: 17 }],
  ["the server's own tiles", own, { isLegacy: true, maxZoom: 15 }],
])('an area of %s', (_name, offer, { isLegacy, maxZoom }) => {
  test('is saved only when its last resource has come', async () => {
    await begin(offer);
    expect(pack()).toMatchObject({
      isLegacy,
      options: {
        minZoom: 10,
        maxZoom,
        bounds: [BBOX.slice(0, 2), BBOX.slice(2)],
      },
    });
    await arrive(0, 0);
    await arrive(999, 1_000);
    expect(await area()).toMatchObject({ state: 'downloading', done: 999 });

    await arrive(1_000, 1_000);
    expect(await area()).toMatchObject({
      state: 'saved',
      bytes: 1_000_000,
      downloadedAt: expect.any(String),
    });
  });

  test('pauses when nothing arrives, and resumes the same pack', async () => {
    await begin(offer);
    const begun = pack();
    await arrive(40, 100);
    await wait(30);
    expect(await area()).toMatchObject({ state: 'retrying', done: 40 });
    expect(begun.active).toBe(false);

    await resume();
    await arrive(100, 100);
    expect((await area()).state).toBe('saved');
    expect(pack()).toBe(begun);
  });

  test('that the library gives up stops reading as downloading, and is tried again', async () => {
    await begin(offer);
    await arrive(40, 100);
    pack().fail('HTTP status code 502');
    await wait(1);
    expect(await area()).toMatchObject({
      state: 'retrying',
      cause: isLegacy ? '' : 'HTTP status code 502',
    });

    await wait(2);
    await arrive(100, 100);
    expect(await area()).toMatchObject({ state: 'saved', cause: undefined });
  });

  test('that keeps failing is left for Resume in the end', async () => {
    await begin(offer);
    await wait(3_600);
    expect((await area()).state).toBe('interrupted');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('that finished unheard is found to be whole', async () => {
    await begin(offer);
    Object.assign(pack(), { completed: 9, required: 9 });
    await wait(30);
    expect(await area()).toMatchObject({ state: 'saved', done: 9 });
  });

  test('stops below 200 MB free, and stays stopped until there is room', async () => {
    await begin(offer);
    freeBytes = 199e6;
    await arrive(10, 100);
    await resume();
    expect((await area()).state).toBe('noSpace');
    expect(pack().active).toBe(false);

    freeBytes = null;
    await resume();
    await arrive(100, 100);
    expect((await area()).state).toBe('saved');
  });

  test('is cancelled without harm to an overlapping one', async () => {
    await begin(offer, 'kept');
    await arrive(100, 100, 'kept');
    await begin(offer);
    await arrive(10, 100);

    const removal = removeArea(ports, await area());
    await resume();
    await wait(1);
    await removal;
    expect([...mapboxState.packs.keys()]).toEqual(['kept']);
    expect(await readAreas(ports.db)).toMatchObject([
      { id: 'kept', state: 'saved' },
    ]);
  });
});

test('a download that an earlier run of the app began does not read as under way', async () => {
  await addArea(ports, 'old', 'Old', planArea(BBOX, tiles));
  expect((await area('old')).state).toBe('interrupted');
});

test('an area over the limit is refused before any pack is made', async () => {
  const plan = planArea([35, 31, 36, 32], renderer.sourceOf(hosted));
  await expect(addArea(ports, 'a', 'Huge', plan)).rejects.toThrow('tooLarge');
  expect(await readAreas(ports.db)).toEqual([]);
});

test("the map token goes only to our server's basemap, and follows a renewal", async () => {
  await renderer.authorise(own, 'first');
  await renderer.authorise(own, 'second');
  const { style } = renderer.styleOf(own, LOOK, true);

  for (const url of [style.glyphs, style.sources.basemap.tiles[0]]) {
    expect(headersSentTo(url)).toEqual({ Authorization: 'Bearer second' });
  }
  for (const host of ['api.mapbox.com', 'water.test.example', 'waterxtest']) {
    expect(headersSentTo(`https://${host}/basemap/tiles`)).toEqual({});
  }
  expect(mapboxState.accessToken).toBe('pk.a');
  expect(telemetrySettings).toEqual([false]);
});

test('with no token the phone says so and gives Mapbox none, and a blank style needs no network', async () => {
  const nothing = { tiles: null, mapboxToken: null, mapboxStyle: null };
  await renderer.authorise(nothing, 'map-token');
  expect(mapboxState.accessToken).toBeNull();
  expect(renderer.problemOf(nothing)).toBe('missingToken');
  expect(renderer.problemOf(own)).toBeNull();
  expect(JSON.stringify(renderer.styleOf(nothing, LOOK, false))).not.toMatch(
    /https?:|mapbox:/,
  );
});

test('codes over raster tiles use the bundled glyphs', () => {
  const raster = { ...own, tiles: { ...tiles, type: 'raster' } };
  expect(renderer.styleOf(raster, LOOK, false).style.glyphs).toMatch(/^asset:/);
});
