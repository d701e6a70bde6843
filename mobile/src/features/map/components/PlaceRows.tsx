import type { Point, Zone } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { DrawnLine } from '../../../services/database/map';
import type { Pin } from '../../../services/map';
import { assetIcons, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { diameterText } from '../lineText';

/* The rows for what is on the map besides assets. */

type RowProps<Subject> = Subject & { onPress?(): void };

const plain = { bare: true, trailing: false } as const;

export function LineRow({
  line,
  onPress,
}: RowProps<{ line: Pick<DrawnLine, 'code' | 'diameterMm'> }>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...plain}
      icon={assetIcons.waterLine}
      title={line.code}
      meta={joinFacts(
        t('common.type.waterLine'),
        diameterText(t, line.diameterMm),
      )}
      onPress={onPress}
    />
  );
}

export function ZoneRow({
  zone,
  onPress,
}: RowProps<{ zone: Zone }>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...plain}
      icon="map-outline"
      title={zone.name}
      meta={t('map.line.zone')}
      onPress={onPress}
    />
  );
}

export function PlaceRow({
  place,
  onPress,
}: RowProps<{ place: Point }>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...plain}
      icon="location-outline"
      title={useFormat().coordinates(place)}
      meta={t('map.place')}
      onPress={onPress}
    />
  );
}

export function PinRow({ pin, onPress }: RowProps<{ pin: Pin }>): ReactElement {
  const isJob = pin.kind === 'job';
  return (
    <ListRow
      bare
      icon={isJob ? 'valve' : 'alert'}
      tone={isJob ? 'warning' : 'info'}
      title={pin.title}
      meta={pin.meta}
      onPress={onPress}
    />
  );
}
