import { useNavigation } from '@react-navigation/native';
import type { Job } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { ListRow, UnsentBadge } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { jobFacts, jobTitle } from '../wording';
import type { Progress } from '../wording';

interface JobRowProps {
  view: Progress & { job: Shown<Job> };
  children?: ReactNode;
}

export function JobRow({ view, children }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { job } = view;
  return (
    <ListRow
      testID="job-row"
      icon={job.type === 'list' ? 'swap-vertical-outline' : 'valve'}
      tone={job.startedAt && !job.endedAt ? 'warning' : 'neutral'}
      title={jobTitle(t, job)}
      meta={jobFacts(t, format, view)}
      badge={job.unsent && <UnsentBadge unsent={job.unsent} />}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      {children}
    </ListRow>
  );
}
