import { Children } from 'react';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import {
  directionOfText,
  inReadingOrder,
  platformLocale,
  sentenceDirection,
  useDirection,
} from '../../i18n';
import { typeScale, useTheme } from '../../theme';
import type { TextVariant, Tone } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  centered?: boolean;
  /** For a code, coordinate or address, which reads left-to-right in any language. */
  ltr?: boolean;
}

/** Stands at the start of the layout, and runs in the direction of its own words. */
export function AppText({
  variant = 'body',
  tone,
  centered,
  ltr,
  style,
  children,
  ...text
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const direction = useDirection();
  const color =
    tone === 'muted' ? colors.muted : tone ? tones[tone].ink : colors.text;
  const textAlign = centered ? 'center' : platformLocale.textStart(direction);
  const parts = Children.toArray(children);
  const plain = parts.filter(part => typeof part !== 'object');
  const words = plain.join('');
  const own = ltr ? 'ltr' : directionOfText(words, sentenceDirection());
  return (
    <Text
      {...platformLocale.directionProps(words ? own : direction)}
      {...text}
      style={[typeScale[variant], { color, textAlign }, style]}
    >
      {plain.length === parts.length
        ? platformLocale.directedText(inReadingOrder(words, own), own)
        : children}
    </Text>
  );
}
