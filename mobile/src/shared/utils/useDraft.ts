import { useFocusEffect, useRoute } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { useLeaveGuard } from './useLeaveGuard';
import type { LeaveGuard } from './useLeaveGuard';

/** The signed-in user's half-written input, as JSON text by key. */
interface Drafts {
  read(key: string): Promise<string | null>;
  /** Null removes it. `route` is the screen to which a reminder leads. */
  write(key: string, json: string | null, route?: object): void;
  /** Marks it as the input that a save would use up, until the returned function is called. */
  show(key: string): () => void;
}

export const DraftContext = createContext<Drafts | null>(null);

/**
 * Stores `value` as it changes, and gives back what was stored under `key` before.
 * With no key it does neither, and a null value is not worth keeping. Returns a way to discard it.
 */
function useDraft<Value>(
  key: string | undefined,
  value: Value | null,
  restore: (kept: Value) => void,
  route?: object,
): () => void {
  const drafts = useContext(DraftContext);
  const json = value === null ? null : JSON.stringify(value);
  // What a form opens with is not the user's input, and must not replace a draft.
  const lastSeen = useRef(json);
  const isTouched = useRef(false);

  const restoreKept = useEffectEvent(restore);
  useEffect(() => {
    let isWanted = true;
    isTouched.current = false;
    if (key) {
      drafts?.read(key).then(kept => {
        if (kept && isWanted && !isTouched.current) {
          restoreKept(JSON.parse(kept));
        }
      });
    }
    return () => {
      isWanted = false;
    };
  }, [drafts, key]);

  useFocusEffect(
    useCallback(() => (key ? drafts?.show(key) : undefined), [drafts, key]),
  );

  const store = useEffectEvent(() => {
    if (key && json !== lastSeen.current && (json || isTouched.current)) {
      isTouched.current = true;
      drafts?.write(key, json, route);
    }
    lastSeen.current = json;
  });
  useEffect(() => store(), [json]);

  return () => (key ? drafts?.write(key, null) : undefined);
}

/** For a sheet, which has a key only while open. Closing it, saved or not, discards its input. */
export function useSheetDraft<Value>(
  key: string | undefined,
  unsaved: Value | null,
  restore: (kept: Value) => void,
): void {
  const discard = useDraft(key, unsaved, restore);
  const last = useRef({ key, discard });
  useEffect(() => {
    if (last.current.key !== key) {
      last.current.discard();
    }
    last.current = { key, discard };
  });
}

/**
 * A `useLeaveGuard` for a form whose input also outlives the session and the app.
 * The input is discarded once the form is saved (`release`) or knowingly left.
 */
export function useKeptForm<Values>(
  key: string,
  unsaved: Values | null,
  restore: (kept: Values) => void,
): LeaveGuard {
  const { name, params } = useRoute();
  const discard = useDraft(key, unsaved, restore, { name, params });
  const guard = useLeaveGuard(unsaved !== null);
  return {
    ...guard,
    leave: () => {
      discard();
      guard.leave();
    },
    release: () => {
      discard();
      guard.release();
    },
  };
}
