import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { HistoryScreen } from '../../features/history';
import { selectionHistory } from '../../features/map';
import { AccountScreen } from '../../features/profile';
import { ReportListScreen } from '../../features/reports';
import { BottomBar } from './BottomBar';
import { MapTab } from './MapTab';
import { useTabs } from './tabs';
import type { TabName } from './tabs';

const Tabs = createBottomTabNavigator();

const screens: Record<TabName, ComponentType> = {
  Map: MapTab,
  Reports: ReportListScreen,
  History: HistoryScreen,
  Profile: AccountScreen,
};

function bottomBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <BottomBar
      current={state.routes[state.index].name}
      onSelect={tab => navigation.navigate(tab)}
    />
  );
}

export function MainTabs(): ReactElement {
  const tabs = useTabs();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={selectionHistory}
      screenOptions={{ headerShown: false }}
      tabBar={bottomBar}
    >
      {tabs.map(tab => (
        <Tabs.Screen key={tab} name={tab} component={screens[tab]} />
      ))}
    </Tabs.Navigator>
  );
}
