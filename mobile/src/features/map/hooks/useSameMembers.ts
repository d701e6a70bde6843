import { useRef } from 'react';
import { shallowEqual } from 'react-redux';

/** Keeps the last array or object for as long as new ones have the same members. */
export function useSameMembers<Value extends object>(value: Value): Value {
  const kept = useRef(value);
  if (!shallowEqual(kept.current, value)) {
    kept.current = value;
  }
  return kept.current;
}
