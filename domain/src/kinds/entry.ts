import type { z } from 'zod';
import type { VersionedCollection } from '../collections';
import type { Verdict } from '../protocol';
import type { KnownStatus, Refusal } from '../records';
import type { Act, Sent } from '../rules/act';
import type { Changes, Ledger, Need, RowKey, Stamp } from '../rules/ledger';

/** Why the device will not queue something. Only the device minds "already". */
export type Block = Refusal | `already_${KnownStatus}`;

/** What an item may do. Rules return the rows that they write, and never alter one in place. */
export interface Rule<Payload> {
  refusal(act: Act<Payload>, ledger: Ledger): Refusal | undefined;
  /** A further reason not to queue it, which the server does not share. */
  deviceBlock?(act: Act<Payload>, ledger: Ledger): Block | undefined;
  /** The change that overtook the item, if one did. */
  superseding?(act: Act<Payload>, ledger: Ledger): Stamp | undefined;
  /** Whether that change did just what the item asks, so that nothing went wrong. */
  isDuplicate?(act: Act<Payload>, ledger: Ledger): boolean;
  /** Devices also run it unjudged, to show unsent work, so rows may be missing. */
  apply(act: Act<Payload>, ledger: Ledger): Changes;
  /** What is kept of a superseded item. */
  applySuperseded?(act: Act<Payload>, ledger: Ledger): Changes;
  /** What the server writes whatever the verdict. */
  afterVerdict?(act: Act<Payload>, ledger: Ledger, verdict: Verdict): Changes;
}

/** All that the outbox knows of a kind of item, on the server and on devices. */
export interface KindEntry<Payload> {
  /**
   * It has `issuedAt` or `createdAt`. A field that is added later must be optional, with
   * no default: the server tells a resend from a reused id by the parsed payload.
   */
  payload: z.ZodType<Payload>;
  /** The author that the payload names, if it can name one. */
  author?(payload: Payload): string | null | undefined;
  /** The id of the asset, line or other record within which items keep their order. */
  subject(item: Sent<Payload>, ledger: Ledger): string;
  /** The rows that the rule reads. It is asked again once they are loaded, so one can lead to another. */
  needs(item: Sent<Payload>, ledger: Ledger): Need[];
  /** The rows that the server's answer carries, whatever the verdict. */
  touches(item: Sent<Payload>, ledger: Ledger): RowKey[];
  /** The row whose version a device gives as the payload's `baseVersion`. */
  basedOn?(payload: Payload): RowKey<VersionedCollection>;
  /** Fields that a device adds from what it shows, if the server knows them. */
  context?(payload: Payload, ledger: Ledger): Partial<Payload> | undefined;
  rule: Rule<Payload>;
}
