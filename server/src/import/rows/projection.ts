import { readFileSync } from 'node:fs';
import proj4 from 'proj4';
import type { Position } from '@waterops/domain';
import { quoted } from '../problems';

/** Turns a file's x and y into longitude and latitude. */
export type Projection = (position: Position) => Position;

const LONGITUDE_LATITUDE = /(CRS:?84|EPSG\D.*\b4326)$|^EPSG:4326$/i;
const EPSG_CODE = /EPSG(?:[:/][\d.]*)?[:/](\d+)$/i;
const WGS84_RADIUS = 6378137;
/** proj4's type for a datum that it cannot relate to WGS 84. */
const NO_DATUM = 5;
const CRS_ADVICE = 'Give its EPSG code, such as --crs EPSG:32636.';

/** About a millimetre: the digits beyond are noise that every device would have to download. */
export function rounded([lng, lat]: number[]): Position {
  return [Math.round(lng * 1e8) / 1e8, Math.round(lat * 1e8) / 1e8];
}

function definitionOf(crs: string): string {
  const code = EPSG_CODE.exec(crs)?.[1];
  if (!code) {
    return crs;
  }
  // The index is 40 MB, so it stays out of the bundle and one entry is read.
  const entry: { proj4: string | null; wkt: string } = JSON.parse(
    readFileSync(require.resolve(`epsg-index/s/${code}.json`), 'utf8'),
  );
  // Grid files are not shipped; the WKT gives the same shift as parameters.
  return entry.proj4 && !/nadgrids=[^@]/.test(entry.proj4)
    ? entry.proj4
    : entry.wkt;
}

function parseCrs(crs: string): InstanceType<typeof proj4.Proj> {
  try {
    return new proj4.Proj(definitionOf(crs));
  } catch {
    throw new Error(
      `The coordinate system ${quoted(crs)} is not known. ${CRS_ADVICE}`,
    );
  }
}

/** None where coordinates are longitude and latitude already. */
export function projectionFrom(
  crs: string | undefined,
): Projection | undefined {
  if (!crs || LONGITUDE_LATITUDE.test(crs)) {
    return undefined;
  }
  const system = parseCrs(crs);
  // Left unshifted, a local datum puts every valve up to hundreds of metres off.
  if (system.datum.datum_type === NO_DATUM && system.a !== WGS84_RADIUS) {
    throw new Error(
      `The coordinate system ${quoted(crs)} does not say how its datum relates to WGS 84. ${CRS_ADVICE} If that is refused too, save the file as EPSG:4326 in a GIS.`,
    );
  }
  const converter = proj4(system, proj4.WGS84);
  return position => rounded(converter.forward(position));
}
