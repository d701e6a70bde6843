import { isOpenStatus, priorities, reportStatuses } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { WrapRow } from '../../../shared/components';
import type { Choice } from '../../../shared/components';
import { ChoiceFilter, useDirectoryChoices } from '../../desk';
import type { ReportFilter, ReportTab } from '../reportRows';

interface ReportFiltersProps {
  tab: ReportTab;
  filter: ReportFilter;
  onChange(filter: ReportFilter): void;
}

export function ReportFilters({
  tab,
  filter,
  onChange,
}: ReportFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { people, zones } = useDirectoryChoices();
  const urgencies = priorities.map(value => ({
    value,
    label: t(`common.priority.${value}`),
  }));
  const statuses = reportStatuses
    .filter(
      status => tab === 'mine' || isOpenStatus(status) === (tab === 'open'),
    )
    .map(value => ({ value, label: t(`common.reportStatus.${value}`) }));
  const chip = (
    field: keyof ReportFilter,
    label: string,
    choices: Choice<string>[],
  ): ReactElement => (
    <ChoiceFilter
      label={label}
      choices={choices}
      value={filter[field]}
      onChange={value => onChange({ ...filter, [field]: value })}
    />
  );
  return (
    <WrapRow role="group" aria-label={t('history.filter.label')}>
      {chip('zoneId', t('desk.columns.zone'), zones)}
      {chip('priority', t('desk.columns.priority'), urgencies)}
      {chip('status', t('desk.columns.status'), statuses)}
      {chip('assigneeId', t('desk.columns.assignee'), people)}
    </WrapRow>
  );
}
