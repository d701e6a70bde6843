import { z } from 'zod';

export const roles = ['inspector', 'supervisor', 'manager'] as const;
export const assetTypes = ['valve', 'well'] as const;
export const assetStatuses = [
  'open',
  'closed',
  'running',
  'stopped',
  'unknown',
] as const;
export const commandActions = ['open', 'close', 'start', 'stop'] as const;
export const commandStates = [
  'queued',
  'sent',
  'accepted',
  'rejected',
  'failed',
] as const;
export const priorities = ['low', 'medium', 'high', 'urgent'] as const;
export const reportStatuses = [
  'new',
  'assigned',
  'in_progress',
  'resolved',
  'closed',
] as const;
export const rejectReasons = ['superseded', 'not permitted'] as const;
export const refusals = [
  'role',
  'zone',
  'under_maintenance',
  'retired',
  'wrong_action',
  'bad_transition',
  'duplicate_code',
  'not_found',
  'id_reused',
  'invalid',
] as const;

export type Role = (typeof roles)[number];
export type AssetType = (typeof assetTypes)[number];
export type AssetStatus = (typeof assetStatuses)[number];
export type CommandAction = (typeof commandActions)[number];
export type CommandState = (typeof commandStates)[number];
export type Priority = (typeof priorities)[number];
export type ReportStatus = (typeof reportStatuses)[number];
export type RejectReason = (typeof rejectReasons)[number];
export type Refusal = (typeof refusals)[number];

/** The author of changes made from the command line, such as an import. */
export const SYSTEM_USER_ID = 'system';

// Times are always in the form of Date.toISOString(), so they compare as text.
const time = z.string().meta({ format: 'date-time' });

const zoneSchema = z.object({ id: z.string(), name: z.string() });

/** A colleague as every device sees them: no e-mail address. */
const staffMemberSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  role: z.enum(roles),
  active: z.boolean(),
  zoneIds: z.array(z.string()),
});

export const userSchema = staffMemberSchema.extend({ email: z.string() });

export const assetSchema = z.object({
  id: z.string(),
  type: z.enum(assetTypes),
  code: z.string(),
  name: z.string(),
  zoneId: z.string(),
  lat: z.number(),
  lng: z.number(),
  status: z.enum(assetStatuses),
  statusAt: time
    .nullable()
    .describe('When the status was last set; null if not since creation.'),
  statusBy: z.string().nullable(),
  underMaintenance: z.boolean(),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: z.string(),
  version: z.int(),
});

const pointSchema = z.object({ lat: z.number(), lng: z.number() });

const waterLineSchema = z.object({
  id: z.string(),
  code: z.string(),
  zoneId: z.string(),
  points: z.array(pointSchema),
  diameterMm: z.int().nullable(),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: z.string(),
  version: z.int(),
});

export const commandSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  action: z.enum(commandActions),
  note: z.string().nullable(),
  issuedBy: z.string(),
  issuedAt: time,
  clampedFrom: time
    .nullable()
    .describe("The device's time, when it was too far ahead to be believed."),
  receivedAt: time.nullable(),
  state: z.enum(commandStates),
  rejectReason: z.enum(rejectReasons).nullable(),
  rejectDetail: z.enum(refusals).nullable(),
  baseVersion: z.int(),
});

export const reportSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(priorities),
  status: z.enum(reportStatuses),
  createdBy: z.string(),
  assigneeId: z.string().nullable(),
  createdAt: time,
  updatedAt: time,
  version: z.int(),
});

const reportUpdateSchema = z.object({
  id: z.string(),
  reportId: z.string(),
  authorId: z.string(),
  text: z.string(),
  statusChange: z.enum(reportStatuses).nullable(),
  assigneeId: z.string().nullable(),
  createdAt: time,
});

export type Zone = z.infer<typeof zoneSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type User = z.infer<typeof userSchema>;
export type Asset = z.infer<typeof assetSchema>;
export type Point = z.infer<typeof pointSchema>;
export type WaterLine = z.infer<typeof waterLineSchema>;
export type Command = z.infer<typeof commandSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportUpdate = z.infer<typeof reportUpdateSchema>;

/** The synced records, under the names that they have in a sync page. */
export const collectionSchemas = {
  zones: zoneSchema,
  users: staffMemberSchema,
  assets: assetSchema,
  waterLines: waterLineSchema,
  reports: reportSchema,
  reportUpdates: reportUpdateSchema,
  commands: commandSchema,
};

export type Collection = keyof typeof collectionSchemas;
export type RecordOf<C extends Collection> = z.infer<
  (typeof collectionSchemas)[C]
>;
export type RecordSet = { [C in Collection]: RecordOf<C>[] };

export const collections = Object.keys(collectionSchemas) as Collection[];

export function emptyRecordSet(): RecordSet {
  return {
    zones: [],
    users: [],
    assets: [],
    waterLines: [],
    reports: [],
    reportUpdates: [],
    commands: [],
  };
}
