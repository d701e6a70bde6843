import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { isAboutJob, useNewAlerts } from '../../../services/alerts';
import { ButtonRow, Notice, PushButton } from '../../../shared/components';
import { useAlertView } from '../hooks/useAlertView';

/** Above every screen, for what a badge alone is too quiet for: a crew may be in the trench. */
export function AlertNotice(): ReactElement | null {
  const { t } = useTranslation();
  const viewOf = useAlertView();
  const { alerts, markSeen } = useNewAlerts();
  const alert = alerts.find(isAboutJob);
  if (!alert) {
    return null;
  }
  const { meta, onPress, ...look } = viewOf(alert);
  return (
    <Notice flush {...look} message={meta} testID="alert-notice">
      <ButtonRow>
        <PushButton
          grow
          tone="danger"
          label={t('alerts.view')}
          onPress={onPress}
        />
        <PushButton
          grow
          variant="outline"
          tone="neutral"
          label={t('common.dismiss')}
          onPress={() => markSeen(alert.id)}
        />
      </ButtonRow>
    </Notice>
  );
}
