import { useAppDispatch } from '../state/hooks';
import { markAlertsSeen, useAlertsQuery } from './queries';
import type { ListedAlert } from './queries';

interface NewAlerts {
  alerts: ListedAlert[];
  /** Marks those about one report or job as seen, or with no id all of them. */
  markSeen(aboutId?: string): void;
}

export function useNewAlerts(): NewAlerts {
  const dispatch = useAppDispatch();
  const { data = [] } = useAlertsQuery();
  const alerts = data.filter(({ state }) => state === 'new');
  return {
    alerts,
    markSeen: aboutId => {
      const ids = alerts
        .filter(alert => !aboutId || alert.aboutId === aboutId)
        .map(({ id }) => id);
      if (ids.length > 0) {
        dispatch(markAlertsSeen(ids));
      }
    },
  };
}
