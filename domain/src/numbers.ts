import { diameterInput, turnsInput } from './inputs';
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

export const diameterUnits = ['mm', 'cm', 'in'] as const;
export type DiameterUnit = (typeof diameterUnits)[number];

/** A typed quantity: its value (null if none was given), or why it has none. */
export type Quantity =
  | { value: number | null; problem?: undefined }
  | { value?: undefined; problem: 'invalid' }
  /** Such as "1,000", which is a thousand in some countries and one in others. */
  | { value?: undefined; problem: 'ambiguous'; candidates: number[] };

const MILLIMETRES: Record<DiameterUnit, number> = { mm: 1, cm: 10, in: 25.4 };
const LONGEST_QUANTITY = 30;
const DIAMETER =
  /^(?:(?<nominal>dn|od)|[ø⌀φ])?\s*(?<amount>.*?)\s*(?:(?<mm>mm|مم|ملم)|(?<inches>["”“]|′′|''|in\.?|inch|inches|بوصه|انش))?$/s;
const TURNS_WORD = /\s*(turns?|لفه|لفات|دوره|دورات)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const GROUPED = /^([1-9]\d{0,2})([.,،٬' ])(\d{3})((?!\2)[.,٫]\d+)?$/;

/** `1½` becomes `1 1/2`. */
function withPlainFractions(typed: string): string {
  const spaced = typed.replace(/(\S)([¼-¾⅛-⅞])/, '$1 $2');
  return foldForSearch(spaced.normalize('NFKC')).replace('⁄', '/');
}

function parseFraction(text: string): number {
  const [, whole = '0', above, below] = FRACTION.exec(text) ?? [];
  return Number(whole) + Number(above) / Number(below);
}

function parseGrouped(text: string): number {
  const [, thousands, , units, decimals = ''] = GROUPED.exec(text) ?? [];
  return thousands ? parseDecimal(thousands + units + decimals) : NaN;
}

/** Chooses among the ways to read one text. A GIS writes 0 for "not recorded". */
function onlyReading(
  readings: number[],
  input: typeof diameterInput | typeof turnsInput,
): Quantity {
  const candidates = readings.filter(
    reading => reading > 0 && input.safeParse(reading).success,
  );
  if (candidates.length > 1) {
    return { problem: 'ambiguous', candidates };
  }
  return candidates.length === 1 || readings.includes(0)
    ? { value: candidates[0] ?? null }
    : { problem: 'invalid' };
}

/** Whole millimetres, from `110`, `DN110`, `4"` or `1 1/2 in`. A unit beside the number outranks `bareUnit`. */
export function parseDiameter(
  typed: string,
  bareUnit: DiameterUnit = 'mm',
): Quantity {
  if (typed.length > LONGEST_QUANTITY) {
    return { problem: 'invalid' };
  }
  const parts = DIAMETER.exec(withPlainFractions(typed) || '0');
  const { nominal, amount = '', mm, inches } = parts?.groups ?? {};
  const metricUnit = nominal || mm ? 'mm' : bareUnit;
  const unit = inches ? 'in' : metricUnit;
  // In millimetres, "100/80" is a reducer's two sizes.
  const fraction = unit === 'in' ? parseFraction(amount) : NaN;
  const sizes = [parseGrouped(amount), parseDecimal(amount), fraction]
    .map(reading => reading * MILLIMETRES[unit])
    .map(size => (size < 1 ? size : Math.round(size)));
  return onlyReading(sizes, diameterInput);
}

/** From `19`, `19,5`, `19½` or `1/4 turn`. */
export function parseTurns(typed: string): Quantity {
  if (typed.length > LONGEST_QUANTITY) {
    return { problem: 'invalid' };
  }
  const amount = (withPlainFractions(typed) || '0').replace(TURNS_WORD, '');
  const decimal = parseDecimal(amount);
  // An eighth of a turn has three decimals, so "1.125" is not in thousands.
  const grouped = String(decimal) === amount ? NaN : parseGrouped(amount);
  return onlyReading([grouped, decimal, parseFraction(amount)], turnsInput);
}
