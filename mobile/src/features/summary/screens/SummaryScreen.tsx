import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import {
  EmptyView,
  ListSkeleton,
  Page,
  PushButton,
  WrapRow,
} from '../../../shared/components';
import { ChoiceFilter, MonthStepper, useDirectoryChoices } from '../../desk';
import { SummaryFigures } from '../components/SummaryFigures';
import { useMonthSummary } from '../hooks/useMonthSummary';

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { ownZones } = useDirectoryChoices();
  const { summary, failure, ...state } = useMonthSummary();
  return (
    <Page
      title={t('desk.summary.title')}
      toolbar={
        <WrapRow style={styles.toolbar}>
          <MonthStepper month={state.month} onChange={state.setMonth} />
          <ChoiceFilter
            label={t('desk.columns.zone')}
            choices={ownZones}
            value={state.zoneId}
            onChange={state.setZoneId}
          />
        </WrapRow>
      }
    >
      {failure ? (
        <EmptyView
          icon="cloud-offline-outline"
          title={t('desk.summary.unavailable')}
          hint={t(
            failure === 'olderServer'
              ? 'common.needsNewerServer'
              : `desk.summary.${failure}`,
          )}
        >
          {failure === 'serverFault' && (
            <PushButton label={t('common.retry')} onPress={state.retry} />
          )}
        </EmptyView>
      ) : summary ? (
        <SummaryFigures summary={summary} />
      ) : (
        <ListSkeleton />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
});
