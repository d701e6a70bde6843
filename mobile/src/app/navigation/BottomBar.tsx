import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { AppText, Icon, Touchable } from '../../shared/components';
import { useKeyboardIsUp, useWideLayout } from '../../shared/utils';
import { corners, space, themedStyles, useTheme } from '../../theme';
import { useTabLinks } from './tabs';
import type { TabBarProps } from './tabs';

/** A wide screen has its tabs on top, and needs only the room for a tablet's home bar. */
export function BottomBar(bar: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const links = useTabLinks(bar);
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const keyboardIsUp = useKeyboardIsUp();
  if (keyboardIsUp) {
    return null;
  }
  if (isWide) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <View
      role="tablist"
      aria-label={t('shell.navigation')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {links.map(({ name, label, icon, isActive, control }) => (
        <Touchable key={name} {...control} style={styles.tab}>
          <View style={[styles.icon, isActive && styles.active]}>
            <Icon
              name={icon}
              size={22}
              color={isActive ? tones.brand.ink : colors.muted}
            />
          </View>
          <AppText
            variant="micro"
            tone={isActive ? 'brand' : 'muted'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  icon: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  active: { backgroundColor: tones.brand.tint },
}));
