import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { AppText, Icon, IconTile, Touchable } from '../../shared/components';
import { corners, space, themedStyles, useTheme } from '../../theme';
import { useTabLinks } from './tabs';
import type { TabBarProps } from './tabs';

interface TopBarProps extends TabBarProps {
  /** At the end of the bar. */
  children: ReactNode;
}

const HEIGHT = 72;

export function TopBar({ children, ...bar }: TopBarProps): ReactElement {
  const styles = useStyles();
  const links = useTabLinks(bar);
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: HEIGHT + top }]}>
      <View style={styles.brand}>
        <IconTile icon="valve" solid />
        <AppText variant="subheading">{t('common.appName')}</AppText>
      </View>
      <View
        role="tablist"
        aria-label={t('shell.navigation')}
        style={styles.tabs}
      >
        {links.map(({ name, label, icon, isActive, control }) => {
          const color = isActive ? tones.brand.onBase : colors.muted;
          return (
            <Touchable
              key={name}
              {...control}
              style={[styles.tab, isActive && styles.active]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="control" style={{ color }}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxl,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tabs: { flexDirection: 'row', gap: space.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corners.control,
  },
  active: { backgroundColor: tones.brand.base },
  end: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
