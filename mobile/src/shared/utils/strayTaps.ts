import { useLayoutEffect, useMemo, useState } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { tapSurface } from './tapSurface';
import type { Box, Tap } from './tapTypes';

/** Two taps this close in time and place are one double tap, even in gloves. */
const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = 24;
/** No one sees a change and aims at it sooner than this. */
const REACTION_MS = 300;

interface Control {
  view: { current: View | null };
  heldUntil: number;
}

interface TapGuard {
  ref: Control['view'];
  admits(event?: GestureResponderEvent): boolean;
}

const controls = new Set<Control>();
let lastTap: (Tap & { control: Control; label?: string }) | undefined;
let lastPressAt = -Infinity;

function isStray(tap: Tap, control: Control, label?: string): boolean {
  if (performance.now() < control.heldUntil) {
    return true;
  }
  return (
    lastTap !== undefined &&
    tap.at - lastTap.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_REACH &&
    (control !== lastTap.control || label !== lastTap.label)
  );
}

/**
 * Refuses a tap that was meant for whatever stood in a control's place a moment
 * before. A new label makes it another control, as when Close turns into Open.
 */
export function useTapGuard(label?: string): TapGuard {
  const [control] = useState<Control>(() => ({
    view: { current: null },
    heldUntil: 0,
  }));
  useLayoutEffect(() => {
    controls.add(control);
    return () => {
      controls.delete(control);
    };
  }, [control]);

  return {
    ref: control.view,
    admits: event => {
      const tap = event && tapSurface.tapOf(event);
      if (tap && isStray(tap, control, label)) {
        return false;
      }
      if (tap) {
        lastTap = { ...tap, control, label };
        tapSurface.shield(
          event,
          DOUBLE_TAP_REACH,
          performance.now() + DOUBLE_TAP_MS,
        );
      }
      lastPressAt = performance.now();
      return true;
    },
  };
}

function overlap(one: Box, other: Box): boolean {
  return (
    one.x < other.x + other.width &&
    other.x < one.x + one.width &&
    one.y < other.y + other.height &&
    other.y < one.y + one.height
  );
}

function boxesOfControls(): Map<Control, Box> {
  return new Map(
    [...controls].flatMap(control => {
      const view = control.view.current;
      const box = view && tapSurface.boxOf(view);
      return box ? [[control, box] as const] : [];
    }),
  );
}

/** Call it before a change, and its result after. What follows a press is expected, and holds nothing. */
function expectShift(): () => void {
  if (performance.now() - lastPressAt < DOUBLE_TAP_MS) {
    return () => undefined;
  }
  const before = boxesOfControls();
  return () => {
    const earlier = [...before];
    boxesOfControls().forEach((box, control) => {
      const tookAnothersPlace =
        box.y !== before.get(control)?.y &&
        earlier.some(([other, was]) => other !== control && overlap(box, was));
      if (tookAnothersPlace && control.view.current) {
        control.heldUntil = performance.now() + REACTION_MS;
        tapSurface.hold(control.view.current, REACTION_MS);
      }
    });
  };
}

/** For a part that comes, goes or changes by itself: whatever it puts under a falling finger waits a moment. */
export function useShiftGuard(content?: unknown): void {
  // While it renders, the screen is still as it was.
  const shifted = useMemo(expectShift, [content]);
  useLayoutEffect(shifted, [shifted]);
  useLayoutEffect(() => () => queueMicrotask(expectShift()), []);
}
