import {
  existsSync,
  mkdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { SphericalMercator } from '@mapbox/sphericalmercator';
import { VectorTile } from '@mapbox/vector-tile';
import {
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import { basemapOfferSchema, basemapStyle } from '@waterops/domain';
import { PbfReader } from 'pbf';
import { publicData } from '../../../scripts/public-data';
import { basemapRoutes, openBasemap, planTown } from '../../src';
import { townTiles } from '../../src/demo/townTiles';
import { outcome } from '../support/client';
import { scratchFolder } from '../support/database';
import { MINUTE } from '../support/items';
import { startTestServer } from '../support/testServer';
import { tileTypes, writeOneTileFile } from './oneTileFile';

const realBasemaps = join(publicData, 'basemaps');
const withRealData = existsSync(realBasemaps) ? test : test.skip;
const scratchFile = name => join(scratchFolder(), name);

async function serve(options, generated = undefined) {
  const plugins = [basemapRoutes(await openBasemap(options, generated))];
  const server = await startTestServer({ plugins });
  const client = await server.signIn('inspector');
  const token = client.grant.mapToken;
  const get = path =>
    fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
  const bytes = async path =>
    Buffer.from(await (await get(path)).arrayBuffer());
  const offer = basemapOfferSchema.parse((await client.call('/basemap')).body);
  return { server, client, token, get, bytes, offer };
}

const oneTile = (type, metadata = {}, maxZoom = 0) =>
  writeOneTileFile(scratchFile('one.pmtiles'), {
    type,
    tile: Buffer.from('the tile'),
    metadata,
    maxZoom,
  });

function styleFile(sources, layers) {
  const file = scratchFile('style.json');
  const glyphs = 'https://fonts.example/{fontstack}/{range}.pbf';
  writeFileSync(file, JSON.stringify({ version: 8, glyphs, sources, layers }));
  return file;
}

function expectValidStyles(tiles) {
  for (const scheme of ['light', 'dark']) {
    for (const language of ['en', 'ar']) {
      const style = basemapStyle(tiles, { scheme, language }, 'https://a.test');
      expect(validateStyleMin(style)).toEqual([]);
    }
  }
}

/** The style's layers that find something in the tile at a place. */
async function layersDrawn({ offer: { tiles }, bytes }, [lng, lat], zoom) {
  const { minX, minY } = new SphericalMercator().xyz(
    [lng, lat, lng, lat],
    zoom,
  );
  const { layers } = new VectorTile(
    new PbfReader(
      await bytes(`/basemap/tiles/${tiles.id}/${zoom}/${minX}/${minY}`),
    ),
  );
  return tiles.layers.light.en
    .filter(layer => {
      const features = layers[layer['source-layer']];
      const { filter } = featureFilter(layer.filter, 'filter');
      return Array.from({ length: features?.length }).some((_, index) =>
        filter({ zoom }, features.feature(index)),
      );
    })
    .map(({ id }) => id.replace('basemap-', ''));
}

const townLayers = expect.arrayContaining([
  'green',
  'buildings',
  'minor-roads',
  'major-roads',
  'road-names',
]);

describe('the offer', () => {
  test('is empty by default, and leaves a valid plain style', async () => {
    const { offer, get } = await serve({});
    expect(offer).toEqual({
      tiles: null,
      mapboxToken: null,
      mapboxStyle: null,
    });
    expectValidStyles(null);
    expect((await get('/basemap/tiles/raster-z0/0/0/0')).status).toBe(404);
  });

  test("gives phones Mapbox's streets with a token, unless told to use our tiles", async () => {
    const mapboxToken = 'pk.abc.def';
    expect((await serve({ mapboxToken })).offer).toMatchObject({
      mapboxToken,
      mapboxStyle: 'mapbox://styles/mapbox/streets-v12',
    });
    expect(
      (await serve({ mapboxToken, phoneBasemap: 'own' })).offer,
    ).toMatchObject({ mapboxToken, mapboxStyle: null });
  });

  test('never holds a secret Mapbox token, nor repeats one', async () => {
    const refusal = await openBasemap({ mapboxToken: 'sk.hidden' }).catch(
      String,
    );
    expect(refusal).toMatch(/must be a public one/);
    expect(refusal).not.toMatch(/hidden/);
  });
});

describe('access', () => {
  test('needs a map token, which outlives the access token and opens nothing else', async () => {
    const { server, client, token } = await serve({
      basemap: oneTile(tileTypes.png),
    });
    const paths = [
      '/basemap',
      '/basemap/style.json?base=https://a.test',
      '/basemap/tiles/raster-z0/0/0/0',
      '/basemap/glyphs/Any/0-255.pbf',
    ];
    const outcomes = request =>
      Promise.all(paths.map(path => server.call(path, request).then(outcome)));
    server.advance(60 * MINUTE);

    expect(new Set(await outcomes({}))).toEqual(new Set(['401 unauthorized']));
    expect(new Set(await outcomes({ token }))).toEqual(new Set(['200']));
    expect((await server.call('/sync', { token })).status).toBe(401);
    await server.change(client, { active: false });
    expect(new Set(await outcomes({ token }))).toEqual(
      new Set(['403 not_activated']),
    );
  });
});

describe('a PMTiles file', () => {
  test('of raster tiles is served with its credit as text, no deeper than can be saved', async () => {
    const attribution = '<a href="x" onclick="y">&copy; Survey &amp; Lands</a>';
    const { offer, get } = await serve({
      basemap: oneTile(tileTypes.png, { attribution }, 19),
    });
    expect(offer.tiles).toMatchObject({
      type: 'raster',
      maxZoom: 17,
      attribution: '© Survey & Lands',
    });
    expectValidStyles(offer.tiles);

    const tile = path => get(`/basemap/tiles/${offer.tiles.id}/${path}`);
    const found = await tile('0/0/0');
    expect(found.headers.get('content-type')).toBe('image/png');
    expect(await found.text()).toBe('the tile');
    const others = ['3/1/1', '20/0/0', '1/2/0', '1/-1/0', '99/0/0', 'a/b/c'];
    expect(
      await Promise.all(others.map(async path => (await tile(path)).status)),
    ).toEqual([204, 204, 400, 400, 400, 400]);
  });

  withRealData.each([
    ['monaco-protomaps', [7.422, 43.735], '© OpenStreetMap'],
    [
      'wedel-openmaptiles',
      [9.725, 53.592],
      '© OpenMapTiles © OpenStreetMap contributors',
    ],
  ])('%s has a style that finds its streets', async (name, place, credit) => {
    const served = await serve({
      basemap: join(realBasemaps, `${name}.pmtiles`),
    });
    const { tiles } = served.offer;
    expect(tiles.attribution).toBe(credit);
    expectValidStyles(tiles);
    expect(await layersDrawn(served, place, tiles.maxZoom)).toEqual(townLayers);
  });

  test('that cannot be drawn stops the server from starting, and says why', async () => {
    const text = scratchFile('notes.pmtiles');
    writeFileSync(text, 'not tiles '.repeat(50));
    const cut = oneTile(tileTypes.png);
    truncateSync(cut, readFileSync(cut).length - 1);
    const cases = [
      [scratchFile('absent.pmtiles'), /absent.pmtiles.*no such file/],
      [text, /notes.pmtiles is not a usable PMTiles file/],
      [cut, /cut short/],
      [oneTile(tileTypes.avif), /not MVT, PNG, JPEG or WebP/],
      [oneTile(tileTypes.mvt), /--basemap-style/],
    ];
    for (const [basemap, reason] of cases) {
      await expect(openBasemap({ basemap })).rejects.toThrow(reason);
    }
  });
});

describe("one's own style", () => {
  const source = { type: 'vector', url: 'https://tiles.example/city.json' };
  const layer = {
    id: 'a',
    type: 'fill',
    source: 'city',
    'source-layer': 'lots',
  };

  test('is pointed at this server alone, and names the font of asset codes', async () => {
    const { offer, get } = await serve({
      basemap: oneTile(tileTypes.mvt),
      basemapStyle: styleFile({ city: source }, [layer]),
    });
    expectValidStyles(offer.tiles);
    const text = await (
      await get('/basemap/style.json?base=https://water.test')
    ).text();
    expect(JSON.parse(text).layers.at(-1)['source-layer']).toBe('lots');
    expect(text).toContain('"text-font":["Noto Sans Regular"]');
    expect(new Set(text.match(/https:\/\/[^/]+/g))).toEqual(
      new Set(['https://water.test']),
    );
  });

  test('is refused when invalid, or when it needs other tiles', async () => {
    const basemap = oneTile(tileTypes.mvt);
    const refusal = (sources, layers) =>
      openBasemap({ basemap, basemapStyle: styleFile(sources, layers) }).catch(
        String,
      );
    expect(await refusal({}, [layer])).toMatch(/source "city" not found/);
    expect(await refusal({ city: source, hills: source }, [layer])).toMatch(
      /one source/,
    );
    await expect(openBasemap({ basemapStyle: 'a.json' })).rejects.toThrow(
      'needs --basemap',
    );
  });
});

describe('glyphs', () => {
  const glyphIds = bytes =>
    new PbfReader(bytes).readFields((_tag, ids, stacks) => {
      stacks.readMessage((tag, _stack, stack) => {
        if (tag === 3) {
          stack.readMessage((field, _glyph, glyph) => {
            if (field === 1) {
              ids.push(glyph.readVarint());
            }
          });
        }
      });
    }, []);

  test('cover codes, and Arabic as it is joined', async () => {
    const { bytes } = await serve({});
    for (const letter of 'V-7éش\ufeb7\ufefb') {
      const start = letter.codePointAt(0) & ~255;
      const range = `Noto Sans Regular/${start}-${start + 255}.pbf`;
      expect(glyphIds(await bytes(`/basemap/glyphs/${range}`))).toContain(
        letter.codePointAt(0),
      );
    }
  });

  test("come from one's own folder first, and from nowhere outside it", async () => {
    const parent = scratchFolder();
    const folder = join(parent, 'fonts');
    mkdirSync(join(folder, 'City Sans'), { recursive: true });
    writeFileSync(join(folder, 'City Sans/0-255.pbf'), 'own');
    writeFileSync(join(parent, '9-9.pbf'), 'outside');
    const { bytes, get } = await serve({ basemapGlyphs: folder });

    const own = await bytes('/basemap/glyphs/Missing,City Sans/0-255.pbf');
    expect(String(own)).toBe('own');
    const arabic = await bytes('/basemap/glyphs/City Sans/1536-1791.pbf');
    expect(glyphIds(arabic)).toContain('ش'.codePointAt(0));
    expect((await get('/basemap/glyphs/..%2F/9-9.pbf')).status).toBe(204);
    await expect(
      openBasemap({ basemapGlyphs: scratchFolder() }),
    ).rejects.toThrow('has no glyphs');
  });
});

test("the demo's tiles hold its streets, blocks and names", async () => {
  const served = await serve({}, townTiles(planTown(1_500)));
  expectValidStyles(served.offer.tiles);
  expect(await layersDrawn(served, [36.453, 31.453], 15)).toEqual(townLayers);
});
