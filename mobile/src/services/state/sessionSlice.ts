import { createAction, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@waterops/domain';

/** Why a session stopped without its user signing out. The outbox is kept. */
export type Ending = 'refused' | 'offline_too_long' | 'deactivated';

export interface SessionState {
  phase: 'restoring' | 'active' | 'ended';
  /** After an ending, whose work is waiting. Null once they sign out. */
  user: User | null;
  ending: Ending | null;
  mapToken: string | null;
  /** Set only on the last day that the session lasts without the server. */
  offlineHoursLeft: number | null;
}

const initialState: SessionState = {
  phase: 'restoring',
  user: null,
  ending: null,
  mapToken: null,
  offlineHoursLeft: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _,
      { payload }: PayloadAction<Pick<SessionState, 'user' | 'mapToken'>>,
    ) => ({ ...initialState, ...payload, phase: 'active' as const }),
    sessionEnded: (
      _,
      { payload }: PayloadAction<Pick<SessionState, 'user' | 'ending'>>,
    ) => ({ ...initialState, ...payload, phase: 'ended' as const }),
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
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
    selectEnding: state => state.ending,
    selectMapToken: state => state.mapToken,
    selectOfflineHoursLeft: state => state.offlineHoursLeft,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userChanged,
  mapTokenRenewed,
  offlineLimitChecked,
} = sessionSlice.actions;

export const {
  selectUser,
  selectLastUser,
  selectEnding,
  selectMapToken,
  selectOfflineHoursLeft,
} = sessionSlice.selectors;

export const signInRefused = createAction<Ending>('session/signInRefused');
