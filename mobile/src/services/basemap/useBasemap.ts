import { blankColours } from '@waterops/domain';
import type { BasemapLook } from '@waterops/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../state';
import { selectConnection } from '../sync';
import { everywhereBut } from './rectangles';
import { renderer } from './renderer';
import type { Basemap, TileSource } from './types';
import { NO_OFFER, useOffer } from './useOffer';

/** What to draw beneath the network. Show no map while it is undefined. */
export function useBasemap({
  scheme,
  language,
}: BasemapLook): Basemap | undefined {
  const { state, isOnline } = useOffer();
  const [isAbandoned, setAbandoned] = useState(false);
  const abandon = useCallback(() => setAbandoned(true), []);
  useEffect(() => setAbandoned(false), [isOnline]);
  // On a weak signal, tiles would take the link from a new device's network.
  const isFirstSync = useAppSelector(root => {
    const { syncing, lastSyncAt } = selectConnection(root);
    return syncing && lastSyncAt === null;
  });
  // With nothing saved, a Mapbox style would never load, and markers wait for the style.
  const canLoad = !isAbandoned && (isOnline || state?.saved.length);
  const drawn = (canLoad && !isFirstSync ? state?.offer : null) ?? NO_OFFER;
  const styled = useMemo(
    () => renderer.styleOf(drawn, { scheme, language }, isOnline),
    [drawn, scheme, language, isOnline],
  );

  return useMemo(() => {
    // A phone can draw nothing before the server has given it a token.
    if (!state?.offer && renderer.problemOf(NO_OFFER)) {
      return undefined;
    }
    const source = renderer.sourceOf(drawn);
    return (
      state && {
        ...styled,
        abandon,
        attribution: source?.attribution ?? '',
        bounds: source?.bounds ?? null,
        // Tiles once browsed, and the edges of saved ones, would pass for a saved area.
        mask: source && !isOnline ? everywhereBut(state.saved) : null,
        blankColour: blankColours[scheme],
        problem: state.offer && renderer.problemOf(state.offer),
      }
    );
  }, [state, drawn, styled, scheme, isOnline, abandon]);
}

export interface SourceStatus {
  /** Undefined while unknown, and null if the server offers this device no tiles. */
  source: TileSource | null | undefined;
  problem: Basemap['problem'];
  isOnline: boolean;
}

/** What this device could save. */
export function useTileSource(): SourceStatus {
  const { state, isOnline } = useOffer();
  return useMemo(() => {
    const offer = state?.offer;
    return {
      source: offer ? renderer.sourceOf(offer) : undefined,
      problem: offer ? renderer.problemOf(offer) : null,
      isOnline,
    };
  }, [state?.offer, isOnline]);
}
