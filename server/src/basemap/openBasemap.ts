import { join } from 'node:path';
import type {
  BasemapLayer,
  BasemapLook,
  BasemapOffer,
  OwnTiles,
} from '@waterops/domain';
import { openGlyphs } from './glyphs';
import type { GlyphReader } from './glyphs';
import { mutedLayers } from './mutedLayers';
import type { BasemapOptions, MapboxOptions } from './options';
import { readOwnLayers } from './ownStyle';
import { openPmtilesFile } from './pmtilesFile';
import type { TileArchive } from './tileArchive';

export interface ServedBasemap {
  offer: BasemapOffer;
  archive: TileArchive | undefined;
  readGlyphs: GlyphReader;
}

const MAPBOX_STREETS = 'mapbox://styles/mapbox/streets-v12';

function mapboxOffer({
  mapboxToken,
  phoneBasemap,
}: MapboxOptions): Omit<BasemapOffer, 'tiles'> {
  if (!mapboxToken) {
    return { mapboxToken: null, mapboxStyle: null };
  }
  if (!/^pk\.[\w.-]+$/.test(mapboxToken)) {
    throw new Error(
      'The Mapbox token must be a public one, starting with "pk.", since every device receives it.',
    );
  }
  const mapboxStyle = phoneBasemap === 'own' ? null : MAPBOX_STREETS;
  return { mapboxToken, mapboxStyle };
}

async function styleFor(
  { schema, facts }: TileArchive,
  styleFile: string | undefined,
): Promise<(look: BasemapLook) => BasemapLayer[]> {
  if (styleFile) {
    const layers = await readOwnLayers(styleFile, facts.type);
    return () => layers;
  }
  if (schema === 'other') {
    throw new Error(
      'The basemap follows neither the Protomaps nor the OpenMapTiles schema. Give a style for it with --basemap-style.',
    );
  }
  return look => mutedLayers(schema, look);
}

async function describeTiles(
  archive: TileArchive,
  styleFile: string | undefined,
): Promise<OwnTiles> {
  const layersFor = await styleFor(archive, styleFile);
  const inScheme = (
    scheme: BasemapLook['scheme'],
  ): OwnTiles['layers']['light'] => ({
    en: layersFor({ scheme, language: 'en' }),
    ar: layersFor({ scheme, language: 'ar' }),
  });
  return {
    ...archive.facts,
    layers: { light: inScheme('light'), dark: inScheme('dark') },
  };
}

/** Checks every option now, so that a bad one stops the server from starting. */
export async function openBasemap(
  options: BasemapOptions,
  generated?: TileArchive,
): Promise<ServedBasemap> {
  const { basemap: file, basemapStyle, basemapGlyphs } = options;
  if (basemapStyle && !file) {
    throw new Error('--basemap-style needs --basemap.');
  }
  const mapbox = mapboxOffer(options);
  const readGlyphs = await openGlyphs([
    // Two folders up from this file in the sources, and beside the bundle once built.
    join(
      __dirname,
      __filename.endsWith('.ts') ? '../..' : '.',
      'assets/glyphs',
    ),
    ...(basemapGlyphs ? [basemapGlyphs] : []),
  ]);
  const archive = file ? await openPmtilesFile(file) : generated;
  try {
    const tiles = archive ? await describeTiles(archive, basemapStyle) : null;
    return { offer: { ...mapbox, tiles }, archive, readGlyphs };
  } catch (error) {
    await archive?.close?.();
    throw error;
  }
}
