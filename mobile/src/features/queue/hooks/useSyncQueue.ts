import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import {
  acknowledgeRejections,
  discardItem,
  retryItems,
  selectConnection,
  syncNow,
  useQueueQuery,
} from '../../../services/sync';
import type { Connection, ItemState, QueueEntry } from '../../../services/sync';
import { useToast } from '../../../shared/components';

interface SyncQueue {
  /** What needs the user first, then what waits, each in the order that it was done. */
  entries: QueueEntry[];
  othersCount: number;
  connection: Connection;
  isLoading: boolean;
  isError: boolean;
  reload(): void;
  sync(): void;
  /** With no id, it retries all that failed. */
  retry(id?: string): void;
  discard(id: string): void;
}

const ranks: Record<ItemState, number> = {
  rejected: 0,
  failed: 1,
  sending: 2,
  pending: 2,
};

export function useSyncQueue(): SyncQueue {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isFocused = useIsFocused();
  const connection = useAppSelector(selectConnection);
  const { data, isLoading, isError, refetch } = useQueueQuery();
  const entries = useMemo(
    () =>
      [...(data?.entries ?? [])].sort(
        (a, b) => ranks[a.state] - ranks[b.state],
      ),
    [data],
  );

  useEffect(() => {
    const unseen = entries.filter(
      entry => entry.rejection?.acknowledged === false,
    );
    if (isFocused && unseen.length > 0) {
      dispatch(acknowledgeRejections(unseen.map(entry => entry.id)));
    }
  }, [dispatch, entries, isFocused]);

  const tellIfUnstored = (isStored: boolean): void => {
    if (!isStored) {
      toast(t('common.block.storage'), 'danger');
    }
  };

  return {
    entries,
    othersCount: data?.othersCount ?? 0,
    connection,
    isLoading,
    isError,
    reload: refetch,
    sync: () => dispatch(syncNow()),
    retry: id => dispatch(retryItems(id)).then(tellIfUnstored),
    discard: id => dispatch(discardItem(id)).then(tellIfUnstored),
  };
}
