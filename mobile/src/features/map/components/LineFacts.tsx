import { decodePoints, lengthInMetres } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { DrawnLine } from '../../../services/database/map';
import { FactRow, UnsentBadge } from '../../../shared/components';
import { useNames } from '../../reports';
import { diameterText, lengthText } from '../lineText';

interface LineFactsProps {
  line: DrawnLine;
}

export function LineFacts({ line }: LineFactsProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <>
      <UnsentBadge unsent={line.unsent} />
      <FactRow
        icon="ellipse-outline"
        label={t('map.line.diameter')}
        value={diameterText(t, line.diameterMm)}
      />
      <FactRow
        icon="resize-outline"
        label={t('map.line.length')}
        value={lengthText(t, lengthInMetres(decodePoints(line.points)))}
      />
      <FactRow
        icon="map-outline"
        label={t('map.line.zone')}
        value={names.zone(line.zoneId)}
      />
    </>
  );
}
