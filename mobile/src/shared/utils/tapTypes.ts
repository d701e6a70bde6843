import type { GestureResponderEvent, View } from 'react-native';

export interface Tap {
  x: number;
  y: number;
  /** In milliseconds, for comparing with other taps only. */
  at: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How a platform tells where taps and controls are, and shows that a place takes no tap. */
export interface TapSurface {
  /** Makes a plain view take presses without becoming a control. */
  pressProps(onPress: (event: GestureResponderEvent) => void): object;
  /** Nothing for a press by keyboard or screen reader, which cannot miss. */
  tapOf(event: GestureResponderEvent): Tap | undefined;
  boxOf(view: View): Box | undefined;
  /** Covers the place of a tap whenever the tapped control is no longer there. */
  shield(event: GestureResponderEvent, reach: number, until: number): void;
  hold(view: View, ms: number): void;
}
