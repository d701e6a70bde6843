import { useAppDispatch } from '../state/hooks';
import { markAlertsSeen, useAlertsQuery } from './queries';
import type { ListedAlert } from './queries';

interface NewAlerts {
  alerts: ListedAlert[];
  /** Marks as seen one alert, those about one report or job, or with no id all of them. */
  markSeen(id?: string): void;
}

export function useNewAlerts(): NewAlerts {
  const dispatch = useAppDispatch();
  const { data = [] } = useAlertsQuery();
  const alerts = data.filter(({ state }) => state === 'new');
  return {
    alerts,
    markSeen: named => {
      const ids = alerts
        .filter(
          ({ id, aboutId }) => !named || named === id || named === aboutId,
        )
        .map(({ id }) => id);
      if (ids.length > 0) {
        dispatch(markAlertsSeen(ids));
      }
    },
  };
}
