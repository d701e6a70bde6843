import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@waterops/domain';
import type { Report } from '@waterops/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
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
    const isOpen = isOpenStatus(report.status);
    return (
      <ListRow
        testID="report-row"
        icon={isOpen ? 'construct-outline' : 'checkmark-done'}
        tone={isOpen ? priorityTones[report.priority] : 'neutral'}
        title={report.title}
        meta={joinFacts(
          subjectCode,
          format.age(report.createdAt),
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
