import { decodePoints, lengthInMetres } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { DrawnLine } from '../../../services/database/map';
import { Badge, FactRow, UnsentBadge } from '../../../shared/components';
import { useNames } from '../../reports';
import { diameterText, lengthText } from '../lineText';
import { useMapLineQuery } from '../queries';

interface LineFactsProps {
  line: DrawnLine;
}

export function LineFacts({ line }: LineFactsProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { currentData: whole } = useMapLineQuery(line.id);
  return (
    <>
      <UnsentBadge unsent={line.unsent} />
      {whole?.inlet && (
        <Badge tone="info" icon="enter-outline" label={t('map.line.inlet')} />
      )}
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
      {Object.entries(whole?.attributes ?? {}).map(([heading, value]) => (
        <FactRow
          key={heading}
          icon="document-text-outline"
          label={heading}
          value={value}
        />
      ))}
    </>
  );
}
