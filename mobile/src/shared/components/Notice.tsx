import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { corners, space, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { useShiftGuard } from '../utils';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Under the message, such as a button. */
  children?: ReactNode;
  /** From edge to edge, as a strip above a screen. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const toneIcons: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A message in the flow of a screen. Warnings and errors are read out as they appear. */
export function Notice({
  tone = 'brand',
  icon,
  title,
  message,
  children,
  flush,
  style,
  testID,
}: NoticeProps): ReactElement {
  const { tint, ink } = useTheme().tones[tone];
  useShiftGuard();
  const isUrgent = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        flush && styles.flush,
        { backgroundColor: tint },
        style,
      ]}
      testID={testID}
    >
      <Icon name={icon ?? toneIcons[tone]} size={22} color={ink} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText tone={tone}>{message}</AppText> : null}
        {children ? <View style={styles.more}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.control,
  },
  flush: { paddingHorizontal: space.lg, borderRadius: 0 },
  text: { flex: 1 },
  more: { marginTop: space.sm, gap: space.sm },
});
