import { z } from 'zod';
import {
  authorInput,
  descriptionInput,
  idInput,
  latitudeInput,
  longitudeInput,
  optional,
  orElse,
  timeInput,
  titleInput,
} from '../inputs';
import { limits } from '../limits';
import { priorities } from '../records';
import { needsOfSubject, reportRule, subjectKeyOf } from '../rules/reports';
import type { KindEntry } from './entry';

export const photoIdsInput = optional(
  z
    .array(idInput)
    .max(limits.photosPerItem)
    .refine(ids => new Set(ids).size === ids.length),
);

/** What the user writes, whatever it is about. */
export const reportFieldsSchema = z.object({
  title: titleInput,
  description: descriptionInput.default(''),
  priority: z.enum(priorities),
});

// The order of the keys is part of how the server knows a resend.
const payloadSchema = z
  .object({
    assetId: optional(idInput),
    ...reportFieldsSchema.shape,
    description: orElse(descriptionInput, ''),
    createdAt: timeInput,
    createdBy: authorInput,
    lineId: optional(idInput),
    lat: optional(latitudeInput),
    lng: optional(longitudeInput),
    photoIds: photoIdsInput,
  })
  .refine(({ assetId, lineId }) => !assetId !== !lineId, { path: ['assetId'] })
  .refine(({ lineId, lat }) => !lineId || lat !== undefined, { path: ['lat'] })
  .refine(({ lineId, lng }) => !lineId || lng !== undefined, { path: ['lng'] })
  // An asset's report is wherever the asset is.
  .overwrite(payload =>
    payload.lineId ? payload : { ...payload, lat: undefined, lng: undefined },
  );

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type ReportPayload = z.infer<typeof payloadSchema>;

export const report: KindEntry<ReportPayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ id, payload }) => subjectKeyOf(payload)[1] ?? id,
  // The open reports are for an update that resolves this one in the same batch.
  needs: ({ payload }) => needsOfSubject(payload),
  touches: ({ id, payload }) => [subjectKeyOf(payload), ['reports', id]],
  rule: reportRule,
};
