import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useUnsentPhotosQuery } from '../../../services/photos';
import type { Connection } from '../../../services/sync';
import { Notice, PushButton } from '../../../shared/components';
import { space } from '../../../theme';

interface QueueNoticesProps {
  connection: Connection;
  othersCount: number;
  onRetryAll(): void;
}

/** What concerns the whole queue, above its rows. */
export function QueueNotices({
  connection: { mismatch, isFailing, failed },
  othersCount,
  onRetryAll,
}: QueueNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { data: photos = [] } = useUnsentPhotosQuery();
  return (
    <View style={styles.notices}>
      {isFailing && (
        <Notice
          tone="danger"
          message={t(mismatch ? `auth.problem.${mismatch}` : 'queue.failing')}
        />
      )}
      {photos.length > 0 && (
        <Notice
          icon="image"
          message={t('photos.unsent', { count: photos.length })}
        />
      )}
      {othersCount > 0 && (
        <Notice
          icon="people"
          message={t('queue.others', { count: othersCount })}
        />
      )}
      {failed > 0 && (
        <PushButton
          icon="refresh"
          label={t('queue.retryAll')}
          onPress={onRetryAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.md } });
