import type {
  Collection,
  CollectionWith,
  ItemKind,
  RecordOf,
  Role,
  Stored,
  VersionedCollection,
} from '@waterops/domain';
import type { ImportedRow } from './importedRow';
import type { LineExtent } from './lineExtent';

/** Columns that only the server has. */
interface PrivateColumns {
  users: { email: string; passwordHash: string | null };
  waterLines: LineExtent;
}

type SyncedRow<C extends Collection> = Stored<RecordOf<C>> & {
  /** The row's place among all changes; no two rows share one. */
  seq: number;
} & (C extends keyof PrivateColumns ? PrivateColumns[C] : unknown) &
  // The JSON text of the record's `FieldStamps`.
  (C extends VersionedCollection ? { stamps: string } : unknown) &
  // 1 for the rows that sync carries.
  (C extends CollectionWith<{ recent: object }> ? { recent: number } : unknown);

type SyncedTables = { [C in Collection]: SyncedRow<C> };

/** The single row that every writing transaction locks and raises. */
export interface CounterRow {
  head: number;
  /** The mark of the commit that took `head`. */
  mark: string;
  /** JSON text: the last `seq` that each topic took. */
  latest: string;
  demo: number;
  restoredAt: string | null;
  /** The latest time at which an item was received. */
  latestTime: string | null;
  /** Set while the server's clock reads earlier than `latestTime`. */
  clockBehindSince: string | null;
}

/** An item and its verdict. Never changed or removed. */
export interface JudgedItemRow {
  id: string;
  userId: string;
  role: Role;
  deviceId: string;
  /** Null, like `statedAt`, for a malformed item. */
  kind: ItemKind | null;
  /** The payload as JSON text, or a digest of a malformed item. */
  content: string;
  statedAt: string | null;
  receivedAt: string;
  /** JSON text. */
  verdict: string;
}

/** A change to an account or its sign-ins. Never changed or removed. */
export interface AccountEventRow {
  seq: number;
  userId: string;
  event:
    | 'created'
    | 'changed'
    | 'password_changed'
    | 'signed_in'
    | 'signed_out'
    | 'signed_out_everywhere'
    | 'stale_token_presented';
  detail: string;
  at: string;
}

interface SignInRow {
  id: string;
  userId: string;
  /** The newest generation of refresh token that has been presented. */
  usedGeneration: number;
  expiresAt: number;
}

export interface TokenRow {
  hash: string;
  signInId: string;
  kind: 'access' | 'refresh' | 'map';
  generation: number;
  /** Null lasts as long as the sign-in. */
  expiresAt: number | null;
}

interface SignInFailureRow {
  address: string;
  emailHash: string;
  at: number;
}

export interface Tables extends SyncedTables {
  schemaVersion: { version: number };
  counter: CounterRow;
  /** One row for each transaction that raised the counter, to `head`. */
  commits: { head: number; mark: string };
  /** A row is made when an item names the photo, and gets its JPEG later. */
  photos: { id: string; authorId: string; jpeg: Buffer | null };
  importedRows: ImportedRow;
  judgedItems: JudgedItemRow;
  accountEvents: AccountEventRow;
  signIns: SignInRow;
  tokens: TokenRow;
  signInFailures: SignInFailureRow;
}
