import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { networkLayers } from '../../../src/services/map/layers';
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
