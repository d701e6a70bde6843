import { z } from 'zod';
import { time } from './time';

export const priorities = ['low', 'medium', 'high', 'urgent'] as const;
export const reportStatuses = [
  'new',
  'assigned',
  'in_progress',
  'resolved',
  'closed',
] as const;

const photoIds = z
  .array(z.string())
  .default([])
  .describe('Each is at /photos/{id} once its author has sent it.');

/** About an asset, or else about a place on a line. */
export const reportSchema = z.object({
  id: z.string(),
  assetId: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(priorities).catch('medium'),
  status: z.enum(reportStatuses).catch('in_progress'),
  createdBy: z.string(),
  assigneeId: z.string().nullable(),
  createdAt: time,
  updatedAt: time,
  version: z.int(),
  lineId: z.string().nullable().default(null),
  lat: z.number().nullable().default(null),
  lng: z.number().nullable().default(null),
  resolvedAt: time
    .nullable()
    .default(null)
    .describe('When it was resolved, or closed while open. Null while open.'),
  photoIds,
});

export const reportUpdateSchema = z.object({
  id: z.string(),
  reportId: z.string(),
  authorId: z.string(),
  text: z.string(),
  statusChange: z.enum(reportStatuses).nullable().catch(null),
  assigneeId: z.string().nullable(),
  createdAt: time,
  reopened: z.boolean().default(false),
  photoIds,
});

export type Priority = (typeof priorities)[number];
export type ReportStatus = (typeof reportStatuses)[number];
export type Report = z.infer<typeof reportSchema>;
export type ReportUpdate = z.infer<typeof reportUpdateSchema>;

export const awaitedPhotosSchema = z.object({ ids: z.array(z.string()) });

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
