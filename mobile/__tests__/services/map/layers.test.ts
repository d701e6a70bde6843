import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { networkLayers } from '../../../src/services/map/layers';
import { namePlace } from '../../../src/services/map/zoneShapes';
import { darkTheme, lightTheme } from '../../../src/theme/palette';

const basemap = { blankColour: '#eeeeee', labelFont: ['Sans'] };

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s layers follow the style specification', (_name, theme) => {
  const layers = networkLayers(theme, basemap);
  const empty = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  };
  const sources = Object.fromEntries(
    layers.map(({ source }) => [source, empty]),
  );
  expect(validateStyleMin({ version: 8, sources, layers })).toEqual([]);
});

test('no source feeds both text and anything else, so a missing font hides only text', () => {
  const layers = networkLayers(lightTheme, basemap);
  const isText = layer => Boolean(layer.layout?.['text-field']);
  const textSources = layers.filter(isText).map(({ source }) => source);
  const dependent = layers.filter(
    layer =>
      textSources.includes(layer.source) &&
      (!isText(layer) || layer.layout['icon-image']),
  );
  expect(textSources).not.toEqual([]);
  expect(dependent).toEqual([]);
});

test('a zone is named inside its largest part, also when that is hollow', () => {
  const ring = (west, south, east, north) => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const islet = [ring(20, 0, 21, 1)];
  const hollow = [ring(0, 0, 10, 10), ring(1, 1, 6, 9)];
  expect(namePlace([islet, hollow])).toEqual([8, 5]);
  expect(namePlace([[]])).toBeUndefined();
});
