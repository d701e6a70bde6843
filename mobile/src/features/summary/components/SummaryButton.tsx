import { useNavigation } from '@react-navigation/native';
import { can } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import { IconButton, PushButton } from '../../../shared/components';
import { useWideLayout } from '../../../shared/utils';

export function SummaryButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Control = useWideLayout() ? PushButton : IconButton;
  return can(useUser(), 'reviewHistory') ? (
    <Control
      variant="tinted"
      icon="stats-chart-outline"
      label={t('desk.summary.title')}
      onPress={() => navigation.navigate('Summary')}
    />
  ) : null;
}
