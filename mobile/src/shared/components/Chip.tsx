import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { corners, space, themedStyles, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  /** One of several that are on, one of a choice, a tab, or a button that opens a picker. */
  role?: 'checkbox' | 'radio' | 'tab' | 'button';
  icon?: IconName;
  /** In place of an icon, such as a map marker. */
  leading?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

interface ChipStripProps {
  label: string;
  role?: 'group' | 'radiogroup' | 'tablist';
  children: ReactNode;
  /** Scrolls out to the edges of a page, past its margins. */
  bleed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  icon,
  leading,
  ...touchable
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = selected ? tones.brand.onBase : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={
        role === 'checkbox' || role === 'radio' ? selected : undefined
      }
      aria-selected={role === 'tab' ? selected : undefined}
      {...touchable}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {leading ?? (icon && <Icon name={icon} size={16} color={color} />)}
        <AppText variant="label" style={[styles.label, { color }]}>
          {label}
        </AppText>
        {role === 'button' && (
          <Icon name="chevron-down" size={14} color={color} />
        )}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipStrip({
  label,
  role = 'group',
  children,
  bleed,
  contentStyle,
}: ChipStripProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.pastMargins]}
    >
      <View
        role={role}
        aria-label={label}
        style={[styles.strip, bleed && styles.margins, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: corners.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: space.lg,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    backgroundColor: tones.brand.base,
    borderColor: tones.brand.base,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  pastMargins: { marginHorizontal: -space.lg },
  margins: { paddingHorizontal: space.lg },
  strip: { flexDirection: 'row', gap: space.sm },
}));
