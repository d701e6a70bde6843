import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { coversAllZones } from '@waterops/domain';
import type { Actor, Role, User } from '@waterops/domain';

/** Why a session stopped without its user signing out. The outbox is kept. */
export type Ending = 'refused' | 'offline_too_long' | 'deactivated';

export interface SessionState {
  phase: 'restoring' | 'active' | 'ended';
  /** After an ending, whose work is waiting. Null once they sign out. */
  user: User | null;
  /** Their role and zones as they last knew them. */
  knownAccess: Actor | null;
  ending: Ending | null;
  mapToken: string | null;
  /** Set only on the last day that the session lasts without the server. */
  offlineHoursLeft: number | null;
}

const initialState: SessionState = {
  phase: 'restoring',
  user: null,
  knownAccess: null,
  ending: null,
  mapToken: null,
  offlineHoursLeft: null,
};

interface AccessChange {
  formerRole?: Role;
  hasNewZones?: boolean;
}

const zonesOf = (actor: Actor): string | true =>
  coversAllZones(actor) || [...actor.zoneIds].sort().join();

function accessChange(known: Actor | null, user: User | null): AccessChange {
  return known && user
    ? {
        formerRole: known.role === user.role ? undefined : known.role,
        hasNewZones: zonesOf(known) !== zonesOf(user),
      }
    : {};
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _,
      {
        payload,
      }: PayloadAction<Pick<SessionState, 'user' | 'knownAccess' | 'mapToken'>>,
    ) => ({ ...initialState, ...payload, phase: 'active' as const }),
    sessionEnded: (
      _,
      { payload }: PayloadAction<Pick<SessionState, 'user' | 'ending'>>,
    ) => ({ ...initialState, ...payload, phase: 'ended' as const }),
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    accessAcknowledged(state, { payload }: PayloadAction<Actor>) {
      state.knownAccess = payload;
    },
    mapTokenRenewed(state, { payload }: PayloadAction<string>) {
      state.mapToken = state.phase === 'active' ? payload : null;
    },
    offlineLimitChecked(state, { payload }: PayloadAction<number | null>) {
      state.offlineHoursLeft = payload;
    },
  },
  selectors: {
    /** Null unless the app is open to them. */
    selectUser: ({ phase, user }) => (phase === 'active' ? user : null),
    selectLastUser: state => state.user,
    selectAccessChange: createSelector(
      [
        (state: SessionState) => state.knownAccess,
        (state: SessionState) => state.user,
      ],
      accessChange,
    ),
    selectEnding: state => state.ending,
    selectMapToken: state => state.mapToken,
    selectOfflineHoursLeft: state => state.offlineHoursLeft,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userChanged,
  accessAcknowledged,
  mapTokenRenewed,
  offlineLimitChecked,
} = sessionSlice.actions;

export const {
  selectUser,
  selectLastUser,
  selectAccessChange,
  selectEnding,
  selectMapToken,
  selectOfflineHoursLeft,
} = sessionSlice.selectors;

export const signInRefused = createAction<Ending>('session/signInRefused');
