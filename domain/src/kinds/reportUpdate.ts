import { z } from 'zod';
import {
  authorInput,
  idInput,
  nameInput,
  optional,
  orElse,
  timeInput,
  updateTextInput,
  versionInput,
} from '../inputs';
import { reportStatuses } from '../records';
import { needsOfSubject, subjectKeyOf } from '../rules/reports';
import { hasContent, reportUpdateRule } from '../rules/reportUpdates';
import type { KindEntry } from './entry';
import { photoIdsInput } from './report';

const payloadSchema = z
  .object({
    reportId: idInput,
    text: orElse(updateTextInput, ''),
    statusChange: optional(z.enum(reportStatuses)),
    assigneeId: optional(nameInput),
    createdAt: timeInput,
    baseVersion: orElse(versionInput, 0),
    authorId: authorInput,
    photoIds: photoIdsInput,
  })
  .refine(update => hasContent(update) || update.statusChange, {
    path: ['text'],
    error: 'required',
  })
  .refine(update => !update.assigneeId || update.statusChange === 'assigned', {
    path: ['assigneeId'],
  });

export type UpdatePayload = z.infer<typeof payloadSchema>;

export const reportUpdate: KindEntry<UpdatePayload> = {
  payload: payloadSchema,
  author: payload => payload.authorId,
  subject: ({ payload }, { reports }) =>
    subjectKeyOf(reports.get(payload.reportId))[1] ?? payload.reportId,
  needs: ({ payload }, { reports }) => [
    ['reports', payload.reportId],
    ['users', payload.assigneeId],
    ...needsOfSubject(reports.get(payload.reportId)),
  ],
  touches: ({ id, payload }, { reports }) => [
    subjectKeyOf(reports.get(payload.reportId)),
    ['reports', payload.reportId],
    ['reportUpdates', id],
  ],
  basedOn: payload => ['reports', payload.reportId],
  rule: reportUpdateRule,
};
