import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { PushButton } from '../../../shared/components';
import type { JobModel } from '../hooks/useJob';

export function NextStageButton({ model }: { model: JobModel }): ReactElement {
  const { t } = useTranslation();
  const { job, done, total } = model.view;
  const stage = job.state === 'closing' ? 'reopening' : 'finished';
  return (
    <PushButton
      variant={stage === 'finished' && done === total ? 'solid' : 'tinted'}
      label={t(`jobs.update.${stage}.action`)}
      onPress={() => model.move(stage)}
    />
  );
}
