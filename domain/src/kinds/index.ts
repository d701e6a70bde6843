import { z } from 'zod';
import { idInput, optional, timeInput } from '../inputs';
import type { Ledger } from '../rules/ledger';
import { assetEdit } from './assetEdit';
import { check } from './check';
import { command } from './command';
import type { KindEntry } from './entry';
import { job } from './job';
import { jobUpdate } from './jobUpdate';
import { report } from './report';
import { reportUpdate } from './reportUpdate';
import { switchList } from './switchList';

/** The kinds of outbox item, under the names that they travel by. */
const table = {
  command,
  report,
  reportUpdate,
  assetEdit,
  check,
  job,
  jobUpdate,
  switchList,
};

export type ItemKind = keyof typeof table;
export type PayloadOf<K extends ItemKind> = z.infer<
  (typeof table)[K]['payload']
>;

/** One thing that a user did, as it waits on the device and travels to the server. */
export type ItemOf<K extends ItemKind> = {
  [Kind in K]: {
    id: string;
    kind: Kind;
    payload: PayloadOf<Kind>;
    lostAt?: string | null;
  };
}[K];
export type Item = ItemOf<ItemKind>;

export const itemKinds = Object.keys(table) as ItemKind[];

export function kindEntry(kind: ItemKind): KindEntry<Item['payload']> {
  return table[kind];
}

const envelope = {
  id: idInput,
  lostAt: optional(timeInput).describe(
    'When the sender learnt that the server has lost the history that this item was made in.',
  ),
};

const [firstSchema, ...otherSchemas] = itemKinds.map(kind =>
  z.object({
    ...envelope,
    kind: z.literal(kind),
    payload: table[kind].payload,
  }),
);

export const itemSchema = z.discriminatedUnion('kind', [
  firstSchema,
  ...otherSchemas,
]) as z.ZodType as z.ZodType<Item>;

export function subjectOf(item: Item, ledger: Ledger): string {
  return kindEntry(item.kind).subject(item, ledger);
}
