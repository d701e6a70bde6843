import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { warnBeforeUnload } from './warnBeforeUnload';

export interface LeaveGuard {
  isAsking: boolean;
  stay(): void;
  leave(): void;
  /** Call once the form is saved, just before navigating away. */
  release(): void;
}

/** Holds a screen with unsaved input until the user answers a `LeaveDialog`. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isReleased.current) {
      navigation.dispatch(data.action);
    } else {
      setHeld(data.action);
    }
  });
  useEffect(
    () => (hasUnsavedInput ? warnBeforeUnload() : undefined),
    [hasUnsavedInput],
  );

  return {
    isAsking: held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) {
        navigation.dispatch(held);
      }
    },
    release: () => {
      isReleased.current = true;
    },
  };
}
