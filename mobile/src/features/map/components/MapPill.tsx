import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { AppText, Touchable } from '../../../shared/components';
import { corners, shadows, space, themedStyles } from '../../../theme';

interface MapPillProps extends ComponentProps<typeof Touchable> {
  label: string;
  isOn: boolean;
  /** Stands before the label. */
  children: ReactNode;
}

/** A switch that floats over the map. */
export function MapPill({
  label,
  isOn,
  children,
  ...touchable
}: MapPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      style={[styles.pill, isOn && styles.on]}
    >
      {children}
      <AppText variant="control" style={[styles.label, isOn && styles.labelOn]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones, isDark }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.rule,
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  on: { backgroundColor: tones.brand.base, borderColor: tones.brand.base },
  label: { flexShrink: 1 },
  labelOn: { color: tones.brand.onBase },
}));
