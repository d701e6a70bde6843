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

export const reportSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(priorities).catch('medium'),
  status: z.enum(reportStatuses).catch('in_progress'),
  createdBy: z.string(),
  assigneeId: z.string().nullable(),
  createdAt: time,
  updatedAt: time,
  version: z.int(),
});

export const reportUpdateSchema = z.object({
  id: z.string(),
  reportId: z.string(),
  authorId: z.string(),
  text: z.string(),
  statusChange: z.enum(reportStatuses).nullable().catch(null),
  assigneeId: z.string().nullable(),
  createdAt: time,
});

export type Priority = (typeof priorities)[number];
export type ReportStatus = (typeof reportStatuses)[number];
export type Report = z.infer<typeof reportSchema>;
export type ReportUpdate = z.infer<typeof reportUpdateSchema>;
