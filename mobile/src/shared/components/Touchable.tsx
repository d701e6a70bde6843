import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { sizes } from '../../theme';
import { useTapGuard } from '../utils';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a glove, dimmed while pressed, and deaf to stray taps. */
export function Touchable({
  style,
  onPress,
  ...pressable
}: TouchableProps): ReactElement {
  const guard = useTapGuard(pressable['aria-label']);
  return (
    <Pressable
      role="button"
      {...pressable}
      ref={guard.ref}
      onPress={event => guard.admits(event) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
