import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';

/** While the first sync runs the map reads nothing, or every page would be followed by a redraw of the whole city. */
export function useIsFilling(): boolean {
  return useAppSelector(state => {
    const { hasSynced, syncing } = selectConnection(state);
    return syncing && !hasSynced;
  });
}
