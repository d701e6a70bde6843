import { skipToken } from '@reduxjs/toolkit/query';
import { coversZone } from '@waterops/domain';
import type { Asset, Zone } from '@waterops/domain';
import { useState } from 'react';
import { useUser, useZonesQuery } from '../../../services/state';
import { useValvesByAgeQuery } from '../queries';

const PAGE_SIZE = 100;

interface ValvesByAge {
  /** The user's own first. */
  zones: Zone[];
  zone: Zone | undefined;
  found: { valves: Asset[]; total: number; withinYear: number } | undefined;
  isLoading: boolean;
  isError: boolean;
  chooseZone(zoneId: string): void;
  loadMore(): void;
  retry(): void;
}

export function useValvesByAge(): ValvesByAge {
  const user = useUser();
  const { data: allZones = [], isLoading } = useZonesQuery();
  const [wanted, setWanted] = useState({ zoneId: '', most: PAGE_SIZE });
  const zones = [true, false].flatMap(isOwn =>
    allZones.filter(({ id }) => coversZone(user, id) === isOwn),
  );
  const zone: Zone | undefined =
    zones.find(({ id }) => id === wanted.zoneId) ?? zones[0];
  const { data, isError, refetch } = useValvesByAgeQuery(
    zone ? { ...wanted, zoneId: zone.id } : skipToken,
  );
  // The rows stay while more of them load, but not under another zone's name.
  const found = data?.zoneId === zone?.id ? data : undefined;
  return {
    zones,
    zone,
    found,
    isLoading: isLoading || (zone !== undefined && !found && !isError),
    isError,
    chooseZone: zoneId => setWanted({ zoneId, most: PAGE_SIZE }),
    loadMore: () => {
      if (found && found.valves.length < found.total) {
        setWanted({ ...wanted, most: found.valves.length + PAGE_SIZE });
      }
    },
    retry: refetch,
  };
}
