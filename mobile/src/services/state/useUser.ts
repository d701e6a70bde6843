import type { Actor } from '@waterops/domain';
import { selectUser } from './sessionSlice';
import { useAppSelector } from './hooks';

/** Covers no zone, so every rule refuses it. */
const SIGNED_OUT: Actor = { id: '', role: 'inspector', zoneIds: [] };

/** Whom the rules judge, for screens that stand behind sign-in. */
export function useUser(): Actor {
  return useAppSelector(selectUser) ?? SIGNED_OUT;
}
