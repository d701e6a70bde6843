import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { selectEnding } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { Notice } from '../../../shared/components';

/** Why the last session stopped, and what became of its user's work. */
export function EndingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const ending = useAppSelector(selectEnding);
  const { queued, failed } = useAppSelector(selectConnection);
  if (!ending) {
    return null;
  }
  const count = queued + failed;
  const isFrozen = ending === 'deactivated';
  const work =
    count > 0 ? ` ${t(isFrozen ? 'auth.frozen' : 'auth.kept', { count })}` : '';
  return (
    <Notice
      tone={isFrozen ? 'danger' : 'warning'}
      title={t(`auth.ending.${ending}.title`)}
      message={t(`auth.ending.${ending}.hint`) + work}
    />
  );
}
