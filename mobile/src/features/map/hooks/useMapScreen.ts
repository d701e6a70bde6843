import { useNavigation, useRoute } from '@react-navigation/native';
import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { can } from '@waterops/domain';
import type { Asset, Bbox, Point } from '@waterops/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Shown } from '../../../services/database';
import { closerOn, zooms } from '../../../services/map';
import type { Camera, Focus, Viewport } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { useAppSelector, useAssetQuery } from '../../../services/state';
import type { StackRoutes, TabRoutes } from '../../../shared/routes';
import { useWideLayout } from '../../../shared/utils';
import { useAssetSearch } from './useAssetSearch';
import type { AssetSearch } from './useAssetSearch';
import { useFilters } from './useFilters';
import type { Filters } from './useFilters';
import { useMyLocation } from './useMyLocation';
import type { MyLocation } from './useMyLocation';
import { useRemembered } from './useRemembered';
import { useTaps } from './useTaps';
import type { Taps } from './useTaps';

export interface MapScreenModel {
  isWide: boolean;
  focus: Focus | undefined;
  selectedId: string | undefined;
  selected: Shown<Asset> | undefined;
  filters: Filters;
  location: MyLocation;
  taps: Taps;
  search: AssetSearch;
  clearSelection(): void;
  openOfflineMaps(): void;
  /** Present for those who may edit the network. Without a point, the form opens on the current view. */
  addAsset?(point?: Point): void;
  followViewport(viewport: Viewport): void;
}

/** A view wider than a region is the empty app's, and not worth returning to. */
const LEAST_REMEMBERED_ZOOM = 6;

export function useMapScreen(): MapScreenModel {
  const navigation = useNavigation<NavigationProp<TabRoutes & StackRoutes>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const user = useAppSelector(selectUser);
  const isWide = useWideLayout();
  const [, rememberView] = useRemembered<Camera>('view');
  const [focus, setFocus] = useState<Focus>();
  const view = useRef<Viewport>(undefined);
  const tappedId = useRef<string>(undefined);

  const selectedId = params?.assetId;
  const { currentData: asset } = useAssetQuery(selectedId ?? skipToken);
  const selected = asset && !asset.retired ? asset : undefined;

  const closeIn = ({ lat, lng }: Point): void =>
    setFocus({
      centre: { lat, lng },
      zoom: Math.max(view.current?.zoom ?? 0, zooms.asset),
    });

  // An asset that was tapped is in view already. One named by an address, Back or a search is not.
  const reveal = useEffectEvent(() => {
    if (selected && selected.id !== tappedId.current) {
      closeIn(selected);
    }
    if (selected) {
      tappedId.current = undefined;
    }
  });
  useEffect(() => reveal(), [params, selected?.id]);

  const openAsset: Taps['chooseAsset'] = ({ id, lat, lng }) => {
    if (!isWide) {
      navigation.navigate('AssetDetail', { assetId: id });
      return;
    }
    if (!selectedId && view.current) {
      // The panel is about to take part of the map, perhaps the part with this marker.
      setFocus({ centre: { lat, lng }, zoom: view.current.zoom });
    }
    tappedId.current = id;
    navigation.navigate('Map', { assetId: id });
  };
  const zoomInOn = (bounds: Bbox): void =>
    setFocus(view.current && closerOn(bounds, view.current));

  return {
    isWide,
    focus,
    selectedId,
    selected,
    filters: useFilters(),
    location: useMyLocation(closeIn),
    taps: useTaps(openAsset, zoomInOn),
    search: useAssetSearch(({ id }) =>
      navigation.navigate('Map', { assetId: id }),
    ),
    clearSelection: () => navigation.navigate('Map', {}),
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
