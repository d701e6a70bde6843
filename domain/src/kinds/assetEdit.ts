import { z } from 'zod';
import { assetFieldsSchema, lineFieldsSchema } from '../editableFields';
import { idInput, timeInput, versionInput } from '../inputs';
import { editedCollection, editRule, holdersOfCode } from '../rules/edits';
import type { KindEntry } from './entry';

const header = {
  targetId: idInput,
  issuedAt: timeInput,
  baseVersion: versionInput,
};
const retirement = { retired: z.boolean() };

const payloadSchema = z
  .discriminatedUnion('target', [
    z.object({
      ...header,
      target: z.literal('asset'),
      changes: assetFieldsSchema.extend(retirement).partial(),
    }),
    z.object({
      ...header,
      target: z.literal('waterLine'),
      changes: lineFieldsSchema.extend(retirement).partial(),
    }),
  ])
  .refine(edit => Object.keys(edit.changes).length > 0, {
    path: ['changes'],
    error: 'required',
  });

export type Edit = z.infer<typeof payloadSchema>;
export type EditTarget = Edit['target'];

export const assetEdit: KindEntry<Edit> = {
  payload: payloadSchema,
  subject: ({ payload }) => payload.targetId,
  needs: ({ payload: { target, targetId, changes } }) => [
    [editedCollection[target], targetId],
    ['zones', changes.zoneId],
    [holdersOfCode[target], changes.code],
  ],
  touches: ({ payload: { target, targetId } }) => [
    [editedCollection[target], targetId],
  ],
  basedOn: ({ target, targetId }) => [editedCollection[target], targetId],
  rule: editRule,
};
