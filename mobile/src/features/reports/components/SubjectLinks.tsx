import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@waterops/domain';
import type { Report } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { PushButton } from '../../../shared/components';
import { ReportJobs } from '../../job-links';
import { isAsset, spotOf } from '../subjects';
import type { Subject } from '../subjects';
import { AssetRow } from './AssetRow';
import { LineRow } from './LineRow';

interface SubjectLinksProps {
  report: Report;
  subject: Subject;
}

/** Leads from a report to its asset, or to its place on the map and an isolation there. */
export function SubjectLinks({
  report,
  subject,
}: SubjectLinksProps): ReactElement | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spot = spotOf(report);
  if (isAsset(subject)) {
    return (
      <AssetRow
        asset={subject}
        onPress={() =>
          navigation.navigate('AssetDetail', { assetId: subject.id })
        }
      />
    );
  }
  return (
    spot && (
      <>
        <LineRow
          line={subject}
          place={spot}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params: spot },
              { pop: true },
            )
          }
        />
        <ReportJobs reportId={report.id} />
        {isOpenStatus(report.status) && !subject.retired && (
          <PushButton
            variant="tinted"
            icon="valve"
            label={t('reports.detail.isolate')}
            onPress={() =>
              navigation.navigate('Trace', { ...spot, reportId: report.id })
            }
          />
        )}
      </>
    )
  );
}
