import { arcgisToGeoJSON } from '@terraformer/arcgis';
import type { LooseFeature } from './features';
import { FileProblem } from './source';

interface EsriField {
  name: string;
  type?: string;
  domain?: { codedValues?: { code: unknown; name: string }[] } | null;
}

interface EsriFeature {
  attributes?: Record<string, unknown>;
  geometry?: object | null;
}

export interface EsriJson {
  geometryType?: string;
  spatialReference?: { wkid?: number; latestWkid?: number; wkt?: string };
  fields?: EsriField[];
  exceededTransferLimit?: boolean;
}

/** Below this, Esri's numbers are EPSG's. */
const FIRST_ESRI_CODE = 32_768;

export function isEsriJson(json: EsriJson): boolean {
  return Boolean(json.geometryType ?? json.spatialReference);
}

export function esriCrs({ spatialReference }: EsriJson): string | undefined {
  const { wkid, latestWkid: code = wkid, wkt } = spatialReference ?? {};
  if (!code) {
    return wkt && String(wkt);
  }
  return `${code < FIRST_ESRI_CODE ? 'EPSG' : 'ESRI'}:${code}`;
}

/** Gives coded values and dates as ArcGIS shows them. */
export function esriFeatureReader({
  fields = [],
  exceededTransferLimit,
}: EsriJson): (feature: EsriFeature) => LooseFeature {
  if (exceededTransferLimit) {
    throw new FileProblem(
      'The file holds only a part of its layer, since the ArcGIS server cut it short (exceededTransferLimit). Export the whole layer.',
    );
  }
  const dates = fields.filter(({ type }) => type === 'esriFieldTypeDate');
  const coded = fields.flatMap(({ name, domain }) => {
    const words = domain?.codedValues?.map(
      one => [one.code, one.name] as const,
    );
    return words ? { name, words: new Map(words) } : [];
  });
  return ({ attributes: properties = {}, geometry }) => {
    for (const { name } of dates) {
      const value = properties[name];
      properties[name] = typeof value === 'number' ? new Date(value) : value;
    }
    for (const { name, words } of coded) {
      properties[name] = words.get(properties[name]) ?? properties[name];
    }
    const shape = arcgisToGeoJSON({ ...geometry, spatialReference: undefined });
    // Copied, since the library closes a ring with the very array that starts it.
    return {
      properties,
      geometry: shape.type && JSON.parse(JSON.stringify(shape)),
    };
  };
}
