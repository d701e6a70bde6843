import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useTracedIsolationQuery } from '../../../services/isolation';
import {
  EmptyView,
  ListSkeleton,
  LoadFailure,
  Page,
} from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { IsolationPage } from '../components/IsolationPage';

export function IsolationScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'Isolation'>>();
  const { currentData, isError, refetch } = useTracedIsolationQuery(
    params.isolationId,
  );
  // A list that could not be brought up to date is not shown.
  if (currentData && !isError) {
    return <IsolationPage traced={currentData} />;
  }
  return (
    <Page title={t('isolation.title')}>
      {isError ? (
        <LoadFailure onRetry={refetch} />
      ) : currentData === null ? (
        <EmptyView
          icon="search"
          title={t('isolation.missing.title')}
          hint={t('isolation.missing.hint')}
        />
      ) : (
        <ListSkeleton />
      )}
    </Page>
  );
}
