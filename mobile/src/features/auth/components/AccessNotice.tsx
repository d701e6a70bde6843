import { coversAllZones } from '@waterops/domain';
import type { ReactElement } from 'react';
import { joinList, useTranslation } from '../../../i18n';
import {
  acknowledgeAccess,
  selectAccessChange,
} from '../../../services/session';
import {
  useAppDispatch,
  useAppSelector,
  useUser,
  useZonesQuery,
} from '../../../services/state';
import { Notice, PushButton, WrapRow } from '../../../shared/components';

/** Tells of a new role or new zones, so that no button comes or goes without a word. */
export function AccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { formerRole, hasNewZones } = useAppSelector(selectAccessChange);
  const { data: zones } = useZonesQuery(undefined, { skip: !hasNewZones });
  if (!formerRole && !hasNewZones) {
    return null;
  }

  const names = user.zoneIds.map(
    id => zones?.find(zone => zone.id === id)?.name ?? id,
  );
  const unlisted = coversAllZones(user) ? 'allZones' : 'noZones';
  const news = [
    formerRole &&
      t('auth.access.role', {
        role: t(`common.role.${user.role}`),
        former: t(`common.role.${formerRole}`),
      }),
    hasNewZones &&
      (names.length > 0
        ? t('auth.access.zones', { zones: joinList(names) })
        : t(`auth.access.${unlisted}`)),
  ];
  return (
    <Notice
      flush
      tone="info"
      icon="shield-checkmark"
      testID="access-notice"
      title={t('auth.access.title')}
      message={news.filter(Boolean).join(' ')}
    >
      <WrapRow>
        <PushButton
          tone="info"
          label={t('auth.access.seen')}
          onPress={() => dispatch(acknowledgeAccess(user))}
        />
      </WrapRow>
    </Notice>
  );
}
