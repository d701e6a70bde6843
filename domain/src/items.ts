import { z } from 'zod';
import {
  codeInput,
  descriptionInput,
  diameterInput,
  idInput,
  latitudeInput,
  longitudeInput,
  nameInput,
  noteInput,
  pointsInput,
  timeInput,
  titleInput,
  updateTextInput,
  versionInput,
  zoneIdInput,
} from './inputs';
import {
  assetStatuses,
  assetTypes,
  commandActions,
  priorities,
  reportStatuses,
} from './records';

export const assetFieldsSchema = z.strictObject({
  type: z.enum(assetTypes),
  code: codeInput,
  name: nameInput,
  zoneId: zoneIdInput,
  lat: latitudeInput,
  lng: longitudeInput,
  status: z.enum(assetStatuses),
});

export const lineFieldsSchema = z.strictObject({
  code: codeInput,
  zoneId: zoneIdInput,
  points: pointsInput,
  diameterMm: diameterInput,
});

export const reportFieldsSchema = z.object({
  assetId: idInput,
  title: titleInput,
  description: descriptionInput.default(''),
  priority: z.enum(priorities),
});

/** Many programs write null for a field that they leave out. */
function optional<T extends z.ZodType>(
  input: T,
): z.ZodOptional<z.ZodNullable<T>> {
  return input.nullish().overwrite(value => value ?? undefined);
}

function orElse<T>(input: z.ZodType<T>, fallback: T): z.ZodType<T> {
  return input.nullish().transform(value => value ?? fallback);
}

const commandPayload = z.object({
  assetId: idInput,
  action: z.enum(commandActions),
  note: optional(noteInput),
  issuedAt: timeInput,
  baseVersion: versionInput,
  issuedBy: optional(z.string()),
});

const reportPayload = reportFieldsSchema.extend({
  description: orElse(descriptionInput, ''),
  createdAt: timeInput,
  createdBy: optional(z.string()),
});

const reportUpdatePayload = z
  .object({
    reportId: idInput,
    text: orElse(updateTextInput, ''),
    statusChange: optional(z.enum(reportStatuses)),
    assigneeId: optional(nameInput),
    createdAt: timeInput,
    baseVersion: orElse(versionInput, 0),
    authorId: optional(z.string()),
  })
  .refine(update => update.text !== '' || update.statusChange, {
    path: ['text'],
    error: 'required',
  })
  .refine(update => !update.assigneeId || update.statusChange === 'assigned', {
    path: ['assigneeId'],
  });

const editHeader = {
  targetId: idInput,
  issuedAt: timeInput,
  baseVersion: versionInput,
};
const retirement = { retired: z.boolean() };

const assetEditPayload = z
  .discriminatedUnion('target', [
    z.object({
      ...editHeader,
      target: z.literal('asset'),
      changes: assetFieldsSchema.extend(retirement).partial(),
    }),
    z.object({
      ...editHeader,
      target: z.literal('waterLine'),
      changes: lineFieldsSchema.extend(retirement).partial(),
    }),
  ])
  .refine(edit => Object.keys(edit.changes).length > 0, {
    path: ['changes'],
    error: 'required',
  });

/** One thing that a user did, as it waits on the device and travels to the server. */
export const itemSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idInput,
    kind: z.literal('command'),
    payload: commandPayload,
  }),
  z.object({ id: idInput, kind: z.literal('report'), payload: reportPayload }),
  z.object({
    id: idInput,
    kind: z.literal('reportUpdate'),
    payload: reportUpdatePayload,
  }),
  z.object({
    id: idInput,
    kind: z.literal('assetEdit'),
    payload: assetEditPayload,
  }),
]);

export type Item = z.infer<typeof itemSchema>;
export type ItemKind = Item['kind'];
export type ItemOf<K extends ItemKind> = Extract<Item, { kind: K }>;
export type Edit = ItemOf<'assetEdit'>['payload'];
export type EditTarget = Edit['target'];
export type AssetFields = z.infer<typeof assetFieldsSchema>;
export type LineFields = z.infer<typeof lineFieldsSchema>;
export type ReportFields = z.infer<typeof reportFieldsSchema>;

/** When the user acted, by the device's clock. */
export function statedTime({ payload }: Item): string {
  return 'issuedAt' in payload ? payload.issuedAt : payload.createdAt;
}

export function statedAuthor(item: Item): string | null | undefined {
  switch (item.kind) {
    case 'command':
      return item.payload.issuedBy;
    case 'report':
      return item.payload.createdBy;
    case 'reportUpdate':
      return item.payload.authorId;
    case 'assetEdit':
      return null;
  }
}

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
