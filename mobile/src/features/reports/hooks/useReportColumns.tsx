import { useMemo } from 'react';
import { useTranslation } from '../../../i18n';
import { finishedAtOf } from '../../../services/database/reportOrder';
import { UnsentBadge } from '../../../shared/components';
import { CellText, useTimeCells } from '../../desk';
import type { Column } from '../../desk';
import { PriorityBadge, ReportStatusBadge } from '../components/ReportBadges';
import type { ListedReport, ReportSort, ReportTab } from '../reportRows';
import { useNames } from './useNames';

type ReportColumn = Column<ListedReport, ReportSort>;

export function useReportColumns(tab: ReportTab): ReportColumn[] {
  const { t } = useTranslation();
  const names = useNames();
  const timeCells = useTimeCells<ListedReport>();
  return useMemo(() => {
    const sorting = (
      by: ReportSort,
      share: number,
      order: 'asc' | 'desc' = 'asc',
    ): Omit<ReportColumn, 'text'> => ({
      title: t(`desk.columns.${by}`),
      share,
      sort: { by, order },
    });

    return [
      { ...sorting('code', 9), text: report => report.subjectCode },
      {
        ...sorting('title', 22),
        text: report => report.title,
        cell: report => <CellText strong>{report.title}</CellText>,
      },
      {
        ...sorting('zone', 10),
        text: ({ zoneId }) => zoneId && names.zone(zoneId),
      },
      {
        ...sorting('priority', 13, 'desc'),
        text: report => t(`common.priority.${report.priority}`),
        cell: report => <PriorityBadge report={report} />,
      },
      {
        ...sorting('status', 15),
        text: report => t(`common.reportStatus.${report.status}`),
        cell: report => (
          <>
            <ReportStatusBadge report={report} />
            <UnsentBadge unsent={report.unsent} />
          </>
        ),
      },
      {
        ...sorting('assignee', 13),
        text: ({ assigneeId }) =>
          assigneeId ? names.person(assigneeId) : t('reports.unassigned'),
      },
      {
        ...sorting('filed', 13, 'desc'),
        ...timeCells(report => report.createdAt),
      },
      ...(tab === 'open'
        ? []
        : [{ ...sorting('finished', 13, 'desc'), ...timeCells(finishedAtOf) }]),
      {
        title: t('desk.columns.filedBy'),
        text: report => names.person(report.createdBy),
      },
      ...(['description', 'lat', 'lng'] as const).map(
        (field): ReportColumn => ({
          title: t(`desk.columns.${field}`),
          text: report => report[field],
        }),
      ),
      {
        title: t('desk.columns.unsent'),
        text: ({ unsent }) => unsent && t(`common.unsent.${unsent}`),
      },
    ];
  }, [names, t, tab, timeCells]);
}
