import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { EmptyView, LoadFailure } from './EmptyView';
import { ListSkeleton } from './ListSkeleton';

interface RecordFallbackProps {
  /** Its data is null for a record that the device does not hold. */
  query: { currentData?: unknown; isError: boolean; refetch(): void };
  missing: string;
}

/** Stands in for one record that is loading, unreadable or not on the device. */
export function RecordFallback({
  query,
  missing,
}: RecordFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return <LoadFailure onRetry={() => query.refetch()} />;
  }
  return query.currentData === null ? (
    <EmptyView icon="search" title={missing} hint={t('common.notSynced')} />
  ) : (
    <ListSkeleton />
  );
}
