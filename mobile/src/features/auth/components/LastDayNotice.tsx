import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { selectOfflineHoursLeft } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import { Notice } from '../../../shared/components';

export function LastDayNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hoursLeft = useAppSelector(selectOfflineHoursLeft);
  return hoursLeft === null ? null : (
    <Notice
      flush
      tone="warning"
      icon="hourglass"
      message={t('auth.lastDay', { count: hoursLeft })}
    />
  );
}
