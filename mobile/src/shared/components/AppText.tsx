import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { platformLocale, useDirection } from '../../i18n';
import { typeScale, useTheme } from '../../theme';
import type { TextVariant, Tone } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  centered?: boolean;
  /** For a code, coordinate or address, which reads left-to-right in any language. */
  ltr?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  centered,
  ltr,
  style,
  ...text
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const direction = useDirection();
  const color =
    tone === 'muted' ? colors.muted : tone ? tones[tone].ink : colors.text;
  const textAlign = centered ? 'center' : platformLocale.textStart(direction);
  return (
    <Text
      {...(ltr && platformLocale.directionProps('ltr'))}
      {...text}
      style={[typeScale[variant], { color, textAlign }, style]}
    />
  );
}
