import { pipeline } from 'node:stream/promises';
import { geoJSONToWkt } from 'betterknown';
import { stringify } from 'csv-stringify/sync';
import type { Options } from 'csv-stringify/sync';
import type { Reader, Store } from '../store/types';
import type { ExportFormat, ExportSubject } from './choices';
import { columnsOf, readPages } from './datasets';
import { guardFormulas } from './formulaGuard';

type Encoder = (
  reader: Reader,
  subject: ExportSubject,
) => AsyncGenerator<string>;

export const csvOptions: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n\t;]/,
  cast: { boolean: String, string: guardFormulas },
};

async function* asCsv(
  reader: Reader,
  subject: ExportSubject,
): AsyncGenerator<string> {
  const isLines = subject === 'lines';
  const columns = [...columnsOf(subject), ...(isLines ? ['geometry'] : [])];
  // Without the byte-order mark, Excel reads Arabic in the system's code page.
  yield stringify([columns], { ...csvOptions, bom: true });
  for await (const page of readPages(reader, subject)) {
    const records = page.map(({ properties, geometry }) =>
      isLines
        ? { ...properties, geometry: geoJSONToWkt(geometry) }
        : properties,
    );
    yield stringify(records, { ...csvOptions, columns });
  }
}

async function* asGeoJson(
  reader: Reader,
  subject: ExportSubject,
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const page of readPages(reader, subject)) {
    const features = page.map(row =>
      JSON.stringify({ type: 'Feature', ...row }),
    );
    yield separator + features.join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

const encoders: Record<ExportFormat, Encoder> = {
  csv: asCsv,
  geojson: asGeoJson,
};

/** Writes the records as they stood at one moment, as fast as `output` takes them. */
export function exportRecords(
  store: Store,
  subject: ExportSubject,
  format: ExportFormat,
  output: NodeJS.WritableStream,
): Promise<void> {
  return store.read(reader =>
    pipeline(encoders[format](reader, subject), output),
  );
}
