import { can } from '@waterops/domain';
import type { PressableProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { selectUser } from '../../services/session';
import { useAppSelector } from '../../services/state';
import type { IconName } from '../../shared/components';
import type { TabRoutes } from '../../shared/routes';

export type TabName = keyof TabRoutes;

export interface TabBarProps {
  current: string;
  onSelect(tab: TabName): void;
}

interface TabLink {
  name: TabName;
  label: string;
  icon: IconName;
  isActive: boolean;
  control: Omit<PressableProps, 'style'>;
}

const icons: Record<TabName, { idle: IconName; active: IconName }> = {
  Map: { idle: 'map-outline', active: 'map' },
  Reports: { idle: 'clipboard-outline', active: 'clipboard' },
  History: { idle: 'time-outline', active: 'time' },
  Profile: { idle: 'person-circle-outline', active: 'person-circle' },
};

export function useTabs(): TabName[] {
  const user = useAppSelector(selectUser);
  return user && can(user, 'reviewHistory')
    ? ['Map', 'Reports', 'History', 'Profile']
    : ['Map', 'Reports', 'Profile'];
}

/** What either bar draws. */
export function useTabLinks({ current, onSelect }: TabBarProps): TabLink[] {
  const { t } = useTranslation();
  return useTabs().map(name => {
    const label = t(`shell.tabs.${name}`);
    const isActive = name === current;
    return {
      name,
      label,
      isActive,
      icon: icons[name][isActive ? 'active' : 'idle'],
      control: {
        role: 'tab',
        'aria-label': label,
        'aria-selected': isActive,
        onPress: () => onSelect(name),
      },
    };
  });
}
