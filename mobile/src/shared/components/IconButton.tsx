import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { corners, shadows, themedStyles, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` stands over a map. */
  variant?: 'plain' | 'tinted' | 'floating';
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'neutral',
  style,
  ...touchable
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { tint, ink } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[
        styles.button,
        variant === 'tinted' && { backgroundColor: tint },
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, isDark }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.rule,
    ...shadows.raised,
  },
}));
