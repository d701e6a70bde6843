import type { z } from 'zod';
import { blankIfNull, flag, json, jsonUnless, positions } from './codecs';
import type { Cell, Codec } from './codecs';
import { limits } from './limits';
import {
  assetSchema,
  checkSchema,
  commandSchema,
  jobEventSchema,
  jobSchema,
  reportSchema,
  reportUpdateSchema,
  staffMemberSchema,
  switchListSchema,
  waterLineSchema,
  zoneSchema,
} from './records';
import { isFieldWork } from './rules/verdicts';

type Field<Row> = keyof Row & string;

/** All that sync knows of a collection, on the server and on devices. */
export interface CollectionEntry<Row = Record<string, unknown>> {
  schema: z.ZodObject;
  /**
   * `directory`: administration writes it, and a row that arrives replaces the last.
   * `versioned`: items revise its rows, and the higher `version` is the newer.
   * `log`: items add rows, which never change.
   */
  nature: 'directory' | 'versioned' | 'log';
  /** One for each field that is neither text nor a number. */
  codecs: { [F in keyof Row as Row[F] extends Cell ? never : F]: Codec };
  /** The fields that name what the row is about. */
  subject: readonly Field<Row>[];
  /** Fields that can be long. A page takes fewer rows when they are. */
  longText?: readonly Field<Row>[];
  /** The live event that carries a changed row under `key`. Without one, devices are told to sync. */
  event?: { type: string; key: string };
  /** Devices hold only the latest `count` rows of each subject, among those that `admits`. */
  recent?: { count: number; by: Field<Row>; admits?(row: Row): boolean };
}

/** Checks an entry against its own schema. */
function collection<
  Schema extends z.ZodObject,
  const Entry extends Omit<CollectionEntry<z.infer<Schema>>, 'schema'>,
>(schema: Schema, entry: Entry): Entry & { schema: Schema } {
  return { schema, ...entry };
}

/** The synced collections, under the names of their tables and of their arrays in a sync page. */
const table = {
  zones: collection(zoneSchema, {
    nature: 'directory',
    codecs: { boundary: jsonUnless('[]') },
    subject: [],
    longText: ['boundary'],
  }),
  users: collection(staffMemberSchema, {
    nature: 'directory',
    codecs: { active: flag, zoneIds: json },
    subject: [],
  }),
  assets: collection(assetSchema, {
    nature: 'versioned',
    codecs: {
      underMaintenance: flag,
      retired: flag,
      attributes: jsonUnless('{}'),
    },
    subject: ['id'],
    longText: ['locationNote', 'attributes'],
    event: { type: 'asset.changed', key: 'asset' },
  }),
  waterLines: collection(waterLineSchema, {
    nature: 'versioned',
    codecs: {
      points: positions,
      retired: flag,
      inlet: flag,
      attributes: jsonUnless('{}'),
    },
    subject: ['id'],
    longText: ['points', 'attributes'],
  }),
  reports: collection(reportSchema, {
    nature: 'versioned',
    codecs: { assetId: blankIfNull, photoIds: jsonUnless('[]') },
    subject: ['assetId', 'lineId'],
    longText: ['description'],
    event: { type: 'report.changed', key: 'report' },
  }),
  reportUpdates: collection(reportUpdateSchema, {
    nature: 'log',
    codecs: { reopened: flag, photoIds: jsonUnless('[]') },
    subject: ['reportId'],
    longText: ['text'],
  }),
  commands: collection(commandSchema, {
    nature: 'log',
    codecs: { jobIds: jsonUnless('[]') },
    subject: ['assetId'],
    longText: ['note'],
    event: { type: 'command.result', key: 'command' },
    recent: {
      count: limits.recentCommands,
      by: 'issuedAt',
      // Someone with no right to an asset must not push its real history off devices.
      admits: command =>
        isFieldWork({
          status: command.state,
          reason: command.rejectReason,
          detail: command.rejectDetail,
        }),
    },
  }),
  checks: collection(checkSchema, {
    nature: 'log',
    codecs: {},
    subject: ['assetId'],
    longText: ['note'],
    recent: { count: limits.recentChecks, by: 'createdAt' },
  }),
  jobs: collection(jobSchema, {
    nature: 'versioned',
    codecs: { reversed: flag, steps: json, crew: json },
    subject: ['id'],
    longText: ['steps'],
    event: { type: 'job.changed', key: 'job' },
  }),
  jobEvents: collection(jobEventSchema, {
    nature: 'log',
    codecs: { outside: flag },
    subject: ['jobId'],
    longText: ['note'],
    event: { type: 'job.event', key: 'event' },
  }),
  switchLists: collection(switchListSchema, {
    nature: 'versioned',
    codecs: { steps: json, retired: flag },
    subject: ['id'],
    longText: ['steps'],
  }),
};

type Table = typeof table;

export type Collection = keyof Table;
export type RecordOf<C extends Collection> = z.infer<Table[C]['schema']>;
export type RecordSet = { [C in Collection]: RecordOf<C>[] };

/** The collections whose entries have this trait. */
export type CollectionWith<Trait> = {
  [C in Collection]: Table[C] extends Trait ? C : never;
}[Collection];
export type VersionedCollection = CollectionWith<{ nature: 'versioned' }>;
/** Those that items write to. */
export type WrittenCollection = CollectionWith<{ nature: 'versioned' | 'log' }>;

type Announced = CollectionWith<{ event: object }>;
export type RowEvent = {
  [C in Announced]: { type: Table[C]['event']['type'] } & Record<
    Table[C]['event']['key'],
    RecordOf<C>
  >;
}[Announced];

export const collections = Object.keys(table) as Collection[];

export function collectionEntry(name: Collection): CollectionEntry {
  return table[name];
}

export const writtenCollections = collections.filter(
  (name): name is WrittenCollection => table[name].nature !== 'directory',
);

export function byCollection<Value>(
  valueOf: (name: Collection) => Value,
): Record<Collection, Value> {
  return Object.fromEntries(
    collections.map(name => [name, valueOf(name)]),
  ) as Record<Collection, Value>;
}

export function emptyRecordSet(): RecordSet {
  return byCollection<never[]>(() => []);
}

const fieldNames = byCollection(name => Object.keys(table[name].schema.shape));

export function fieldsOf<C extends Collection>(
  name: C,
): readonly Field<RecordOf<C>>[] {
  return fieldNames[name] as Field<RecordOf<C>>[];
}
