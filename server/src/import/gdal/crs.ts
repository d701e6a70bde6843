import { quoted } from '../problems';
import { FileProblem } from '../readers/source';

const DEGREES = /CRS:?84$|^EPSG:(4326|4979)$/i;
const NUMBERED = /(EPSG|ESRI)(?:[:/][\d.]*)?[:/](\d+)$/i;
const WKT = /^(GEOGCS|PROJCS|COMPD_CS|(GEOG|PROJ|BOUND|COMPOUND)CRS)\[/;
const WKT_OF_DEGREES = /^GEOGCRS\["WGS 84".*ID\["EPSG",4326\]\]$/s;

/** The ways in which a definition can make PROJ open a file: as a parameter, or inside a PROJ string. */
const NAMES_A_FILE =
  /PARAMETERFILE|GEOIDMODEL|PROJ4_GRIDS|[[(]\s*["“]PROJ[ -]|(\bproj|\binit|grids)\s*=/i;
/** The PROJ string that GDAL writes into Web Mercator's definition. */
const WEB_MERCATOR = /"\+proj=merc( +\+\w+(=(@null|m|[\d.]+))?){1,20} *"\]/g;

export const CRS_ADVICE =
  'Give its EPSG code, such as --crs EPSG:32636, or save the file as EPSG:4326 in a GIS.';

export function unknownCrs(crs: string): FileProblem {
  return new FileProblem(
    `The coordinate system ${quoted(crs)} is not known. ${CRS_ADVICE}`,
  );
}

/** Must pass before GDAL sees any definition that came in a file. */
export function checkSelfContained(definition: string): void {
  const text = definition.replace(/[\0\r\n]/g, '').replace(WEB_MERCATOR, '');
  if (NAMES_A_FILE.test(text)) {
    throw new FileProblem(
      "The file's coordinate system refers to another file or holds a PROJ string, which is not allowed. Save the file as EPSG:4326 in a GIS.",
    );
  }
}

/** The system as GDAL is to be told it. None if it is WGS 84 longitude and latitude already. */
export function systemToConvert(
  given: string | undefined,
  declared: string | undefined,
): string | undefined {
  const text = given ?? declared ?? '';
  const [, authority, code] = NUMBERED.exec(text) ?? [];
  const crs = code ? `${authority.toUpperCase()}:${code}` : text;
  if (!crs || DEGREES.test(crs) || WKT_OF_DEGREES.test(crs)) {
    return undefined;
  }
  // GDAL would take any other text for the name of a file or an address.
  if (!code && !WKT.test(crs) && !given?.startsWith('+proj=')) {
    throw unknownCrs(crs);
  }
  if (!given) {
    checkSelfContained(crs);
  }
  return crs.startsWith('+') ? `${crs} +type=crs` : crs;
}
