import { useNavigation, useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { actionTo, can, reverseOf } from '@waterops/domain';
import type { SwitchList } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useOpenJobsQuery, useSwitchListQuery } from '../../../services/jobs';
import { useUser } from '../../../services/state';
import { useSubmit } from '../../../services/sync';
import {
  assetIcons,
  ButtonRow,
  ListRow,
  Notice,
  Page,
  Panel,
  PushButton,
  RecordFallback,
} from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { statusTones } from '../../../theme';
import { useListedSteps } from '../hooks/useListedSteps';

function RunButtons({ list }: { list: SwitchList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submit, problem } = useSubmit();
  const { data: openJobs } = useOpenJobsQuery();
  const underWay = openJobs?.find(job => job.listId === list.id);
  const run = async (reversed: boolean): Promise<void> => {
    const { id: listId, name } = list;
    const steps = reversed ? reverseOf(list.steps) : list.steps;
    const payload = { type: 'list', listId, name, steps, reversed } as const;
    // The screen can still be tapped while the job slides over it.
    const saved =
      navigation.isFocused() && (await submit({ kind: 'job', payload }));
    if (saved && saved.ok) {
      navigation.navigate('Job', { jobId: saved.id });
    }
  };
  return underWay ? (
    <PushButton
      label={t('jobs.lists.running')}
      onPress={() => navigation.navigate('Job', { jobId: underWay.id })}
    />
  ) : (
    <>
      {problem && (
        <Notice tone="danger" message={t(`common.block.${problem}`)} />
      )}
      <ButtonRow>
        <PushButton
          grow
          variant="outline"
          label={t('jobs.lists.reverse')}
          onPress={() => run(true)}
        />
        <PushButton
          grow
          label={t('jobs.lists.run')}
          onPress={() => run(false)}
        />
      </ButtonRow>
    </>
  );
}

function ListPage({ list }: { list: SwitchList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const steps = useListedSteps(list.steps);
  return (
    <Page
      title={list.name}
      subtitle={t('jobs.lists.steps', { count: list.steps.length })}
      footer={<RunButtons list={list} />}
      actions={
        can(user, 'saveLists') && (
          <PushButton
            variant="tinted"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('SwitchListForm', { listId: list.id })
            }
          />
        )
      }
    >
      <Panel flush>
        {steps.map(({ asset, status, place }) => (
          <ListRow
            key={asset.id}
            bare
            testID="list-step"
            icon={assetIcons[asset.type]}
            tone={statusTones[status]}
            title={joinFacts(
              String(place + 1),
              t(`queue.item.command.${actionTo[status]}`, { code: asset.code }),
            )}
            meta={joinFacts(asset.name, asset.retired && t('common.retired'))}
            onPress={() =>
              navigation.navigate('AssetDetail', { assetId: asset.id })
            }
          />
        ))}
      </Panel>
    </Page>
  );
}

export function SwitchListScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'SwitchList'>>();
  const query = useSwitchListQuery(params.listId);
  return query.currentData ? (
    <ListPage list={query.currentData} />
  ) : (
    <Page title={t('jobs.lists.one')}>
      <RecordFallback query={query} missing={t('jobs.lists.missing')} />
    </Page>
  );
}
