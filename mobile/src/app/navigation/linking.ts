import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../../shared/routes';

const parse = { lat: Number, lng: Number };

export const linking: LinkingOptions<StackRoutes> = {
  // Only the browser has addresses: no link from outside opens the phone app.
  prefixes: [],
  config: {
    // Puts the map beneath a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: { path: 'map', parse },
          Reports: 'reports',
          History: 'history',
          Profile: 'profile',
        },
      },
      AssetDetail: 'assets/:assetId',
      AssetForm: { path: 'edit', parse },
      ReportDetail: 'reports/:reportId',
      ReportForm: { path: 'new-report', parse },
      ValveChecks: 'checks',
      Alerts: 'alerts',
      Summary: 'monthly-summary',
      Trace: { path: 'trace', parse },
      Job: 'jobs/:jobId',
      Jobs: 'jobs',
      SwitchList: 'lists/:listId',
      SwitchListForm: 'edit-list',
      Password: 'password',
      SyncQueue: 'queue',
      OfflineMaps: 'offline-maps',
    },
  },
};
