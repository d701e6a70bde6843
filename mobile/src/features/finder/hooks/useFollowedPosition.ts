import { useEffect, useState } from 'react';
import { locator } from '../../../services/device';
import type { LocationOutcome } from '../../../services/device';

interface FollowedPosition {
  /** Undefined until the device first answers. */
  outcome: LocationOutcome | undefined;
  retry(): void;
}

export function useFollowedPosition(): FollowedPosition {
  const [outcome, setOutcome] = useState<LocationOutcome>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => locator.follow(setOutcome), [attempt]);
  return {
    outcome,
    retry() {
      setOutcome(undefined);
      setAttempt(attempt + 1);
    },
  };
}
