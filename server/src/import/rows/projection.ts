import { readFileSync } from 'node:fs';
import proj4 from 'proj4';
import type { Position } from '@waterops/domain';
import { quoted, RowProblem } from '../problems';

/** Turns a file's x and y into longitude and latitude. */
export type Projection = (position: Position) => Position;

const LONGITUDE_LATITUDE = /(CRS:?84|EPSG\D.*\b4326)$|^EPSG:4326$/i;
const EPSG_CODE = /EPSG(?:[:/][\d.]*)?[:/](\d+)$/i;
const DATUM_SHIFT = /\+(towgs84|nadgrids)=[^@]\S*/;
const BASE_SYSTEM =
  /SPHEROID\["[^"]*",([\d.]+),([\d.]+).*?"(\d+)"\]\](?:,PROJECTION|$)/;
const WGS84_RADIUS = 6378137;
/** These have the radius of WGS 84, yet lie 20 to 330 m from it. */
const DISPLACED_DATUM =
  /DATUM\["(D_)?(Israel|IG05|GGRS|Greek|Vietnam|Kuwait.Utility)/i;
/** Beside PROJ, proj4 puts these from 70 m to a continent out: as a .prj names them, and as EPSG does. */
const MISPLACED = [
  /D_Belge_1972|Segara\w*_NEIEZ|Brazil_Mercator|1949_New_Zealand_Map|Stereographic_North_Pole|JTSK_Krovak"/,
  /Nuku_Hiva|Indian_1975|Midway_1961|IG05_12_Intermediate|Kalianpur_1937|\/ Krovak"/,
];
/** The South African grids count west and south. */
const SOUTH_ORIENTED = 'wsu';
/** proj4's type for a datum that it cannot relate to WGS 84. */
const NO_DATUM = 5;
const CRS_ADVICE = 'Give its EPSG code, such as --crs EPSG:32636.';

/** About a millimetre: the digits beyond are noise that every device would have to download. */
export function rounded([lng, lat]: number[]): Position {
  return [Math.round(lng * 1e8) / 1e8, Math.round(lat * 1e8) / 1e8];
}

function definitionOf(crs: string): { wkt: string; definition: string } {
  const code = EPSG_CODE.exec(crs)?.[1];
  if (!code) {
    return { wkt: crs, definition: crs };
  }
  // The index is 40 MB, so it stays out of the bundle and one entry is read.
  const entry: { proj4: string; wkt: string } = JSON.parse(
    readFileSync(require.resolve(`epsg-index/s/${code}.json`), 'utf8'),
  );
  // Many of the index's shifts are over 100 m wrong, or need grid files, so proj4's own are used.
  const [, radius, flattening, base] = BASE_SYSTEM.exec(entry.wkt) ?? [];
  const definition = entry.proj4.replace(
    DATUM_SHIFT,
    `+datum=EPSG_${base} +a=${radius} +rf=${flattening}`,
  );
  return { wkt: entry.wkt, definition };
}

function parseCrs(crs: string): {
  wkt: string;
  system: InstanceType<typeof proj4.Proj>;
} {
  try {
    const { wkt, definition } = definitionOf(crs);
    return { wkt, system: new proj4.Proj(definition) };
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
  const { wkt, system } = parseCrs(crs);
  // Left unshifted, a local datum puts every valve up to hundreds of metres off.
  const isLocal = system.a !== WGS84_RADIUS || DISPLACED_DATUM.test(crs);
  const isUnshifted = isLocal && system.datum.datum_type === NO_DATUM;
  if (isUnshifted || MISPLACED.some(names => names.test(wkt))) {
    throw new Error(
      `The coordinate system ${quoted(crs)} has a datum or grid that cannot be safely converted to WGS 84. ${CRS_ADVICE} If that is refused too, save the file as EPSG:4326 in a GIS.`,
    );
  }
  const converter = proj4(system, proj4.WGS84);
  const isGrid = !system.names.includes('longlat');
  return ([x, y]) => {
    if (isGrid && Math.abs(x) <= 180 && Math.abs(y) <= 180) {
      throw new RowProblem(
        `x ${x}, y ${y} is too small for ${quoted(crs)}. If these are degrees, give --crs EPSG:4326`,
      );
    }
    return rounded(converter.forward([x, y], system.axis === SOUTH_ORIENTED));
  };
}
