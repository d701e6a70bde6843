import { esriCrs, esriFeatureReader, isEsriJson } from './esriJson';
import type { EsriJson } from './esriJson';
import { featureSource } from './features';
import type { LooseFeature } from './features';
import { splitList } from './jsonPieces';
import { FileProblem, readingAs, readWhole, textDecoder } from './source';
import type { ReadOptions, Source } from './source';

interface LooseGeoJson extends LooseFeature {
  type?: unknown;
  /** Dropped from the standard, and still written by GIS programs. */
  crs?: { properties?: { name?: unknown; code?: unknown } } | null;
}

function declaredCrs({ crs }: LooseGeoJson): string | undefined {
  const { name, code } = crs?.properties ?? {};
  const text = code ? `EPSG:${code}` : JSON.stringify(crs);
  return crs ? String(name ?? text) : undefined;
}

async function parseFeatures(bytes: Buffer): Promise<Source> {
  const decode = textDecoder({});
  const { rest, pieces } = splitList(bytes, 'features');
  const json: LooseGeoJson & EsriJson = JSON.parse(decode(rest)) ?? {};
  function* features<T>(
    convert: (feature: T) => LooseFeature,
  ): Generator<LooseFeature[]> {
    for (const piece of pieces) {
      yield JSON.parse(`[${decode(piece)}]`).map(convert);
    }
  }
  if (json.type === 'Feature') {
    return { ...(await featureSource([[json]])), crs: declaredCrs(json) };
  }
  if (pieces.length > 0 && isEsriJson(json)) {
    const source = await featureSource(features(esriFeatureReader(json)));
    return { ...source, crs: esriCrs(json) };
  }
  if (pieces.length > 0 && json.type) {
    const source = await featureSource(features<LooseFeature>(one => one));
    return { ...source, crs: declaredCrs(json) };
  }
  throw new FileProblem(
    'The file is not a GeoJSON FeatureCollection or Feature, nor an Esri feature set.',
  );
}

export async function readJson(
  path: string,
  options: ReadOptions,
): Promise<Source> {
  const bytes = await readWhole(path);
  const utf8 = options.encoding
    ? Buffer.from(textDecoder(options)(bytes))
    : bytes;
  return readingAs('GeoJSON or Esri JSON', () => parseFeatures(utf8));
}
