import { z } from 'zod';
import type { Bbox } from './geometry';

export const offlineLimits = {
  minZoom: 10,
  maxZoom: 17,
  tilesPerArea: 20_000,
  freeBytesMin: 200_000_000,
} as const;

/** The font that the server always has glyphs for. */
export const BASEMAP_FONT = 'Noto Sans Regular';
export const BASEMAP_SOURCE = 'basemap';

/** What shows where there is no basemap. */
export const blankColours = { light: '#e9edef', dark: '#0d1316' } as const;

const layersSchema = z.array(
  z.looseObject({ id: z.string(), type: z.string() }),
);
const layersByLanguage = z.object({ en: layersSchema, ar: layersSchema });

const ownTilesSchema = z.object({
  id: z
    .string()
    .describe('Tiles saved under one id cannot stand in for those of another.'),
  type: z.enum(['vector', 'raster']),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  minZoom: z.int(),
  maxZoom: z.int(),
  bytesPerTile: z.number().describe('An average, for estimates.'),
  attribution: z.string().describe('Plain text.'),
  layers: z
    .object({ light: layersByLanguage, dark: layersByLanguage })
    .describe(`Style layers that draw the source "${BASEMAP_SOURCE}".`),
});

/** The answer to `GET /basemap`. */
export const basemapOfferSchema = z.object({
  tiles: ownTilesSchema.nullable(),
  mapboxToken: z.string().nullable(),
  mapboxStyle: z
    .string()
    .nullable()
    .describe('When given, phones draw this in place of the tiles.'),
});

export type BasemapOffer = z.infer<typeof basemapOfferSchema>;
export type OwnTiles = z.infer<typeof ownTilesSchema>;
export type BasemapLayer = z.infer<typeof layersSchema>[number];
export type BasemapScheme = keyof OwnTiles['layers'];
export type BasemapLanguage = keyof z.infer<typeof layersByLanguage>;

export interface BasemapLook {
  scheme: BasemapScheme;
  language: BasemapLanguage;
}

interface TileSourceSpec {
  type: OwnTiles['type'];
  tiles: string[];
  bounds: Bbox;
  minzoom: number;
  maxzoom: number;
  tileSize?: number;
}

/** The part of the style specification that a basemap uses. */
export interface BasemapStyle {
  version: 8;
  glyphs: string;
  sources: Record<string, TileSourceSpec>;
  layers: BasemapLayer[];
}

export function tileTemplate(baseUrl: string, tilesId: string): string {
  return `${baseUrl}/basemap/tiles/${tilesId}/{z}/{x}/{y}`;
}

/** A style that loads with no network: only its tiles and glyphs come from `baseUrl`. */
export function basemapStyle(
  tiles: OwnTiles | null,
  { scheme, language }: BasemapLook,
  baseUrl: string,
): BasemapStyle {
  const blank: BasemapStyle = {
    version: 8,
    glyphs: `${baseUrl}/basemap/glyphs/{fontstack}/{range}.pbf`,
    sources: {},
    layers: [
      {
        id: 'basemap-blank',
        type: 'background',
        paint: { 'background-color': blankColours[scheme] },
      },
    ],
  };
  if (!tiles) {
    return blank;
  }
  const source: TileSourceSpec = {
    type: tiles.type,
    tiles: [tileTemplate(baseUrl, tiles.id)],
    bounds: tiles.bounds,
    minzoom: tiles.minZoom,
    maxzoom: tiles.maxZoom,
    ...(tiles.type === 'raster' && { tileSize: 256 }),
  };
  return {
    ...blank,
    sources: { [BASEMAP_SOURCE]: source },
    layers: [...blank.layers, ...tiles.layers[scheme][language]],
  };
}
