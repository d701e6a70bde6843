import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { can } from '@waterops/domain';
import type { User } from '@waterops/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { AlertsScreen } from '../../features/alerts';
import { AssetDetailScreen } from '../../features/assets';
import { PasswordScreen, SignInScreen } from '../../features/auth';
import { ValveChecksScreen } from '../../features/checks';
import { AssetFormScreen } from '../../features/editor';
import { TraceScreen } from '../../features/isolation';
import { JobListScreen, JobScreen } from '../../features/jobs';
import { SwitchListFormScreen, SwitchListScreen } from '../../features/lists';
import { OfflineMapsScreen } from '../../features/offline-maps';
import { SyncQueueScreen } from '../../features/queue';
import { ReportDetailScreen, ReportFormScreen } from '../../features/reports';
import { SummaryScreen } from '../../features/summary';
import { joinFacts, useDirection, useTranslation } from '../../i18n';
import { useDraftStore } from '../../services/drafts';
import { selectSessionStatus, selectUser } from '../../services/session';
import { useAppSelector } from '../../services/state';
import type { StackRoutes } from '../../shared/routes';
import { DraftContext } from '../../shared/utils';
import { useTheme } from '../../theme';
import { Splash } from '../providers/Splash';
import { forgetAddress } from './forgetAddress';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { SignedInFrame } from './SignedInFrame';

const Stack = createNativeStackNavigator<StackRoutes>();

function frame(props: Parameters<typeof SignedInFrame>[0]): ReactElement {
  return <SignedInFrame {...props} />;
}

function SignedInScreens({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const direction = useDirection();
  const { isDark, colors } = useTheme();
  const drafts = useDraftStore();
  // A form that is open when its user is demoted stays, and says why it cannot save.
  const [hasEditor, setHasEditor] = useState(false);
  if (!hasEditor && can(user, 'editNetwork')) {
    setHasEditor(true);
  }
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer
      linking={linking}
      direction={direction}
      theme={theme}
      documentTitle={{
        formatter: options => joinFacts(options?.title, t('common.appName')),
      }}
    >
      <DraftContext value={drafts}>
        <Stack.Navigator screenOptions={{ headerShown: false }} layout={frame}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
          <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
          <Stack.Screen name="ReportForm" component={ReportFormScreen} />
          <Stack.Screen name="Trace" component={TraceScreen} />
          <Stack.Screen name="Job" component={JobScreen} />
          <Stack.Screen name="Jobs" component={JobListScreen} />
          <Stack.Screen name="SwitchList" component={SwitchListScreen} />
          <Stack.Screen
            name="SwitchListForm"
            component={SwitchListFormScreen}
          />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="ValveChecks" component={ValveChecksScreen} />
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
          <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          {can(user, 'reviewHistory') && (
            <Stack.Screen name="Summary" component={SummaryScreen} />
          )}
          {hasEditor && (
            <Stack.Screen name="AssetForm" component={AssetFormScreen} />
          )}
        </Stack.Navigator>
      </DraftContext>
    </NavigationContainer>
  );
}

/**
 * While signed out there is no navigator, so no link reaches a screen. The
 * address stays as it was, and is followed after signing in.
 */
export function RootNavigator(): ReactElement {
  const user = useAppSelector(selectUser);
  const isRestoring = useAppSelector(
    state => selectSessionStatus(state) === 'restoring',
  );
  const wasSignedIn = useRef(false);

  useEffect(() => {
    if (wasSignedIn.current && !user) {
      forgetAddress();
    }
    wasSignedIn.current = user !== null;
  }, [user]);

  if (isRestoring) {
    return <Splash />;
  }
  return user ? <SignedInScreens user={user} /> : <SignInScreen />;
}
