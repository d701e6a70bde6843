import type { EngineState } from '../state/types';
import { selectOnline } from '../state/syncSlice';

export type SessionStatus =
  'restoring' | 'signedOut' | 'active' | 'offline' | 'expired' | 'deactivated';

export function selectSessionStatus(state: EngineState): SessionStatus {
  const { phase, ending } = state.session;
  if (phase === 'restoring') {
    return phase;
  }
  if (phase === 'active') {
    return selectOnline(state) ? 'active' : 'offline';
  }
  if (!ending) {
    return 'signedOut';
  }
  return ending === 'deactivated' ? ending : 'expired';
}
