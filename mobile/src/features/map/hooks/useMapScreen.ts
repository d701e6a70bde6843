import { useNavigation, useRoute } from '@react-navigation/native';
import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { boundsOf, can, decodePoints } from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DrawnLine, Found } from '../../../services/database/map';
import { closerOn, zooms } from '../../../services/map';
import type { Camera, Focus, Viewport } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import type { StackRoutes, TabRoutes } from '../../../shared/routes';
import { useWideLayout } from '../../../shared/utils';
import type { MapAddOn } from '../addOns';
import { useLazyZoneBoundsQuery } from '../queries';
import { useFilters } from './useFilters';
import type { Filters } from './useFilters';
import { useMyLocation } from './useMyLocation';
import type { MyLocation } from './useMyLocation';
import { useRemembered } from './useRemembered';
import { useSearch } from './useSearch';
import type { Search } from './useSearch';
import { useSelection } from './useSelection';
import type { Selection } from './useSelection';
import { useTaps } from './useTaps';
import type { Taps } from './useTaps';

export interface MapScreenModel {
  isWide: boolean;
  isNowOpen: boolean;
  focus: Focus | undefined;
  selectedId: string | undefined;
  selection: Selection;
  filters: Filters;
  location: MyLocation;
  taps: Taps;
  search: Search;
  /** Moves the map to an asset, line or place. With none, it clears the selection. */
  select(target: TabRoutes['Map']): void;
  openLine(line: DrawnLine): void;
  toggleNow(): void;
  openOfflineMaps(): void;
  /** Present for those who may edit the network. Without a point, the form opens on the current view. */
  addAsset?(point?: Point): void;
  followViewport(viewport: Viewport): void;
}

/** A view wider than a region is the empty app's, and not worth returning to. */
const LEAST_REMEMBERED_ZOOM = 6;
/** From here Now, the map and an asset's panel fit side by side. */
const THREE_PANES_WIDTH = 1_200;

export function useMapScreen(addOns: readonly MapAddOn[]): MapScreenModel {
  const navigation = useNavigation<NavigationProp<TabRoutes & StackRoutes>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const user = useAppSelector(selectUser);
  const isWide = useWideLayout();
  const hasThreePanes = useWindowDimensions().width >= THREE_PANES_WIDTH;
  const [, rememberView] = useRemembered<Camera>('view');
  const [readZoneBounds] = useLazyZoneBoundsQuery();
  const [focus, setFocus] = useState<Focus>();
  const view = useRef<Viewport>(undefined);
  const idInView = useRef<string>(undefined);

  const selectedId = params?.assetId;
  const isNowOpen = params?.list === 'now';
  const selection = useSelection(params);
  const { asset, line, place } = selection;

  const closeIn = ({ lat, lng }: Point): void =>
    setFocus({
      centre: { lat, lng },
      zoom: Math.max(view.current?.zoom ?? 0, zooms.asset),
    });

  // An asset that was tapped is in view already. One named by an address, Back or a list is not.
  const reveal = useEffectEvent(() => {
    if (asset) {
      if (asset.id !== idInView.current) {
        closeIn(asset);
      }
      idInView.current = undefined;
    } else if (place) {
      closeIn(place);
    } else if (line) {
      setFocus({ bounds: boundsOf(decodePoints(line.points)) });
    }
  });
  useEffect(() => reveal(), [params, asset?.id, line?.id]);

  const select: MapScreenModel['select'] = target =>
    navigation.navigate('Map', {
      ...target,
      ...(isNowOpen && hasThreePanes && { list: 'now' }),
    });

  const openAsset: Taps['chooseAsset'] = ({ id, lat, lng }) => {
    if (!isWide) {
      navigation.navigate('AssetDetail', { assetId: id });
      return;
    }
    if (!selectedId && view.current) {
      // The panel is about to take part of the map, perhaps the part with this marker.
      setFocus({ centre: { lat, lng }, zoom: view.current.zoom });
    }
    idInView.current = id;
    select({ assetId: id });
  };
  const zoomInOn = (bounds: Bbox): void =>
    setFocus(view.current && closerOn(bounds, view.current));
  const taps = useTaps(addOns, openAsset, zoomInOn);

  const showFound = async (found: Found): Promise<void> => {
    if ('asset' in found) {
      select({ assetId: found.asset.id });
    } else if ('line' in found) {
      select({ lineId: found.line.id });
    } else if ('place' in found) {
      select(found.place);
    } else {
      select({});
      const { data: bounds } = await readZoneBounds(found.zone.id);
      if (bounds) {
        setFocus({ bounds });
      }
    }
  };

  return {
    isWide,
    isNowOpen,
    focus,
    selectedId,
    selection,
    select,
    filters: useFilters(),
    location: useMyLocation(closeIn),
    taps,
    search: useSearch(showFound),
    openLine: chosen =>
      place || view.current
        ? taps.chooseLine(chosen, place)
        : taps.chooseMiddleOf(chosen),
    toggleNow: () => {
      idInView.current = hasThreePanes ? selectedId : undefined;
      navigation.navigate('Map', {
        ...(idInView.current && { assetId: idInView.current }),
        ...(!isNowOpen && { list: 'now' }),
      });
    },
    openOfflineMaps: () => navigation.navigate('OfflineMaps'),
    addAsset:
      user && can(user, 'editNetwork')
        ? point => navigation.navigate('AssetForm', point)
        : undefined,
    followViewport: viewport => {
      view.current = viewport;
      if (viewport.zoom >= LEAST_REMEMBERED_ZOOM) {
        rememberView({ centre: viewport.centre, zoom: viewport.zoom });
      }
    },
  };
}
