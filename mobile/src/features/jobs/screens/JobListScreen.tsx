import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useEndedJobsQuery, useOpenViewsQuery } from '../../../services/jobs';
import {
  Chip,
  ChipStrip,
  EmptyView,
  LoadFailure,
  Page,
  RecordList,
} from '../../../shared/components';
import { JobRow } from '../../job-links';
import { SwitchLists } from '../../lists';

const tabs = ['open', 'lists', 'ended'] as const;
const PAGE = 30;

function Jobs({ tab }: { tab: 'open' | 'ended' }): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  const open = useOpenViewsQuery(undefined, { skip: tab !== 'open' });
  const ended = useEndedJobsQuery(count, { skip: tab !== 'ended' });
  const { isLoading, isError, refetch } = tab === 'open' ? open : ended;
  const views = open.data ?? ended.data?.map(job => ({ job })) ?? [];
  return (
    <RecordList
      data={views.map(view => ({ id: view.job.id, view }))}
      renderItem={({ item }) => <JobRow view={item.view} />}
      isLoading={isLoading}
      onEndReached={() => views.length === count && setCount(count + PAGE)}
      empty={
        isError ? (
          <LoadFailure onRetry={refetch} />
        ) : (
          <EmptyView
            icon="valve"
            title={t(`jobs.empty.${tab}.title`)}
            hint={t(`jobs.empty.${tab}.hint`)}
          />
        )
      }
    />
  );
}

export function JobListScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('open');
  return (
    <Page
      title={t('jobs.all')}
      scroll={false}
      toolbar={
        <ChipStrip bleed role="tablist" label={t('jobs.all')}>
          {tabs.map(one => (
            <Chip
              key={one}
              role="tab"
              label={t(`jobs.tabs.${one}`)}
              selected={one === tab}
              onPress={() => setTab(one)}
            />
          ))}
        </ChipStrip>
      }
    >
      {tab === 'lists' ? <SwitchLists /> : <Jobs key={tab} tab={tab} />}
    </Page>
  );
}
