import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Collection } from '@waterops/domain';
import type { FailureKind, Mismatch } from '../api/failure';
import { sessionEnded } from './sessionSlice';

export interface QueueCounts {
  /** Pending or being sent. */
  queued: number;
  failed: number;
  rejected: number;
  /** Rejections that the user has not been shown. */
  unacknowledged: number;
}

/** A second pass over some collections, for what the first pass dropped or was not sent. */
export interface Refill {
  collections: Collection[];
  cursor: string | null;
  progress: number;
}

/** How far this device has followed the server's changes. */
export interface Position {
  cursor: string | null;
  /** The latest checkpoint that an answer or event brought, which can be past the cursor. */
  seen?: string;
  /** Whether it holds the whole network and the open work. False again after a reset. */
  complete: boolean;
  progress: number;
  lastSyncAt: string | null;
  refill?: Refill;
}

export type PullOutcome = 'succeeded' | 'storage' | FailureKind;

export interface SyncState {
  attached: boolean;
  /** Whether our server answered the last call. */
  reached: boolean;
  sending: boolean;
  pulling: boolean;
  /** How the latest sync ended. Null until one has, on this network. */
  lastPull: PullOutcome | null;
  storageFault: boolean;
  position: Position;
  counts: QueueCounts;
}

export interface Connection extends QueueCounts {
  online: boolean;
  /** Work that is worth showing: routine checks for changes are not. */
  syncing: boolean;
  hasSynced: boolean;
  /** Whether the latest sync succeeded. */
  isCurrent: boolean;
  /** The server answers, yet the latest sync failed. */
  isFailing: boolean;
  mismatch: Mismatch | null;
  /** From 0 to 1 until the device holds the whole network, and then null. */
  firstSyncProgress: number | null;
  /** From 0 to 1 while older records are still to come, and otherwise null. */
  refillProgress: number | null;
  lastSyncAt: string | null;
  errors: number;
  storageFault: boolean;
}

export const firstPosition: Position = {
  cursor: null,
  complete: false,
  progress: 0,
  lastSyncAt: null,
};

const initialState: SyncState = {
  attached: true,
  reached: true,
  sending: false,
  pulling: false,
  storageFault: false,
  lastPull: null,
  position: firstPosition,
  counts: { queued: 0, failed: 0, rejected: 0, unacknowledged: 0 },
};

function isOnline({ attached, reached }: SyncState): boolean {
  return attached && reached;
}

function describe(state: SyncState): Connection {
  const { position, counts, storageFault, lastPull } = state;
  const wasAnswered = lastPull !== null && lastPull !== 'unreachable';
  return {
    ...counts,
    online: isOnline(state),
    syncing: isOnline(state) && (state.sending || state.pulling),
    hasSynced: position.complete,
    isCurrent: isOnline(state) && lastPull === 'succeeded',
    isFailing: wasAnswered && lastPull !== 'succeeded',
    mismatch:
      lastPull === 'upgrade_app' || lastPull === 'upgrade_server'
        ? lastPull
        : null,
    firstSyncProgress: position.complete ? null : position.progress,
    refillProgress: position.refill?.progress ?? null,
    lastSyncAt: position.lastSyncAt,
    errors: counts.failed + counts.rejected,
    storageFault,
  };
}

function setter<Field extends keyof SyncState>(
  field: Field,
): (state: SyncState, action: PayloadAction<SyncState[Field]>) => void {
  return (state, { payload }) => {
    state[field] = payload;
  };
}

const idle = { sending: false, pulling: false, lastPull: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkAttached: state => ({ ...state, attached: true }),
    networkDetached: state => ({
      ...state,
      ...idle,
      attached: false,
      reached: false,
    }),
    serverRegained: state => ({ ...state, reached: true }),
    serverLost: state => ({ ...state, reached: false }),
    /** Sends and fetches at once, whatever the back-off says. */
    syncNow: state => ({ ...state, pulling: state.attached }),
    itemQueued(state) {
      state.counts.queued += 1;
    },
    pullEnded(state, { payload }: PayloadAction<PullOutcome>) {
      state.pulling = false;
      state.lastPull = payload;
    },
    sendingChanged: setter('sending'),
    pullingChanged: setter('pulling'),
    storageChecked: setter('storageFault'),
    positionChanged: setter('position'),
    queueCounted: setter('counts'),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => ({ ...state, ...idle })),
  selectors: {
    selectAttached: state => state.attached,
    selectOnline: isOnline,
    selectSending: state => state.sending,
    selectPosition: state => state.position,
    selectConnection: createSelector([(state: SyncState) => state], describe),
  },
});

export const {
  networkAttached,
  networkDetached,
  serverRegained,
  serverLost,
  syncNow,
  itemQueued,
  sendingChanged,
  pullingChanged,
  pullEnded,
  storageChecked,
  positionChanged,
  queueCounted,
} = syncSlice.actions;

export const {
  selectSending,
  selectAttached,
  selectOnline,
  selectPosition,
  selectConnection,
} = syncSlice.selectors;

export const foregrounded = createAction('sync/foregrounded');
export const timerFired = createAction('sync/timerFired');
export const itemsRetried = createAction('sync/itemsRetried');
export const pullWanted = createAction('sync/pullWanted');
/** A live event brought its row, so the cursor can catch up at leisure. */
export const cursorFellBehind = createAction('sync/cursorFellBehind');
