import { can } from '@waterops/domain';
import { selectUser } from '../../services/session';
import { useAppSelector } from '../../services/state';
import type { IconName } from '../../shared/components';
import type { TabRoutes } from '../../shared/routes';

export type TabName = keyof TabRoutes;

export interface TabBarProps {
  current: string;
  onSelect(tab: TabName): void;
}

const icons: Record<TabName, { idle: IconName; active: IconName }> = {
  Map: { idle: 'map-outline', active: 'map' },
  Reports: { idle: 'clipboard-outline', active: 'clipboard' },
  History: { idle: 'time-outline', active: 'time' },
  Profile: { idle: 'person-circle-outline', active: 'person-circle' },
};

export function tabIcon(tab: TabName, isActive: boolean): IconName {
  return icons[tab][isActive ? 'active' : 'idle'];
}

export function useTabs(): TabName[] {
  const user = useAppSelector(selectUser);
  return user && can(user, 'reviewHistory')
    ? ['Map', 'Reports', 'History', 'Profile']
    : ['Map', 'Reports', 'Profile'];
}
