import {
  diameterInput,
  foldForSearch,
  limits,
  parseDecimal,
} from '@waterops/domain';
import type { DiameterUnit } from '../options';
import { quoted, RowProblem } from '../problems';
import { isMissing } from './words';

const MILLIMETRES: Record<DiameterUnit, number> = { mm: 1, in: 25.4 };
const LONGEST_DIAMETER = 30;
const DIAMETER =
  /^(?:(?<nominal>dn|od)|[ø⌀φ])?\s*(?<amount>[\d.,٫/ e+-]+?)\s*(?:(?<mm>mm|مم|ملم)|(?<inches>["”“]|′′|''|in\.?|inch|inches|بوصه|انش))?$/;
const INCH_HEADING = /([^a-z]in|inch|inches|بوصه|انش)[.)\]]*$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9][.,]\d{3}$/;

/** `1½` becomes `1 1/2`. */
function plainSpelling(text: string): string {
  const spaced = text.replace(/(?<=\S)([¼-¾⅛-⅞])/, ' $1');
  return foldForSearch(spaced.normalize('NFKC')).replace('⁄', '/');
}

function amountIn(unit: DiameterUnit, amount: string): number {
  const fraction = unit === 'in' && FRACTION.exec(amount);
  if (!fraction) {
    return parseDecimal(amount);
  }
  const [, whole = '0', above, below] = fraction;
  return Number(whole) + Number(above) / Number(below);
}

/** The unit that a heading such as `Diameter (in)` gives its bare numbers. */
export function unitOfColumn(name: string): DiameterUnit {
  return INCH_HEADING.test(foldForSearch(name)) ? 'in' : 'mm';
}

/** Whole millimetres, or none. A unit written beside the number outranks `defaultUnit`. */
export function readDiameter(
  text: string,
  defaultUnit: DiameterUnit,
): number | undefined {
  if (isMissing(text)) {
    return undefined;
  }
  const parts =
    text.length > LONGEST_DIAMETER ? null : DIAMETER.exec(plainSpelling(text));
  const { nominal, amount = '', mm, inches } = parts?.groups ?? {};
  const metricUnit = nominal || mm ? 'mm' : defaultUnit;
  const unit = inches ? 'in' : metricUnit;
  if (unit === 'mm' && THOUSANDS_OR_DECIMALS.test(amount)) {
    throw new RowProblem(
      `diameter ${quoted(text)} could be in thousands or have decimals. Write it without the separator`,
    );
  }
  const size = amountIn(unit, amount) * MILLIMETRES[unit];
  // A shapefile's number field holds 0 for "not recorded".
  if (size === 0) {
    return undefined;
  }
  if (!diameterInput.safeParse(Math.round(size)).success) {
    throw new RowProblem(
      `diameter ${quoted(text)} is not a size from 1 to ${limits.diameterMaxMm} mm, written like 110, DN110 or 4"`,
    );
  }
  return Math.round(size);
}
