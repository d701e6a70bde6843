import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { concerns } from '../../../services/database/map';
import type { NowEntry } from '../../../services/database/map';
import type { Pin } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { answerOnly, useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { useNowCountsQuery, useNowEntriesQuery } from '../queries';
import { useChoice } from './useRemembered';

const parts = ['job', ...concerns, 'planned', 'report'] as const;

export type NowPart = (typeof parts)[number];
export type NowItem = { id: string; part: NowPart } & (
  { count: number } | { entry: NowEntry } | { pin: Pin } | { more: number }
);

export interface NowListModel {
  /** Undefined until the whole network is on the device, since a part of it could pass for all clear. */
  count: number | undefined;
  items: NowItem[] | undefined;
  hasFailed: boolean;
  /** Null for someone with no zones of their own to choose. */
  scope: 'mine' | 'all' | null;
  setScope(scope: 'mine' | 'all'): void;
  showMore(part: NowPart): void;
  retry(): void;
}

/** Each part starts short, so that a long one does not bury those after it. */
const FIRST_ROWS = 10;
const MORE_ROWS = 100;
const firstLimits = Object.fromEntries(
  parts.map(part => [part, FIRST_ROWS]),
) as Record<NowPart, number>;

export function useNowList(allPins: Pin[], isOpen: boolean): NowListModel {
  const own = useAppSelector(selectUser)?.zoneIds;
  const hasSynced = useAppSelector(state => selectConnection(state).hasSynced);
  const [chosen, setScope] = useChoice<'mine' | 'all'>('nowScope', 'mine');
  const [limits, setLimits] = useState(firstLimits);
  const scope = own?.length ? chosen : null;
  const zoneIds = scope === 'mine' && own ? own : null;

  const isWanted = useIsFocused() && hasSynced && chosen !== null;
  const counted = useNowCountsQuery(isWanted ? zoneIds : skipToken, {
    selectFromResult: answerOnly,
  });
  const listed = useNowEntriesQuery(
    isWanted && isOpen ? { zoneIds, limits } : skipToken,
    { selectFromResult: answerOnly },
  );
  const { data: counts } = counted;
  const { data: entries } = listed;
  const pins = useMemo(
    () =>
      allPins.filter(
        pin => !zoneIds || pin.zoneIds.some(id => zoneIds.includes(id)),
      ),
    [allPins, zoneIds],
  );

  const items = useMemo(
    () =>
      counts &&
      entries &&
      parts.flatMap((part): NowItem[] => {
        const isPinned =
          part === 'job' || part === 'planned' || part === 'report';
        const rows: NowItem[] = isPinned
          ? pins
              .filter(pin => (pin.isPlanned ? 'planned' : pin.kind) === part)
              .map(pin => ({ id: pin.id, part, pin }))
          : entries[part].map(entry => ({
              id: `${part} ${entry.asset.id}`,
              part,
              entry,
            }));
        const count = isPinned ? rows.length : counts[part];
        const more = count - limits[part];
        return rows.length === 0
          ? []
          : [
              { id: part, part, count },
              ...rows.slice(0, limits[part]),
              ...(more > 0 ? [{ id: `${part} more`, part, more }] : []),
            ];
      }),
    [counts, entries, pins, limits],
  );

  const failed = [counted, listed].filter(query => query.isError);
  return {
    count:
      counts && concerns.reduce((sum, part) => sum + counts[part], pins.length),
    items,
    hasFailed: failed.length > 0,
    scope,
    setScope,
    showMore: part =>
      setLimits({ ...limits, [part]: limits[part] + MORE_ROWS }),
    retry: () => failed.forEach(query => query.refetch()),
  };
}
