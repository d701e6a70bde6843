import { z } from 'zod';
import { conditions } from './checks';
import { time } from './time';

export const assetTypes = ['valve', 'well'] as const;
export const knownStatuses = ['open', 'closed', 'running', 'stopped'] as const;
export const assetStatuses = [...knownStatuses, 'unknown'] as const;
export const valveKinds = [
  'shutoff',
  'air',
  'washout',
  'check',
  'control',
  'other',
] as const;
export const closingDirections = ['clockwise', 'anticlockwise'] as const;

export const zoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  boundary: z
    .array(z.array(z.array(z.array(z.number()))))
    .default([])
    .describe('GeoJSON MultiPolygon coordinates; empty if none was imported.'),
});

const attributes = z
  .record(z.string(), z.string())
  .default({})
  .describe("An imported row's other columns, by heading.");

export const assetSchema = z.object({
  id: z.string(),
  type: z.enum(assetTypes),
  code: z.string(),
  name: z.string(),
  zoneId: z.string(),
  lat: z.number(),
  lng: z.number(),
  status: z.enum(assetStatuses).catch('unknown'),
  statusAt: time
    .nullable()
    .describe('When the status was last set; null if not since creation.'),
  statusBy: z.string().nullable(),
  underMaintenance: z.boolean(),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: z.string(),
  version: z.int(),
  kind: z
    .enum(valveKinds)
    .nullable()
    .default(null)
    .catch('other')
    .describe('Null for a well.'),
  kindLabel: z
    .string()
    .nullable()
    .default(null)
    .describe("The utility's own word for the valve, such as Gate."),
  normalStatus: z.enum(knownStatuses).nullable().default(null).catch(null),
  diameterMm: z.int().nullable().default(null),
  turns: z.number().nullable().default(null),
  closes: z.enum(closingDirections).nullable().default(null).catch(null),
  locationNote: z.string().nullable().default(null),
  attributes,
  condition: z.enum(conditions).nullable().default(null).catch(null),
  checkedAt: time.nullable().default(null),
});

const pointSchema = z.object({ lat: z.number(), lng: z.number() });

export const waterLineSchema = z.object({
  id: z.string(),
  code: z.string(),
  zoneId: z.string(),
  points: z.array(pointSchema),
  diameterMm: z.int().nullable(),
  retired: z.boolean(),
  updatedAt: time,
  updatedBy: z.string(),
  version: z.int(),
  inlet: z
    .boolean()
    .default(false)
    .describe('Whether water enters the network here.'),
  attributes,
});

export type AssetType = (typeof assetTypes)[number];
export type KnownStatus = (typeof knownStatuses)[number];
export type AssetStatus = (typeof assetStatuses)[number];
export type ValveKind = (typeof valveKinds)[number];
export type ClosingDirection = (typeof closingDirections)[number];
export type OutlinedZone = z.infer<typeof zoneSchema>;
export type Zone = Pick<OutlinedZone, 'id' | 'name'>;
export type Asset = z.infer<typeof assetSchema>;
export type Point = z.infer<typeof pointSchema>;
export type WaterLine = z.infer<typeof waterLineSchema>;
