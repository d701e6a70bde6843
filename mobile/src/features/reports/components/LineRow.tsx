import type { Point, WaterLine } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import { assetIcons, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';

interface LineRowProps {
  line: WaterLine;
  place: Point;
  trailing?: ReactNode;
  onPress?(): void;
}

export function LineRow({ line, place, ...row }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon={assetIcons.waterLine}
      tone={line.retired ? 'neutral' : 'brand'}
      title={line.code}
      meta={joinFacts(
        t('common.type.waterLine'),
        line.retired && t('common.retired'),
        format.coordinates(place),
      )}
      {...row}
    />
  );
}
