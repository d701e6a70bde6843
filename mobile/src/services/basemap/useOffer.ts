import type { BasemapOffer } from '@waterops/domain';
import { useEffect, useState } from 'react';
import { selectMapToken } from '../session';
import { useAppDispatch, useAppSelector } from '../state';
import { selectConnection } from '../sync';
import { useBasemapStateQuery } from './queries';
import type { BasemapState } from './queries';
import { renderer } from './renderer';
import { refreshBasemap } from './thunks';

export const NO_OFFER: BasemapOffer = {
  tiles: null,
  mapboxToken: null,
  mapboxStyle: null,
};

// The network must draw even if the basemap's tables cannot be read.
const UNREAD: BasemapState = { offer: null, saved: [] };

/** Keeps the server's offer fresh, and gives it once the map library has its tokens. */
export function useOffer(): {
  state: BasemapState | undefined;
  isOnline: boolean;
} {
  const dispatch = useAppDispatch();
  const mapToken = useAppSelector(selectMapToken);
  const isOnline = useAppSelector(root => selectConnection(root).online);
  const { stored } = useBasemapStateQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({
      stored: data ?? (isError ? UNREAD : undefined),
    }),
  });
  const [state, setState] = useState<BasemapState>();
  // Until the server has answered once, each sync is a reason to ask again.
  const unansweredAt = useAppSelector(root =>
    stored?.offer === null ? selectConnection(root).lastSyncAt : null,
  );

  useEffect(() => {
    if (isOnline && mapToken) {
      void dispatch(refreshBasemap(mapToken));
    }
  }, [dispatch, isOnline, mapToken, unansweredAt]);

  useEffect(() => {
    if (stored) {
      void renderer
        .authorise(stored.offer ?? NO_OFFER, mapToken ?? '')
        .then(() => setState(stored));
    }
  }, [stored, mapToken]);

  return { state, isOnline };
}
