import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  ButtonRow,
  FactRow,
  Notice,
  Page,
  Panel,
  PushButton,
} from '../../../shared/components';
import { useNames } from '../hooks/useNames';
import { useReportDetail } from '../hooks/useReportDetail';
import type { ReportRecords } from '../hooks/useReportDetail';
import { stepTo } from '../steps';
import { PhotoStrip } from './PhotoStrip';
import { ReportBadges } from './ReportBadges';
import { SubjectLinks } from './SubjectLinks';
import { Timeline } from './Timeline';
import { UpdateSheets } from './UpdateSheets';

interface ReportPageProps {
  records: ReportRecords;
  /** The id of a rejected update to correct. */
  resend: string | undefined;
}

export function ReportPage({ records, resend }: ReportPageProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const detail = useReportDetail(records, resend);
  const { report, subject, updates } = records;
  // The sheet of people closes on a choice, so the page has to say that it was not saved.
  const assigningFailure =
    detail.entry.change?.to === 'assigned' && detail.failure;

  return (
    <Page
      title={t('reports.detail.title')}
      subtitle={subject.code}
      footer={
        <>
          {assigningFailure && (
            <Notice tone="danger" message={assigningFailure} />
          )}
          <PushButton
            variant={detail.isInMyZones ? 'solid' : 'tinted'}
            tone={detail.isInMyZones ? 'brand' : 'neutral'}
            icon="chatbox-outline"
            label={t('reports.detail.addUpdate')}
            onPress={() => detail.begin()}
          />
        </>
      }
    >
      <Panel>
        <AppText role="heading" aria-level={2} variant="subheading">
          {report.title}
        </AppText>
        <ReportBadges report={report} />
        {report.description ? (
          <AppText selectable>{report.description}</AppText>
        ) : null}
        <PhotoStrip ids={report.photoIds} />
        <FactRow
          icon="person-outline"
          label={t('reports.detail.assignee')}
          value={
            report.assigneeId
              ? names.person(report.assigneeId)
              : t('reports.unassigned')
          }
        />
      </Panel>
      {detail.transitions.length > 0 && (
        <ButtonRow>
          {detail.transitions.map(to => (
            <PushButton
              key={to}
              grow
              variant="outline"
              label={t(`reports.steps.${stepTo(report, to)}`)}
              onPress={() => detail.begin(to)}
            />
          ))}
        </ButtonRow>
      )}
      <SubjectLinks report={report} subject={subject} />
      <Timeline report={report} updates={updates} />
      <UpdateSheets records={records} detail={detail} />
    </Page>
  );
}
