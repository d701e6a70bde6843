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
import type { Ledger } from '../rules/ledger';
import { openReportsOnAsset } from '../rules/reports';
import { reportUpdateRule } from '../rules/reportUpdates';
import type { KindEntry } from './entry';

const payloadSchema = z
  .object({
    reportId: idInput,
    text: orElse(updateTextInput, ''),
    statusChange: optional(z.enum(reportStatuses)),
    assigneeId: optional(nameInput),
    createdAt: timeInput,
    baseVersion: orElse(versionInput, 0),
    authorId: authorInput,
  })
  .refine(update => update.text !== '' || update.statusChange, {
    path: ['text'],
    error: 'required',
  })
  .refine(update => !update.assigneeId || update.statusChange === 'assigned', {
    path: ['assigneeId'],
  });

export type UpdatePayload = z.infer<typeof payloadSchema>;

function assetIdOf(
  { reportId }: UpdatePayload,
  ledger: Ledger,
): string | undefined {
  return ledger.reports.get(reportId)?.assetId;
}

export const reportUpdate: KindEntry<UpdatePayload> = {
  payload: payloadSchema,
  author: payload => payload.authorId,
  subject: ({ payload }, ledger) =>
    assetIdOf(payload, ledger) ?? payload.reportId,
  needs: ({ payload }, ledger) => [
    ['reports', payload.reportId],
    ['users', payload.assigneeId],
    ['assets', assetIdOf(payload, ledger)],
    [openReportsOnAsset, assetIdOf(payload, ledger)],
  ],
  touches: ({ id, payload }, ledger) => [
    ['assets', assetIdOf(payload, ledger)],
    ['reports', payload.reportId],
    ['reportUpdates', id],
  ],
  basedOn: payload => ['reports', payload.reportId],
  rule: reportUpdateRule,
};
