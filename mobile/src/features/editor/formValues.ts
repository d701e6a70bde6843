import {
  assetFieldsSchema,
  assetTypes,
  changedFields,
  closingDirections,
  knownStatuses,
  latitudeInput,
  limits,
  lineFieldsSchema,
  longitudeInput,
  noteInput,
  parseCoordinate,
  parseDiameter,
  parseTurns,
  textInput,
  valveKinds,
} from '@waterops/domain';
import type {
  Asset,
  AssetFields,
  AssetStatus,
  AssetType,
  ClosingDirection,
  EditTarget,
  InputProblem,
  KnownStatus,
  LineFields,
  Point,
  Quantity,
  ValveKind,
  WaterLine,
} from '@waterops/domain';
import { z } from 'zod';
import type { Draft } from '../../services/sync';

export type EditedRecord = Asset | WaterLine;

/** The fields of every type at once, so that changing the type loses nothing typed. */
export interface FormValues {
  type: AssetType | 'waterLine';
  code: string;
  name: string;
  zoneId: string;
  status: AssetStatus;
  lat: string;
  lng: string;
  kind: ValveKind;
  kindLabel: string;
  normalStatus: KnownStatus | '';
  diameterMm: string;
  turns: string;
  closes: ClosingDirection | '';
  locationNote: string;
  points: Point[];
  inlet: 'yes' | 'no';
}

// About 10 cm.
const PRESS_DECIMALS = 6;

export const typedPointSchema = z.object({
  lat: z
    .string()
    .transform(text => parseCoordinate(text, 'lat'))
    .pipe(latitudeInput),
  lng: z
    .string()
    .transform(text => parseCoordinate(text, 'lng'))
    .pipe(longitudeInput),
});

function typedQuantity(
  parse: (typed: string) => Quantity,
  error: InputProblem,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => parse(text).value)
    .pipe(z.number({ error }).nullable());
}

function blankAsNull<Value extends string>(
  input: z.ZodType<Value | ''>,
): z.ZodType<Value | null> {
  return input.transform(value => value || null);
}

const typedDiameter = typedQuantity(parseDiameter, 'badDiameter');

const anyAsset = {
  ...assetFieldsSchema.pick({
    code: true,
    name: true,
    zoneId: true,
    status: true,
  }).shape,
  ...typedPointSchema.shape,
  normalStatus: blankAsNull<KnownStatus>(z.enum(['', ...knownStatuses])),
  diameterMm: typedDiameter,
  locationNote: blankAsNull(noteInput),
};

const fieldsByType = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('valve'),
    ...anyAsset,
    kind: z.enum(valveKinds),
    kindLabel: blankAsNull(textInput(0, limits.nameMax)),
    turns: typedQuantity(parseTurns, 'badTurns'),
    closes: blankAsNull<ClosingDirection>(z.enum(['', ...closingDirections])),
  }),
  z.object({ type: z.literal('well'), ...anyAsset }),
  z.object({
    type: z.literal('waterLine'),
    ...lineFieldsSchema.shape,
    diameterMm: typedDiameter,
    inlet: z.stringbool(),
  }),
]);

/** Of all that the form holds, it checks and keeps the fields of the chosen type. */
export const formSchema = z.preprocess(
  (values: FormValues) => values,
  fieldsByType,
);

export type CheckedValues = z.output<typeof formSchema>;

export const formTypes = [...assetTypes, 'waterLine'] as const;

/** A new record's edit leaves these out, so that an older server can take it. */
const unstated = {
  kind: 'shutoff',
  kindLabel: null,
  normalStatus: null,
  diameterMm: null,
  turns: null,
  closes: null,
  locationNote: null,
  inlet: false,
};

export function typedPoint({ lat, lng }: Point): Pick<FormValues, keyof Point> {
  return { lat: lat.toFixed(PRESS_DECIMALS), lng: lng.toFixed(PRESS_DECIMALS) };
}

export function targetOf(record: EditedRecord): EditTarget {
  return 'points' in record ? 'waterLine' : 'asset';
}

/** Coordinates keep every digit, so that a position nobody touched is not sent as a move. */
export function valuesOf(
  target: EditTarget,
  known: Partial<AssetFields & LineFields>,
): FormValues {
  return {
    type: target === 'waterLine' ? target : (known.type ?? 'valve'),
    code: known.code ?? '',
    name: known.name ?? '',
    zoneId: known.zoneId ?? '',
    status: known.status ?? 'unknown',
    lat: String(known.lat ?? ''),
    lng: String(known.lng ?? ''),
    kind: known.kind ?? 'shutoff',
    kindLabel: known.kindLabel ?? '',
    normalStatus: known.normalStatus ?? '',
    diameterMm: String(known.diameterMm ?? ''),
    turns: String(known.turns ?? ''),
    closes: known.closes ?? '',
    locationNote: known.locationNote ?? '',
    points: known.points ?? [],
    inlet: known.inlet ? 'yes' : 'no',
  };
}

/** The record as the form would read it back untouched. */
function asRead(record: EditedRecord): object {
  return (
    formSchema.safeParse(valuesOf(targetOf(record), record)).data ?? record
  );
}

/** What saving must send: what is stated of a new record, what differs in an old one, and nothing if nothing does. */
export function editOf(
  values: CheckedValues,
  targetId: string,
  opened: EditedRecord | undefined,
): Draft | undefined {
  const before = opened ? asRead(opened) : unstated;
  const differing = <Fields extends object>(fields: Fields): Partial<Fields> =>
    changedFields<Fields>(before as Fields, fields);
  let payload;
  if (values.type === 'waterLine') {
    const { type: target, ...fields } = values;
    payload = { target, targetId, changes: differing(fields) };
  } else {
    payload = {
      target: 'asset' as const,
      targetId,
      changes: differing(values),
    };
  }
  return Object.keys(payload.changes).length > 0
    ? { kind: 'assetEdit', payload, baseVersion: opened?.version ?? 0 }
    : undefined;
}
