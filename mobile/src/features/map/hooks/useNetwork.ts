import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { OutlinedZone } from '@waterops/domain';
import { useCallback, useState } from 'react';
import type {
  DrawnAssets,
  DrawnLines,
  MapFilter,
  MapWindow,
} from '../../../services/database/map';
import { nextWindow } from '../../../services/map';
import type { Viewport } from '../../../services/map';
import {
  useDrawnAssetsQuery,
  useDrawnLinesQuery,
  useZoneOutlinesQuery,
} from '../queries';
import { useIsFilling } from './useIsFilling';

export interface Network {
  assets: DrawnAssets;
  lines: DrawnLines;
  zones: OutlinedZone[] | undefined;
  isLoading: boolean;
  isFilling: boolean;
  hasFailed: boolean;
  follow(viewport: Viewport): void;
  retry(): void;
}

const NO_ASSETS: DrawnAssets = { markers: [], clusters: [], dots: [] };
const NO_LINES: DrawnLines = { lines: [], sketch: '[]' };

/** The part of the network around the view. What is drawn stays until its replacement is read. */
export function useNetwork(hidden: readonly MapFilter[] | null): Network {
  const [window, setWindow] = useState<MapWindow>();
  const isFilling = useIsFilling();
  const showsLines = hidden?.includes('waterLine') === false;
  // Counting a city again after each change would keep the screen in front waiting.
  const isResting = !useIsFocused() && window?.levelsOut !== null;
  const wanted = !isFilling &&
    !isResting &&
    window &&
    hidden && { window, hidden };
  const assets = useDrawnAssetsQuery(wanted || skipToken);
  const lines = useDrawnLinesQuery(
    wanted && showsLines ? wanted.window : skipToken,
  );
  const zones = useZoneOutlinesQuery(
    wanted && wanted.window.levelsOut !== null ? undefined : skipToken,
  );
  const queries = [assets, lines, zones];

  return {
    assets: assets.data ?? NO_ASSETS,
    lines: (showsLines && lines.data) || NO_LINES,
    zones: zones.data,
    isLoading: !wanted || queries.some(query => query.isFetching),
    isFilling,
    hasFailed: queries.some(query => query.isError),
    follow: useCallback(
      viewport => setWindow(loaded => nextWindow(loaded, viewport)),
      [],
    ),
    retry: () =>
      queries.filter(query => query.isError).forEach(query => query.refetch()),
  };
}
