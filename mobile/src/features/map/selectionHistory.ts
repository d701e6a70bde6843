import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import type { TabRoutes } from '../../shared/routes';

type TabState = TabNavigationState<ParamListBase>;

function selectionIn({ routes, index }: TabState): string {
  const params: TabRoutes['Map'] = routes[index].params;
  const { assetId, lineId, lat, lng, list } = params ?? {};
  return [assetId, lineId, lat, lng, list].join();
}

/**
 * For the tab navigator, with `backBehavior="fullHistory"`. Tabs take a visit
 * to the current tab as no step at all; this makes each selection one,
 * and the opening of Now, so that Back returns to the one before.
 */
export function selectionHistory<Action extends NavigationAction>(
  tabs: Router<TabState, Action>,
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      const isNewSelection =
        action.type === 'NAVIGATE' &&
        next?.stale === false &&
        next.index === state.index &&
        selectionIn(next) !== selectionIn(state);
      return isNewSelection
        ? { ...next, history: [...state.history, ...next.history.slice(-1)] }
        : next;
    },
  };
}
