import { z } from 'zod';
import {
  authorInput,
  descriptionInput,
  idInput,
  orElse,
  timeInput,
  titleInput,
} from '../inputs';
import { priorities } from '../records';
import { openReportsOnAsset, reportRule } from '../rules/reports';
import type { KindEntry } from './entry';

export const reportFieldsSchema = z.object({
  assetId: idInput,
  title: titleInput,
  description: descriptionInput.default(''),
  priority: z.enum(priorities),
});

const payloadSchema = reportFieldsSchema.extend({
  description: orElse(descriptionInput, ''),
  createdAt: timeInput,
  createdBy: authorInput,
});

export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type ReportPayload = z.infer<typeof payloadSchema>;

export const report: KindEntry<ReportPayload> = {
  payload: payloadSchema,
  author: payload => payload.createdBy,
  subject: ({ payload }) => payload.assetId,
  needs: ({ payload }) => [
    ['assets', payload.assetId],
    // For an update that resolves this report in the same batch.
    [openReportsOnAsset, payload.assetId],
  ],
  touches: ({ id, payload }) => [
    ['assets', payload.assetId],
    ['reports', id],
  ],
  rule: reportRule,
};
