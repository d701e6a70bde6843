import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { QueueEntry } from '../../../services/sync';
import {
  Dialog,
  EmptyView,
  IconButton,
  LoadFailure,
  Page,
  RecordList,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { QueueNotices } from '../components/QueueNotices';
import { QueueRow } from '../components/QueueRow';
import { useSyncQueue } from '../hooks/useSyncQueue';
import { describeAction } from '../itemViews';

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const queue = useSyncQueue();
  const { online, lastSyncAt } = queue.connection;
  // The entry outlives the question, so that the dialog keeps its words as it fades.
  const [discarding, setDiscarding] = useState<QueueEntry | null>(null);
  const [isAsking, setAsking] = useState(false);

  return (
    <Page
      title={t('queue.title')}
      subtitle={
        lastSyncAt
          ? t('queue.lastSync', { age: format.age(lastSyncAt) })
          : undefined
      }
      actions={
        <IconButton
          icon="sync"
          variant="tinted"
          tone="brand"
          label={t('queue.syncNow')}
          onPress={queue.sync}
        />
      }
      scroll={false}
    >
      <RecordList
        data={queue.entries}
        isLoading={queue.isLoading}
        onRefresh={queue.sync}
        ListHeaderComponent={
          <QueueNotices
            connection={queue.connection}
            othersCount={queue.othersCount}
            onRetryAll={() => queue.retry()}
          />
        }
        empty={
          queue.isError ? (
            <LoadFailure onRetry={queue.reload} />
          ) : (
            <EmptyView
              icon="cloud-done-outline"
              title={t('queue.empty.title')}
              hint={t('queue.empty.hint')}
            />
          )
        }
        renderItem={({ item: entry }) => (
          <QueueRow
            entry={entry}
            isOnline={online}
            onRetry={() => queue.retry(entry.id)}
            onDiscard={() => {
              setDiscarding(entry);
              setAsking(true);
            }}
          />
        )}
      />
      {discarding && (
        <Dialog
          visible={isAsking}
          icon="trash-outline"
          tone="danger"
          title={t('queue.discard.title')}
          message={t('queue.discard.message', {
            action: describeAction(t, discarding),
          })}
          onClose={() => setAsking(false)}
          confirm={{
            label: t('common.discard'),
            onPress: () => {
              setAsking(false);
              queue.discard(discarding.id);
            },
          }}
        />
      )}
    </Page>
  );
}
