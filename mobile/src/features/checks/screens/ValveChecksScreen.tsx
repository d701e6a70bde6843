import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  Chip,
  ChipStrip,
  ChoiceSheet,
  EmptyView,
  LoadFailure,
  Page,
  RecordList,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { ValveAgeRow } from '../components/ValveAgeRow';
import { useValvesByAge } from '../hooks/useValvesByAge';

export function ValveChecksScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { zones, zone, found, ...list } = useValvesByAge();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Page
      title={t('checks.list.title')}
      subtitle={t('checks.list.order')}
      scroll={false}
      toolbar={
        zone && (
          <ChipStrip bleed label={t('assets.details.zone')}>
            <Chip
              selected
              role="button"
              label={zone.name}
              onPress={() => setChoosing(true)}
            />
          </ChipStrip>
        )
      }
    >
      <RecordList
        key={zone?.id}
        data={found?.valves}
        renderItem={({ item }) => <ValveAgeRow valve={item} />}
        isLoading={list.isLoading}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          found?.total ? (
            <AppText tone="muted">
              {t('checks.list.withinYear', {
                done: format.number(found.withinYear),
                total: format.number(found.total),
              })}
            </AppText>
          ) : null
        }
        empty={
          list.isError ? (
            <LoadFailure onRetry={list.retry} />
          ) : (
            <EmptyView
              icon="valve"
              title={t('checks.list.empty')}
              hint={t('checks.list.emptyHint')}
            />
          )
        }
      />
      <ChoiceSheet
        visible={isChoosing}
        title={t('assets.details.zone')}
        choices={zones.map(({ id, name }) => ({ value: id, label: name }))}
        value={zone?.id}
        onChange={list.chooseZone}
        onClose={() => setChoosing(false)}
      />
    </Page>
  );
}
