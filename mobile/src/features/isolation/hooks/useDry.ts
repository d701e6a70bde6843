import { useIsFocused } from '@react-navigation/native';
import type { DryTrace } from '@waterops/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { findDry } from '../../../services/jobs';
import type { Section } from '../../../services/jobs';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';

export type Dry = DryTrace | { outcome: 'unreadable' | 'pending' };

/** Who else loses water. It is worked out again when the section or what was shut for it changes, and after each sync. */
export function useDry({ request, trace }: Section, shut?: string[]): Dry {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const syncedAt = useAppSelector(state => selectConnection(state).lastSyncAt);
  const shape = trace.outcome === 'traced' ? trace.stretches : trace;
  const shutKey = shut?.join();
  const [found, setFound] = useState<{ shape: unknown; dry: Dry }>();
  const find = useEffectEvent(() => dispatch(findDry({ ...request, shut })));

  useEffect(() => {
    let isWanted = isFocused;
    if (isWanted) {
      void find().then(dry => isWanted && setFound({ shape, dry }));
    }
    return () => {
      isWanted = false;
    };
  }, [shape, shutKey, syncedAt, isFocused]);

  return found?.shape === shape ? found.dry : { outcome: 'pending' };
}
