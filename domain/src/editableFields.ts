import { z } from 'zod';
import {
  attributesInput,
  codeInput,
  diameterInput,
  latitudeInput,
  longitudeInput,
  nameInput,
  noteInput,
  pointsInput,
  turnsInput,
  zoneIdInput,
} from './inputs';
import {
  assetStatuses,
  assetTypes,
  closingDirections,
  knownStatuses,
  valveKinds,
} from './records';

export const assetFieldsSchema = z.strictObject({
  type: z.enum(assetTypes),
  code: codeInput,
  name: nameInput,
  zoneId: zoneIdInput,
  lat: latitudeInput,
  lng: longitudeInput,
  status: z.enum(assetStatuses),
  kind: z.enum(valveKinds).nullish(),
  kindLabel: nameInput.nullish(),
  normalStatus: z.enum(knownStatuses).nullish(),
  diameterMm: diameterInput.optional(),
  turns: turnsInput.optional(),
  closes: z.enum(closingDirections).nullish(),
  locationNote: noteInput.nullish(),
  attributes: attributesInput.optional(),
});

export const lineFieldsSchema = z.strictObject({
  code: codeInput,
  zoneId: zoneIdInput,
  points: pointsInput,
  diameterMm: diameterInput,
  inlet: z.boolean().optional(),
  attributes: attributesInput.optional(),
});

export type AssetFields = z.infer<typeof assetFieldsSchema>;
export type LineFields = z.infer<typeof lineFieldsSchema>;

/**
 * What an edit should carry: only what differs, so that it conflicts with as
 * little as possible. A position travels whole, or two moves could combine
 * into a place that nobody chose.
 */
export function changedFields<T extends Partial<AssetFields & LineFields>>(
  before: NoInfer<T>,
  after: T,
): Partial<T> {
  const differs = (field: keyof T): boolean =>
    JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  const changes: Partial<T> = {};
  for (const field of Object.keys(after) as (keyof T)[]) {
    const isPosition = field === 'lat' || field === 'lng';
    if (isPosition ? differs('lat') || differs('lng') : differs(field)) {
      changes[field] = after[field];
    }
  }
  return changes;
}
