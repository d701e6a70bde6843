import { outputOf } from './run';
import type { RunOptions } from './run';

export interface Layer {
  name: string;
  count: number;
  hasGeometry: boolean;
  crs?: string;
  /** What the format calls its numbering of rows, such as OBJECTID. */
  idColumn: string;
}

const NO_CRS = /^(\(unknown\)|\w+\["Undefined )/;

function layerOf(description: string): Layer {
  const part = (pattern: RegExp): string | undefined =>
    pattern.exec(description)?.[1];
  const crs = part(/^(?:Layer SRS WKT|SRS WKT \(.*\)):\n(.*(?:\n .*)*)/m);
  return {
    name: description.split('\n', 1)[0],
    count: Number(part(/^Feature Count: (\d+)/m)),
    hasGeometry: part(/^Geometry.*: (.*)/m) !== 'None',
    crs: crs && NO_CRS.test(crs) ? undefined : crs,
    idColumn: part(/^FID Column = (.+)/m) ?? 'FID',
  };
}

export async function layersOf(
  file: string,
  run: RunOptions,
): Promise<Layer[]> {
  const listing = await outputOf(
    'ogrinfo',
    ['-ro', '-so', '-al', '-noextent', '-nomd', file],
    run,
  );
  return listing
    .split(/^Layer name: /m)
    .slice(1)
    .map(layerOf);
}
