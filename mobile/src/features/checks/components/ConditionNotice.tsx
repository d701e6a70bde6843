import { cannotStopWater, isShutoff } from '@waterops/domain';
import type { Asset } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { Notice } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { conditionLooks } from '../conditionLooks';

interface ConditionNoticeProps {
  asset: Asset;
}

/** The fault that the last check found, if it found one. */
export function ConditionNotice({
  asset,
}: ConditionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { condition, checkedAt } = asset;
  if (!condition || condition === 'ok') {
    return null;
  }
  const meaning = t(`checks.meaning.${condition}`);
  return (
    <Notice
      testID="asset-condition"
      {...conditionLooks[condition]}
      title={joinFacts(
        t(`common.condition.${condition}`),
        checkedAt && format.age(checkedAt),
      )}
      message={
        isShutoff(asset) && cannotStopWater(asset)
          ? `${meaning} ${t('checks.tracesPass')}`
          : meaning
      }
    />
  );
}
