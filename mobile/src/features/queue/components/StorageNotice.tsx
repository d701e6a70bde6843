import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { Notice } from '../../../shared/components';

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasFault = useAppSelector(
    state => selectConnection(state).storageFault,
  );
  return hasFault ? (
    <Notice flush tone="danger" message={t('queue.storageFault')} />
  ) : null;
}
