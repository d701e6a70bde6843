import { skipToken } from '@reduxjs/toolkit/query';
import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { can, coversZone } from '@waterops/domain';
import type { Actor, Refusal } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useUser, useZonesQuery } from '../../../services/state';
import { useRejectedItem } from '../../../services/sync';
import { EmptyView, Page, RecordFallback } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { AssetFormPage } from '../components/AssetFormPage';
import type { EditedRecord } from '../formValues';
import { openingOf, reopeningOf } from '../opening';
import type { Opening } from '../opening';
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

export function AssetFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { params = {} } = useRoute<RouteProp<StackRoutes, 'AssetForm'>>();
  const rejected = useRejectedItem('assetEdit', params.resend);
  const target = rejected?.payload.target ?? params.target ?? 'asset';
  const id = rejected?.payload.targetId ?? params.id;
  const user = useUser();
  const zonesQuery = useZonesQuery();
  const recordQuery = useEditedRecordQuery(id ? { target, id } : skipToken);
  const record = recordQuery.currentData ?? undefined;
  const refusal = refusalToOpen(user, record);
  const zones = zonesQuery.data?.filter(zone => coversZone(user, zone.id));
  const isNew = params.resend
    ? rejected?.payload.baseVersion === 0 && recordQuery.currentData === null
    : !id;

  // The form keeps the record as it was on opening: what arrives later takes away
  // no typed text, and is not undone by a save.
  const [opening, setOpening] = useState<Opening>();
  if (!opening && zones && (record || isNew) && !refusal) {
    setOpening(
      rejected
        ? reopeningOf(rejected, record)
        : openingOf({ ...params, target }, record, zones),
    );
  }

  if (!opening || !zones) {
    return (
      <Page title={t(isNew ? 'editor.addTitle' : 'editor.title')}>
        {refusal || (params.resend && rejected === null) ? (
          <EmptyView
            icon="lock-closed-outline"
            title={t(`common.block.${refusal ?? 'not_found'}`)}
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
  return <AssetFormPage opening={opening} zones={zones} />;
}
