import { pipeline } from 'node:stream/promises';
import { guardFormulas } from '@waterops/domain';
import { geoJSONToWkt } from 'betterknown';
import { stringify } from 'csv-stringify/sync';
import type { Options } from 'csv-stringify/sync';
import type { Reader, Store } from '../store/types';
import { ATTRIBUTE_PREFIX } from './choices';
import type { ExportFormat, ExportOptions, ExportSubject } from './choices';
import { attributeHeadings, columnsOf, readPages } from './datasets';

type Encoder = (
  reader: Reader,
  subject: ExportSubject,
  options: ExportOptions,
) => AsyncGenerator<string>;

export const csvOptions: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n\t;]/,
  cast: {
    boolean: String,
    string: guardFormulas,
    object: ids => Object.values(ids).join(' '),
  },
};

async function* asCsv(
  reader: Reader,
  subject: ExportSubject,
  options: ExportOptions,
): AsyncGenerator<string> {
  const columns = columnsOf(subject);
  const wkt = subject === 'lines' ? ['geometry'] : [];
  const headings = await attributeHeadings(reader, subject);
  const header = [
    ...columns,
    ...wkt,
    ...headings.map(heading => ATTRIBUTE_PREFIX + heading),
  ];
  // Without the byte-order mark, Excel reads Arabic in the system's code page.
  yield stringify([header], { ...csvOptions, bom: true });
  for await (const page of readPages(reader, subject, options)) {
    const records = page.map(({ properties, geometry }) => {
      const attributes = new Map(Object.entries(properties.attributes ?? {}));
      return [
        ...columns.map(column => properties[column]),
        ...wkt.map(() => geoJSONToWkt(geometry)),
        ...headings.map(heading => attributes.get(heading)),
      ];
    });
    yield stringify(records, csvOptions);
  }
}

async function* asGeoJson(
  reader: Reader,
  subject: ExportSubject,
  options: ExportOptions,
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const page of readPages(reader, subject, options)) {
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
  options: ExportOptions,
  output: NodeJS.WritableStream,
): Promise<void> {
  return store.read(reader =>
    pipeline(encoders[options.format](reader, subject, options), output),
  );
}
