import { wktToGeoJSON } from 'betterknown';
import { parseCoordinate, toLatinDigits } from '@waterops/domain';
import type { Axis } from '@waterops/domain';
import type { Columns } from '../columns';
import { missingColumn } from '../headings';
import type { ImportOptions } from '../options';
import { quoted, RowProblem } from '../problems';
import type { Layout, SourceRow } from '../readers/source';

export type GeometryOf = (row: SourceRow) => unknown;

const axisNames: Record<Axis, string> = { lat: 'latitude', lng: 'longitude' };

/** GDAL and PostGIS write a third number without the Z that the parser expects. */
const UNDECLARED_HEIGHT =
  /^((?:SRID=\d+;)?[a-z]+)(?<![zm])(?= ?\(+[^\s,()]+ [^\s,()]+ [^\s,()]+[,)])/i;

function readCoordinate(text: string | undefined, axis: Axis): number {
  if (!text) {
    throw new RowProblem(`has no ${axisNames[axis]}`);
  }
  const value = parseCoordinate(text, axis);
  if (Number.isNaN(value)) {
    throw new RowProblem(
      `${axisNames[axis]} ${quoted(text)} is not a coordinate. Write it like 31.95, with no thousands separator`,
    );
  }
  return value;
}

function readWkt(text = ''): unknown {
  const plain = toLatinDigits(text).replaceAll('٫', '.');
  try {
    return plain && wktToGeoJSON(plain.replace(UNDECLARED_HEIGHT, '$1 Z'));
  } catch {
    throw new RowProblem(
      `geometry ${quoted(text)} is not WKT, such as LINESTRING (35.91 31.95, 35.92 31.96)`,
    );
  }
}

/** Where each row's geometry is: in two columns, in one as WKT, or in the feature itself. */
export function geometrySource(
  source: Layout,
  { lat, lng, geometry }: Columns,
  { as: kind, map = {} }: ImportOptions,
): GeometryOf {
  if (lat !== undefined && lng !== undefined && !map.geometry) {
    return ({ cells }) => ({
      type: 'Point',
      coordinates: [
        readCoordinate(cells[lng], 'lng'),
        readCoordinate(cells[lat], 'lat'),
      ],
    });
  }
  if (geometry !== undefined) {
    return ({ cells }) => readWkt(cells[geometry]);
  }
  if (kind === 'zone' || (source.spatial && !map.lat && !map.lng)) {
    return row => row.geometry;
  }
  const wktOption = '--map geometry=COLUMN for WKT';
  throw missingColumn(
    'the position',
    source.columns,
    kind === 'line'
      ? `Use ${wktOption}.`
      : `Use --map lat=COLUMN --map lng=COLUMN, or ${wktOption}.`,
  );
}
