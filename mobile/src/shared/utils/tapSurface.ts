import type { Box, TapSurface } from './tapTypes';

export const tapSurface: TapSurface = {
  pressProps: onPress => ({
    onStartShouldSetResponder: () => true,
    onResponderRelease: onPress,
  }),
  tapOf: ({ nativeEvent }) =>
    nativeEvent?.changedTouches?.length
      ? { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() }
      : undefined,
  boxOf: view => {
    let box: Box | undefined;
    // The New Architecture calls back at once.
    view.measureInWindow((x, y, width, height) => {
      box = { x, y, width, height };
    });
    return box;
  },
  // On a phone, refusing the tap is enough.
  shield: () => undefined,
  hold: () => undefined,
};
