import {
  closingDirections,
  foldForSearch,
  limits,
  parseDiameter,
  parseTurns,
  statusesOf,
  valveKinds,
} from '@waterops/domain';
import type {
  AssetType,
  ClosingDirection,
  DiameterUnit,
  KnownStatus,
  Quantity,
  ValveKind,
} from '@waterops/domain';
import { headingKey } from '../headings';
import { quoted, RowProblem, UnknownWord } from '../problems';
import { kindMeant } from './kindWords';
import { directionMeant, flagMeant, normalMeant, statusMeant } from './words';

const INCH_HEADING =
  /([^a-z]in|^(dia|diam|diameter|size)_?in?|inch|inches|بوصه|انش)[.)\]]*$/;
const CENTIMETRE_HEADING =
  /(\P{L}(cm|سم)|^(dia|diam|diameter|size)cm)[.)\]]*$/u;
/** Such as `closed`, `is_open` or `NORMALLYOP`, as a shapefile cuts it. */
const YES_OR_NO_HEADINGS: [RegExp, yes: KnownStatus, no: KnownStatus][] = [
  [
    /^(is|curr(ently)?|norm(al|ally)?)?open(ed)?$|ly(op?)$|^مفتوح/,
    'open',
    'closed',
  ],
  [
    /^(is|curr(ently)?|norm(al|ally)?)?(closed?|shut)$|ly(cl?)$|^مغلق/,
    'closed',
    'open',
  ],
  [
    /^(is)?(running|active|working|operating|operational|on)$|^يعمل/,
    'running',
    'stopped',
  ],
  [/^(is)?(stopped|inactive|idle|off)$|^متوقف/, 'stopped', 'running'],
];

function statusIn(
  field: 'status' | 'normal',
  text: string,
  type: AssetType,
  heading: string,
): KnownStatus {
  const key = headingKey(heading);
  const [, yes, no] = YES_OR_NO_HEADINGS.find(([name]) => name.test(key)) ?? [];
  const flag = yes && flagMeant(text);
  // Engineers write NO for "normally open".
  const short = field === 'normal' && text === 'NO' ? 'open' : undefined;
  const answer = flag ? yes : no;
  const status =
    flag === undefined
      ? (statusMeant(text) ?? normalMeant(text) ?? short)
      : answer;
  if (!status || !statusesOf(type).includes(status)) {
    throw new UnknownWord({ field, text, meanings: statusesOf(type) });
  }
  return status;
}

/** "Normally closed" says nothing of the present, in whichever column it stands. */
export function readStatus(
  text: string,
  type: AssetType,
  heading: string,
): { status?: KnownStatus; normalStatus?: KnownStatus } {
  const status = statusIn('status', text, type, heading);
  return normalMeant(text) ? { normalStatus: status } : { status };
}

export function readNormal(
  text: string,
  type: AssetType,
  heading: string,
): KnownStatus {
  return statusIn('normal', text, type, heading);
}

export function readKind(text: string): ValveKind {
  const kind = kindMeant(text);
  if (!kind) {
    throw new UnknownWord({ field: 'kind', text, meanings: valveKinds });
  }
  return kind;
}

/** The heading may give the direction that opens, or ask whether it is clockwise. */
export function readCloses(text: string, heading: string): ClosingDirection {
  const key = headingKey(heading);
  const flag = key.startsWith('clock') ? flagMeant(text) : undefined;
  const direction = directionMeant(text);
  const isClockwise = direction ? direction === 'clockwise' : flag;
  if (isClockwise === undefined) {
    throw new UnknownWord({
      field: 'closes',
      text,
      meanings: closingDirections,
    });
  }
  return isClockwise === /open|فتح/.test(key) ? 'anticlockwise' : 'clockwise';
}

export function readFlag(text: string, field: string): boolean {
  const flag = flagMeant(text);
  if (flag === undefined) {
    throw new RowProblem(`${field} ${quoted(text)} is neither true nor false`);
  }
  return flag;
}

function amountOf(
  quantity: Quantity,
  subject: string,
  rule: string,
): number | undefined {
  if (quantity.problem === 'ambiguous') {
    throw new RowProblem(
      `${subject} could be ${quantity.candidates.join(' or ')}. Write it without the separator`,
    );
  }
  if (quantity.problem) {
    throw new RowProblem(`${subject} is not ${rule}`);
  }
  return quantity.value ?? undefined;
}

/** The unit that a heading such as `Diameter (in)` gives its bare numbers. */
export function unitOfColumn(heading: string): DiameterUnit {
  const folded = foldForSearch(heading);
  const metric = CENTIMETRE_HEADING.test(folded) ? 'cm' : 'mm';
  return INCH_HEADING.test(folded) ? 'in' : metric;
}

export function readDiameter(
  text: string,
  bareUnit: DiameterUnit,
): number | undefined {
  return amountOf(
    parseDiameter(text, bareUnit),
    `diameter ${quoted(text)}`,
    `a size from 1 to ${limits.diameterMaxMm} mm, written like 110, DN110 or 4"`,
  );
}

export function readTurns(text: string): number | undefined {
  return amountOf(
    parseTurns(text),
    `turns ${quoted(text)}`,
    `a number up to ${limits.turnsMax}, written like 19 or 19.5`,
  );
}
