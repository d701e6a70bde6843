import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EditTarget } from '@waterops/domain';

export type TabRoutes = {
  Map:
    | {
        /** Moves the map to that asset and selects it. */
        assetId?: string;
        lineId?: string;
        /** With `lng`, marks a place. */
        lat?: number;
        lng?: number;
        list?: 'now';
      }
    | undefined;
  Reports: undefined;
  History: undefined;
  Profile: undefined;
};

/** The id of a rejected item, for the form to open on and replace. */
type Resend = { resend?: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AssetDetail: { assetId: string };
  /** With `id` it edits that record. Without, it creates one, near `lat` and `lng` if given. */
  AssetForm:
    | ({
        target?: EditTarget;
        id?: string;
        lat?: number;
        lng?: number;
      } & Resend)
    | undefined;
  ReportDetail: { reportId: string } & Resend;
  ReportForm:
    | ({
        assetId?: string;
        lineId?: string;
        lat?: number;
        lng?: number;
      } & Resend)
    | undefined;
  Trace: { lineId: string; lat: number; lng: number; reportId?: string };
  Jobs: undefined;
  Job: { jobId: string };
  SwitchList: { listId: string };
  SwitchListForm: ({ listId?: string } & Resend) | undefined;
  ValveChecks: undefined;
  Alerts: undefined;
  Summary: undefined;
  Password: undefined;
  SyncQueue: undefined;
  OfflineMaps: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
