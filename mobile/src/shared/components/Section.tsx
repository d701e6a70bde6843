import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** At the end of the strip, such as a count or a button. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A titled part of a form or a detail screen. */
export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.strip}>
          <AppText role="heading" aria-level={2} variant="strong">
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  section: { gap: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginVertical: space.xs,
  },
  strip: {
    flex: 1,
    paddingStart: space.sm,
    borderStartWidth: 3,
    borderColor: tones.brand.base,
  },
}));
