import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AuthApi } from '../api/auth';
import type { ServerApi } from '../api/serverApi';
import type { SqlRunner } from '../database/types';
import type { Credentials } from './credentials';
import type { SessionState } from './sessionSlice';
import type { ServerClock } from './serverClock';
import type { SyncState } from './syncSlice';
import type { PlatformPorts, StandardPorts } from './ports';

export interface EngineState {
  session: SessionState;
  sync: SyncState;
}

export interface Transaction extends SqlRunner {
  /** Dispatches the action once the transaction has committed, and never if it fails. */
  publish(action: UnknownAction): void;
}

export type Work<Result> = (transaction: Transaction) => Promise<Result>;

export interface Committer {
  commit<Result>(work: Work<Result>): Promise<Result>;
  /** Rejects, having done nothing, if that user is no longer signed in. */
  commitAs<Result>(userId: string, work: Work<Result>): Promise<Result>;
}

/** What sagas, thunks and queries work with. */
export interface Services extends PlatformPorts, StandardPorts, Committer {
  auth: AuthApi;
  api: ServerApi;
  credentials: Credentials;
  serverClock: ServerClock;
}

export type AppThunk<Result> = ThunkAction<
  Result,
  EngineState,
  Services,
  UnknownAction
>;
