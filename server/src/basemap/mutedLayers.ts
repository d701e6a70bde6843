import { BASEMAP_FONT, BASEMAP_SOURCE } from '@waterops/domain';
import type {
  BasemapLayer,
  BasemapLook,
  BasemapScheme,
} from '@waterops/domain';
import { vocabularies } from './vocabularies';
import type { Selection, Vocabulary } from './vocabularies';

// No strong red, green, blue or amber: those belong to the network.
const palettes = {
  light: {
    ground: '#f1eee7',
    town: '#eceae6',
    field: '#e7e9d9',
    green: '#dae5d2',
    water: '#c9dbe2',
    building: '#e0ddd7',
    street: '#ffffff',
    kerb: '#d9d5cd',
    label: '#626970',
    halo: '#f8f7f4',
  },
  dark: {
    ground: '#161d21',
    town: '#1a2226',
    field: '#1a2420',
    green: '#1b2a24',
    water: '#1c303a',
    building: '#222b30',
    street: '#313c43',
    kerb: '#12181b',
    label: '#97a3ab',
    halo: '#141a1e',
  },
} satisfies Record<BasemapScheme, object>;

type Properties = Record<string, unknown>;

/** Pixels at zoom 11, 15 and 19. */
type Widths = [number, number, number];

const widths = {
  path: [0, 0.6, 4],
  minorRoad: [0.2, 4.5, 48],
  majorRoad: [1.2, 8, 72],
  waterway: [1, 7, 80],
} satisfies Record<string, Widths>;

function layer(
  id: string,
  type: string,
  { sourceLayer, filter }: Selection,
  rest: Properties,
): BasemapLayer {
  return {
    id: `basemap-${id}`,
    type,
    source: BASEMAP_SOURCE,
    'source-layer': sourceLayer,
    filter,
    ...rest,
  };
}

function fill(id: string, what: Selection, colour: string): BasemapLayer {
  return layer(id, 'fill', what, { paint: { 'fill-color': colour } });
}

function stroke(
  id: string,
  what: Selection,
  colour: string,
  [far, middle, near]: Widths,
  edge = 0,
): BasemapLayer {
  const stops = [11, far, 15, middle + edge, 19, near + edge];
  return layer(id, 'line', what, {
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': colour,
      'line-width': ['interpolate', ['exponential', 1.8], ['zoom'], ...stops],
    },
  });
}

function vectorLayers(
  what: Vocabulary,
  { scheme, language }: BasemapLook,
): BasemapLayer[] {
  const colours = palettes[scheme];
  const label = (
    id: string,
    selection: Selection,
    zooms: Properties,
    layout: Properties,
  ): BasemapLayer =>
    layer(id, 'symbol', selection, {
      ...zooms,
      layout: {
        'text-field': [
          'coalesce',
          ['get', `name:${language}`],
          ['get', 'name'],
        ],
        'text-font': [BASEMAP_FONT],
        'text-size': 12,
        ...layout,
      },
      paint: {
        'text-color': colours.label,
        'text-halo-color': colours.halo,
        'text-halo-width': 1.5,
      },
    });
  // Beside the street, since a main runs down its middle.
  const alongLine = {
    'symbol-placement': 'line',
    'symbol-spacing': 140,
    'text-offset': [0, -1],
  };
  return [
    {
      id: 'basemap-ground',
      type: 'background',
      paint: { 'background-color': colours.ground },
    },
    fill('town', what.town, colours.town),
    fill('fields', what.fields, colours.field),
    fill('green', what.green, colours.green),
    fill('water', what.water, colours.water),
    stroke('waterways', what.waterways, colours.water, widths.waterway),
    fill('buildings', what.buildings, colours.building),
    stroke('paths', what.paths, colours.street, widths.path),
    stroke('minor-kerbs', what.minorRoads, colours.kerb, widths.minorRoad, 1.5),
    stroke('major-kerbs', what.majorRoads, colours.kerb, widths.majorRoad, 2),
    stroke('minor-roads', what.minorRoads, colours.street, widths.minorRoad),
    stroke('major-roads', what.majorRoads, colours.street, widths.majorRoad),
    label('waterway-names', what.waterways, { minzoom: 14 }, alongLine),
    label('road-names', what.roadNames, { minzoom: 15 }, alongLine),
    label('place-names', what.places, { maxzoom: 16 }, { 'text-size': 14 }),
  ];
}

function rasterLayers({ scheme }: BasemapLook): BasemapLayer[] {
  const brightness =
    scheme === 'dark'
      ? { 'raster-brightness-max': 0.4 }
      : { 'raster-brightness-min': 0.25 };
  return [
    {
      id: 'basemap-raster',
      type: 'raster',
      source: BASEMAP_SOURCE,
      paint: { 'raster-saturation': -0.6, ...brightness },
    },
  ];
}

/** The built-in style: quiet, so that the network is what the eye finds. */
export function mutedLayers(
  schema: keyof typeof vocabularies | 'raster',
  look: BasemapLook,
): BasemapLayer[] {
  return schema === 'raster'
    ? rasterLayers(look)
    : vectorLayers(vocabularies[schema], look);
}
