import { useNavigation } from '@react-navigation/native';
import { can } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useSwitchListsQuery } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import {
  EmptyView,
  ListRow,
  LoadFailure,
  PushButton,
  RecordList,
  UnsentBadge,
} from '../../../shared/components';

export function SwitchLists(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data, isLoading, isError, refetch } = useSwitchListsQuery();
  return (
    <RecordList
      data={data}
      isLoading={isLoading}
      ListHeaderComponent={
        can(user, 'saveLists') ? (
          <PushButton
            variant="tinted"
            icon="add"
            label={t('jobs.lists.create')}
            onPress={() => navigation.navigate('SwitchListForm')}
          />
        ) : undefined
      }
      renderItem={({ item: { id, name, steps, unsent } }) => (
        <ListRow
          icon="swap-vertical-outline"
          title={name}
          meta={t('jobs.lists.steps', { count: steps.length })}
          badge={unsent && <UnsentBadge unsent={unsent} />}
          onPress={() => navigation.navigate('SwitchList', { listId: id })}
        />
      )}
      empty={
        isError ? (
          <LoadFailure onRetry={refetch} />
        ) : (
          <EmptyView
            icon="swap-vertical-outline"
            title={t('jobs.empty.lists.title')}
            hint={t('jobs.empty.lists.hint')}
          />
        )
      }
    />
  );
}
