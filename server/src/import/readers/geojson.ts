import { featureSource } from './features';
import type { LooseFeature } from './features';
import { decodeText, readingAs } from './source';
import type { ReadOptions, Source } from './source';

interface LooseGeoJson extends LooseFeature {
  type?: unknown;
  features?: unknown;
  /** Dropped from the standard, and still written by GIS programs. */
  crs?: { properties?: { name?: unknown; code?: unknown } } | null;
}

function declaredCrs({ crs }: LooseGeoJson): string | undefined {
  const { name, code } = crs?.properties ?? {};
  return crs ? String(name ?? `EPSG:${code}`) : undefined;
}

export async function readGeoJson(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<Source> {
  const text = decodeText(bytes, options);
  const json = await readingAs<LooseGeoJson | null>('GeoJSON', () =>
    JSON.parse(text),
  );
  const features = json?.type === 'Feature' ? [json] : json?.features;
  if (!json || json.type === undefined || !Array.isArray(features)) {
    throw new Error('The file is not a GeoJSON FeatureCollection or Feature.');
  }
  return featureSource(features, declaredCrs(json));
}
