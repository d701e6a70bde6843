import { foldForSearch } from './text';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/;
const PART = '(\\d+(?:\\.\\d+)?)';
const SEXAGESIMAL = new RegExp(
  `^([nsew+-])?\\s*${PART}\\s*°?` +
    `(?:(?:[°:]|\\s)\\s*${PART}\\s*'?` +
    `(?:(?:[':]|\\s)\\s*${PART}\\s*"?)?)?\\s*([nsew])?$`,
);
// Most likely a latitude and a longitude typed into one field.
const FRACTION_BEFORE_LAST_PART = /\.\d+\D+\d/;
const LONGEST_COORDINATE = 40;

export type Axis = 'lat' | 'lng';

const hemisphereSigns: Record<Axis, Record<string, number | undefined>> = {
  lat: { n: 1, s: -1, '+': 1, '-': -1 },
  lng: { e: 1, w: -1, '+': 1, '-': -1 },
};

function plainSpelling(typed: string): string {
  return foldForSearch(typed).replace(/[,٫،]/g, '.');
}

/** Reads a number in either script, with a decimal point or comma. NaN if it is none. */
export function parseDecimal(typed: string): number {
  const text = plainSpelling(typed);
  return DECIMAL.test(text) ? Number(text) : NaN;
}

/**
 * Reads one coordinate, as a decimal or in degrees, minutes and seconds.
 * NaN if it is neither, or names a hemisphere of the other axis.
 */
export function parseCoordinate(typed: string, axis: Axis): number {
  const decimal = parseDecimal(typed);
  if (!Number.isNaN(decimal) || typed.length > LONGEST_COORDINATE) {
    return decimal;
  }
  // Keyboards and word processors put look-alikes in place of the three signs.
  const text = plainSpelling(typed)
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"');
  const parts = SEXAGESIMAL.exec(text);
  if (!parts || FRACTION_BEFORE_LAST_PART.test(text)) {
    return NaN;
  }
  const [, before, degrees, minutes = '0', seconds = '0', after] = parts;
  if ((before && after) || Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const sign = hemisphereSigns[axis][before ?? after ?? '+'] ?? NaN;
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign * Number(magnitude.toFixed(9));
}
