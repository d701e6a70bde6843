import { coversZone } from '@waterops/domain';
import type { Report } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { useStaffQuery } from '../../../services/state';
import { AppText, Notice } from '../../../shared/components';
import { useNames } from '../../reports';
import { targetOf } from '../formValues';
import type { EditedRecord } from '../formValues';
import { useReportsOpenOnQuery } from '../queries';

interface OpenReportsProps {
  record: EditedRecord;
  /** The zone that it is moving to. Without one, it is being retired. */
  newZoneId?: string;
}

const MOST_LISTED = 10;

/** The reports that retiring or rezoning would touch. One whose assignee loses it is always listed. */
export function OpenReports({
  record,
  newZoneId,
}: OpenReportsProps): ReactElement | null {
  const { t } = useTranslation();
  const names = useNames();
  const { data: staff = [] } = useStaffQuery();
  const { data: reports = [] } = useReportsOpenOnQuery({
    target: targetOf(record),
    id: record.id,
  });
  if (reports.length === 0) {
    return null;
  }

  const strandingOf = ({ assigneeId }: Report): string | undefined => {
    const assignee = staff.find(({ id }) => id === assigneeId);
    return assignee && newZoneId && !coversZone(assignee, newZoneId)
      ? t('editor.reports.stranded', {
          person: assignee.fullName,
          zone: names.zone(newZoneId),
        })
      : undefined;
  };
  const listed = reports.filter(
    (report, index) => index < MOST_LISTED || strandingOf(report),
  );

  return (
    <Notice
      tone="warning"
      title={t('assets.openReports')}
      message={t(`editor.reports.${newZoneId ? 'rezoned' : 'retired'}`)}
    >
      {listed.map(report => (
        <AppText key={report.id} variant="label" tone="warning">
          {joinFacts(report.title, strandingOf(report))}
        </AppText>
      ))}
      {listed.length < reports.length && (
        <AppText tone="warning">
          {t('editor.reports.more', { number: reports.length - listed.length })}
        </AppText>
      )}
    </Notice>
  );
}
