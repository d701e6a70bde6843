import type { MonthSummary } from '@waterops/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { useAppSelector } from '../../../services/state';
import { selectOnline } from '../../../services/sync';
import { useNow } from '../../../shared/utils';
import { useMonthSummaryQuery } from '../queries';

interface SummaryState {
  month: Date;
  zoneId: string | undefined;
  summary: MonthSummary | undefined;
  failure: 'offline' | 'olderServer' | 'serverFault' | undefined;
  setMonth(month: Date): void;
  setZoneId(zoneId: string | undefined): void;
  retry(): void;
}

const REFRESH_MS = 60_000;

export function useMonthSummary(): SummaryState {
  const now = useNow();
  const isOnline = useAppSelector(selectOnline);
  const [month, setMonth] = useState(() => startOfMonth(now()));
  const [zoneId, setZoneId] = useState<string>();
  const { currentData, error, isError, refetch } = useMonthSummaryQuery(
    { from: month.toISOString(), to: endOfMonth(month).toISOString(), zoneId },
    {
      skip: !isOnline,
      refetchOnMountOrArgChange: true,
      pollingInterval: REFRESH_MS,
    },
  );
  const fault = error === 'not_found' ? 'olderServer' : 'serverFault';
  return {
    month,
    zoneId,
    summary: currentData,
    failure: isOnline ? (isError ? fault : undefined) : 'offline',
    setMonth,
    setZoneId,
    retry: refetch,
  };
}
