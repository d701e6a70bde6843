import { useNavigation } from '@react-navigation/native';
import type { Report } from '@waterops/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { finishedAtOf } from '../../../services/database/reportOrder';
import { ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { priorityTones } from '../../../theme';
import { useNames } from '../hooks/useNames';
import { ReportBadges } from './ReportBadges';

interface ReportRowProps {
  report: Shown<Report>;
  /** Left out where the asset is already named. */
  subjectCode?: string;
}

export const ReportRow = memo(
  ({ report, subjectCode }: ReportRowProps): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const names = useNames();
    const finishedAt = finishedAtOf(report);
    const isOpen = !finishedAt;
    return (
      <ListRow
        testID="report-row"
        icon={isOpen ? 'construct-outline' : 'checkmark-done'}
        tone={isOpen ? priorityTones[report.priority] : 'neutral'}
        title={report.title}
        meta={joinFacts(
          subjectCode,
          isOpen
            ? format.age(report.createdAt)
            : t('desk.finishedAge', { age: format.age(finishedAt) }),
          report.assigneeId
            ? names.person(report.assigneeId)
            : t('reports.unassigned'),
        )}
        onPress={() =>
          navigation.navigate('ReportDetail', { reportId: report.id })
        }
      >
        <ReportBadges report={report} />
      </ListRow>
    );
  },
);
