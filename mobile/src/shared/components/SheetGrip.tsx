import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';

interface SheetGripProps {
  /** How far down the sheet is pulled. */
  pull: Animated.Value;
  onClose(): void;
  children: ReactNode;
}

const TAP_SLACK = 12;
const CLOSING_PULL = 64;

/** The top of a sheet, by which it is pulled down to close. */
export function SheetGrip({
  pull,
  onClose,
  children,
}: SheetGripProps): ReactElement {
  const pan = usePanGesture({
    testID: 'sheet-pull',
    activeOffsetY: TAP_SLACK,
    onUpdate: ({ translationY }) => pull.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      // It always springs back, since a sheet with typed text stays to ask.
      Animated.spring(pull, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: false,
      }).start();
      if (!canceled && translationY > CLOSING_PULL) {
        onClose();
      }
    },
  });
  // On Android a modal is a window of its own, outside the app's gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
