import { useNavigation } from '@react-navigation/native';
import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { AppText, Badge, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { conditionLooks } from '../conditionLooks';

interface ValveAgeRowProps {
  valve: Asset;
}

export function ValveAgeRow({ valve }: ValveAgeRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { checkedAt, statusAt, condition } = valve;
  const last = (statusAt ?? '') > (checkedAt ?? '') ? 'turned' : 'checked';
  const at = last === 'turned' ? statusAt : checkedAt;
  return (
    <ListRow
      testID="valve-age"
      icon="valve"
      title={valve.code}
      meta={valve.name}
      badge={
        condition && (
          <Badge
            label={t(`common.condition.${condition}`)}
            {...conditionLooks[condition]}
          />
        )
      }
      onPress={() => navigation.navigate('AssetDetail', { assetId: valve.id })}
    >
      <AppText variant="label">
        {at
          ? t(`checks.list.${last}`, { age: format.age(at) })
          : t('checks.list.never')}
      </AppText>
    </ListRow>
  );
}
