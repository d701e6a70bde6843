import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { AppText, Icon, IconTile, Touchable } from '../../shared/components';
import { corners, space, themedStyles, useTheme } from '../../theme';
import { tabIcon, useTabs } from './tabs';
import type { TabBarProps } from './tabs';

interface TopBarProps extends TabBarProps {
  /** At the end of the bar. */
  children: ReactNode;
}

export function TopBar({
  current,
  onSelect,
  children,
}: TopBarProps): ReactElement {
  const styles = useStyles();
  const tabs = useTabs();
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.brand}>
        <IconTile icon="valve" solid />
        <AppText variant="subheading">{t('common.appName')}</AppText>
      </View>
      <View
        role="tablist"
        aria-label={t('shell.navigation')}
        style={styles.tabs}
      >
        {tabs.map(tab => {
          const isActive = tab === current;
          const color = isActive ? tones.brand.onBase : colors.muted;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`shell.tabs.${tab}`)}
              onPress={() => onSelect(tab)}
              style={[styles.tab, isActive && styles.active]}
            >
              <Icon name={tabIcon(tab, isActive)} color={color} />
              <AppText variant="control" style={{ color }}>
                {t(`shell.tabs.${tab}`)}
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
    minHeight: 72,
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
  end: { flex: 1, alignItems: 'flex-end' },
}));
