import {
  getFocusedRouteNameFromRoute,
  StackActions,
} from '@react-navigation/native';
import type {
  NavigationHelpers,
  ParamListBase,
  StackNavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AlertBell, AlertNotice } from '../../features/alerts';
import { AccessNotice, DraftNotice, LastDayNotice } from '../../features/auth';
import {
  ConnectionBanner,
  RejectionNotice,
  StorageNotice,
} from '../../features/queue';
import { useKeyboardIsUp, useWideLayout } from '../../shared/utils';
import { TopBar } from './TopBar';

interface SignedInFrameProps {
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** What stays above every screen: the connection, anything urgent, and on a desk the tabs. */
export function SignedInFrame({
  state,
  navigation,
  children,
}: SignedInFrameProps): ReactElement {
  const isWide = useWideLayout();
  const keyboardIsUp = useKeyboardIsUp();
  const isOnQueue = state.routes[state.index].name === 'SyncQueue';
  const openQueue = (): void => navigation.navigate('SyncQueue');
  const bell = <AlertBell onPress={() => navigation.navigate('Alerts')} />;
  return (
    <View style={styles.fill}>
      <View role="banner" style={styles.header}>
        {isWide ? (
          <TopBar
            current={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Map'}
            onSelect={screen =>
              navigation.dispatch(StackActions.popTo('Tabs', { screen }))
            }
          >
            <ConnectionBanner shape="pill" onPress={openQueue} />
            {bell}
          </TopBar>
        ) : (
          <ConnectionBanner shape="strip" onPress={openQueue} trailing={bell} />
        )}
        {!keyboardIsUp && (
          <ScrollView>
            <AlertNotice />
            <StorageNotice />
            <LastDayNotice />
            <AccessNotice />
            {!isOnQueue && <RejectionNotice onReview={openQueue} />}
          </ScrollView>
        )}
        <DraftNotice screen={state.routes[state.index].name} />
      </View>
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With large text the notices scroll, so that the screen keeps its room.
  header: { maxHeight: '45%' },
});
