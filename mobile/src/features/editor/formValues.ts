import {
  assetFieldsSchema,
  assetTypes,
  changedFields,
  diameterInput,
  latitudeInput,
  lineFieldsSchema,
  longitudeInput,
  parseCoordinate,
  parseDecimal,
} from '@waterops/domain';
import type {
  Asset,
  AssetStatus,
  AssetType,
  EditTarget,
  Point,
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
  diameterMm: string;
  points: Point[];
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

const typedDiameter = z
  .string()
  .transform(text => (text.trim() ? parseDecimal(text) : null))
  .pipe(diameterInput);

const fieldsByType = z.discriminatedUnion('type', [
  z.object({
    ...assetFieldsSchema.omit({ diameterMm: true }).shape,
    ...typedPointSchema.shape,
  }),
  z.object({
    ...lineFieldsSchema.shape,
    type: z.literal('waterLine'),
    diameterMm: typedDiameter,
  }),
]);

/** Of all that the form holds, it checks and keeps the fields of the chosen type. */
export const formSchema = z.preprocess(
  (values: FormValues) => values,
  fieldsByType,
);

export type CheckedValues = z.output<typeof formSchema>;

export const formTypes = [...assetTypes, 'waterLine'] as const;

export const blankValues: FormValues = {
  type: 'valve',
  code: '',
  name: '',
  zoneId: '',
  status: 'unknown',
  lat: '',
  lng: '',
  diameterMm: '',
  points: [],
};

export function typedPoint({ lat, lng }: Point): Pick<FormValues, keyof Point> {
  return { lat: lat.toFixed(PRESS_DECIMALS), lng: lng.toFixed(PRESS_DECIMALS) };
}

export function targetOf(record: EditedRecord): EditTarget {
  return 'points' in record ? 'waterLine' : 'asset';
}

/** Coordinates keep every digit, so that a position nobody touched is not sent as a move. */
export function valuesOf(record: EditedRecord): FormValues {
  const common = { ...blankValues, code: record.code, zoneId: record.zoneId };
  if ('points' in record) {
    const { points, diameterMm } = record;
    return {
      ...common,
      type: 'waterLine',
      points,
      diameterMm: String(diameterMm ?? ''),
    };
  }
  const { type, name, status, lat, lng } = record;
  return { ...common, type, name, status, lat: `${lat}`, lng: `${lng}` };
}

/** What saving must send: all of a new record, only what differs in an old one, and nothing if nothing does. */
export function editOf(
  values: CheckedValues,
  targetId: string,
  opened: EditedRecord | undefined,
): Draft | undefined {
  const differing = <Fields extends object>(fields: Fields): Partial<Fields> =>
    opened ? changedFields<Fields>(opened as Fields, fields) : fields;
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
