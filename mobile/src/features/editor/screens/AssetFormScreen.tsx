import { skipToken } from '@reduxjs/toolkit/query';
import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { boundsOf, can, coversZone, pointsInput } from '@waterops/domain';
import type { Actor, Point, Refusal, WaterLine } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { zooms } from '../../../services/map';
import type { Focus } from '../../../services/map';
import { useUser, useZonesQuery } from '../../../services/state';
import { EmptyView, Page, RecordFallback } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { AssetFormPage } from '../components/AssetFormPage';
import { blankValues, typedPoint, valuesOf } from '../formValues';
import type { EditedRecord } from '../formValues';
import { useEditedRecordQuery } from '../queries';

function refusalToOpen(
  user: Actor,
  record: EditedRecord | undefined,
): Refusal | undefined {
  if (!can(user, 'editNetwork')) {
    return 'role';
  }
  if (record?.retired) {
    return 'retired';
  }
  return record && !coversZone(user, record.zoneId) ? 'zone' : undefined;
}

function focusOn(place: Point | WaterLine): Focus {
  return 'points' in place
    ? { bounds: boundsOf(place.points) }
    : { centre: { lat: place.lat, lng: place.lng }, zoom: zooms.asset };
}

export function AssetFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { params = {} } = useRoute<RouteProp<StackRoutes, 'AssetForm'>>();
  const { target = 'asset', id } = params;
  const user = useUser();
  const zonesQuery = useZonesQuery();
  const recordQuery = useEditedRecordQuery(id ? { target, id } : skipToken);
  const record = recordQuery.currentData ?? undefined;
  const refusal = refusalToOpen(user, record);
  const zones = zonesQuery.data?.filter(zone => coversZone(user, zone.id));

  // The form keeps the record as it was on opening: what arrives later takes away
  // no typed text, and is not undone by a save.
  const [opened, setOpened] = useState<{ record?: EditedRecord }>();
  if (!opened && zones && (record || !id) && !refusal) {
    setOpened({ record });
  }

  if (!opened || !zones) {
    return (
      <Page title={t(id ? 'editor.title' : 'editor.addTitle')}>
        {refusal ? (
          <EmptyView
            icon="lock-closed-outline"
            title={t(`common.block.${refusal}`)}
          />
        ) : (
          <RecordFallback
            query={zones ? recordQuery : zonesQuery}
            missing={t('assets.missing')}
          />
        )}
      </Page>
    );
  }
  const pressed = pointsInput.element.safeParse(params).data;
  const place = opened.record ?? pressed;
  return (
    <AssetFormPage
      record={opened.record}
      zones={zones}
      opening={place && focusOn(place)}
      values={
        opened.record
          ? valuesOf(opened.record)
          : {
              ...blankValues,
              ...(pressed && typedPoint(pressed)),
              type: target === 'waterLine' ? target : 'valve',
              zoneId: zones.length === 1 ? zones[0].id : '',
            }
      }
    />
  );
}
