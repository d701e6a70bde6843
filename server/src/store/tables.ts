import type {
  Asset,
  Command,
  ItemKind,
  Report,
  ReportUpdate,
  Role,
  Stored,
  User,
  WaterLine,
  Zone,
} from '@waterops/domain';
import type { LineExtent } from './lineExtent';

/** `seq` is the row's place among all changes; no two rows share one. */
type Synced<T> = Stored<T> & { seq: number };

/** `stamps` is the JSON text of the record's `FieldStamps`. */
type Versioned<T> = Synced<T> & { stamps: string };

/** The single row that every writing transaction locks and raises. */
interface CounterRow {
  /** Tells this database from any other, and from itself before a restore. */
  epoch: string;
  head: number;
  /** JSON text: the last `seq` that each topic took. */
  latest: string;
  demo: number;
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

export interface Tables {
  schemaVersion: { version: number };
  counter: CounterRow;
  /** `boundary` is the JSON text of MultiPolygon coordinates, for placing imported rows. */
  zones: Synced<Zone> & { boundary: string | null };
  users: Synced<User> & { passwordHash: string | null };
  assets: Versioned<Asset>;
  waterLines: Versioned<WaterLine> & LineExtent;
  reports: Versioned<Report>;
  reportUpdates: Synced<ReportUpdate>;
  /** `recent` marks the commands that sync carries. */
  commands: Synced<Command> & { recent: number };
  judgedItems: JudgedItemRow;
  accountEvents: AccountEventRow;
  signIns: SignInRow;
  tokens: TokenRow;
  signInFailures: SignInFailureRow;
}
