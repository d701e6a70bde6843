import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useAlertsQuery, useNewAlerts } from '../../../services/alerts';
import {
  AppText,
  Badge,
  EmptyView,
  ListRow,
  LoadFailure,
  Page,
  PushButton,
  RecordList,
} from '../../../shared/components';
import { useAlertView } from '../hooks/useAlertView';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const viewOf = useAlertView();
  const { data = [], isLoading, isError, refetch } = useAlertsQuery();
  const { alerts: unread, markSeen } = useNewAlerts();
  return (
    <Page
      title={t('alerts.title')}
      scroll={false}
      actions={
        unread.length > 0 && (
          <PushButton
            variant="plain"
            label={t('alerts.markAll')}
            onPress={() => markSeen()}
          />
        )
      }
    >
      <RecordList
        data={data}
        renderItem={({ item }) => (
          <ListRow
            testID="alert-row"
            {...viewOf(item)}
            {...(item.state === 'new'
              ? { badge: <Badge tone="brand" label={t('alerts.unread')} /> }
              : { tone: 'neutral' })}
          >
            {item.text && <AppText numberOfLines={2}>{item.text}</AppText>}
          </ListRow>
        )}
        isLoading={isLoading}
        empty={
          isError ? (
            <LoadFailure onRetry={refetch} />
          ) : (
            <EmptyView
              icon="notifications-outline"
              title={t('alerts.empty.title')}
              hint={t('alerts.empty.hint')}
            />
          )
        }
      />
    </Page>
  );
}
