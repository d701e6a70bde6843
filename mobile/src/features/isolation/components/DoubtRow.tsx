import type { Doubt, Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { ListRow } from '../../../shared/components';

interface DoubtRowProps {
  doubt: Doubt;
  onShow(spot: Point): void;
}

export function DoubtRow({ doubt, onShow }: DoubtRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, code, otherCode = '', at } = doubt;
  return (
    <ListRow
      testID="isolation-doubt"
      icon="help-circle-outline"
      tone="warning"
      title={t(`isolation.doubts.${kind}.title`, { code, otherCode })}
      meta={t(`isolation.doubts.${kind}.hint`)}
      onPress={() => onShow(at)}
    />
  );
}
