import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { corners, space, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface PushButtonProps {
  label: string;
  onPress(): void;
  variant?: 'solid' | 'tinted' | 'outline' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  /** Takes an equal share of a `ButtonRow`. */
  grow?: boolean;
  /** For a screen's main action in the field. */
  large?: boolean;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function PushButton({
  label,
  onPress,
  variant = 'solid',
  tone = 'brand',
  icon,
  busy,
  grow,
  large,
  style,
  ...touchable
}: PushButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { base, onBase, tint, ink } = tones[tone];
  const color = variant === 'solid' ? onBase : ink;
  const fills: Record<typeof variant, ViewStyle> = {
    solid: { backgroundColor: base },
    tinted: { backgroundColor: tint },
    outline: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: 1,
    },
    plain: {},
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        fills[variant],
        grow && styles.grow,
        large && styles.large,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={large ? 'subheading' : 'control'}
        centered
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  grow: { flexGrow: 1, flexBasis: 120 },
  large: { minHeight: 56 },
  label: { flexShrink: 1 },
});
