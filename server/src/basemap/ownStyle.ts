import { readFile } from 'node:fs/promises';
import { BASEMAP_FONT, BASEMAP_SOURCE } from '@waterops/domain';
import type { BasemapLayer, OwnTiles } from '@waterops/domain';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Draws nothing. A phone saves only the fonts that the style names, and asset codes need this one. */
const codeFontLayer: BasemapLayer = {
  id: 'basemap-code-font',
  type: 'symbol',
  source: BASEMAP_SOURCE,
  'source-layer': 'waterops-none',
  layout: { 'text-field': '{code}', 'text-font': [BASEMAP_FONT] },
};

function layersOf(
  style: StyleSpecification,
  tileType: OwnTiles['type'],
): BasemapLayer[] {
  const [fault] = validateStyleMin(style);
  if (fault) {
    throw new Error(fault.message);
  }
  const sources = Object.values(style.sources);
  if (sources.length !== 1 || sources[0].type !== tileType) {
    throw new Error(`It must have one source, of type "${tileType}".`);
  }
  const layers = style.layers.map(layer => ({
    ...layer,
    id: `basemap-own-${layer.id}`,
    ...('source' in layer && { source: BASEMAP_SOURCE }),
  }));
  return tileType === 'vector' ? [codeFontLayer, ...layers] : layers;
}

/**
 * The layers of an administrator's style, pointed at the served tiles. Its
 * own addresses are dropped, so that a device asks no other host for anything.
 */
export async function readOwnLayers(
  path: string,
  tileType: OwnTiles['type'],
): Promise<BasemapLayer[]> {
  try {
    return layersOf(JSON.parse(await readFile(path, 'utf8')), tileType);
  } catch (cause) {
    throw new Error(
      `${path} is not a usable map style. ${(cause as Error).message}`,
    );
  }
}
