import { useNavigation } from '@react-navigation/native';
import { can } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import { ListRow } from '../../../shared/components';

/** A row for a `Panel flush`, absent for those who do not plan checks. */
export function ChecksLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return can(useUser(), 'reviewChecks') ? (
    <ListRow
      bare
      icon="checkmark-done-outline"
      title={t('checks.list.title')}
      meta={t('checks.list.order')}
      onPress={() => navigation.navigate('ValveChecks')}
    />
  ) : null;
}
