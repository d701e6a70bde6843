import type { Priority, Report } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { Badge, UnsentBadge, WrapRow } from '../../../shared/components';
import type { IconName } from '../../../shared/components';
import { priorityTones, reportStatusTones } from '../../../theme';

interface ReportBadgesProps {
  report: Shown<Report>;
}

const priorityIcons: Record<Priority, IconName> = {
  low: 'arrow-down',
  medium: 'remove',
  high: 'arrow-up',
  urgent: 'warning',
};

export function PriorityBadge({
  report: { priority },
}: ReportBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.priority.${priority}`)}
      tone={priorityTones[priority]}
      icon={priorityIcons[priority]}
    />
  );
}

export function ReportStatusBadge({
  report: { status },
}: ReportBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.reportStatus.${status}`)}
      tone={reportStatusTones[status]}
    />
  );
}

export function ReportBadges({ report }: ReportBadgesProps): ReactElement {
  return (
    <WrapRow testID="report-badges">
      <PriorityBadge report={report} />
      <ReportStatusBadge report={report} />
      <UnsentBadge unsent={report.unsent} />
    </WrapRow>
  );
}
