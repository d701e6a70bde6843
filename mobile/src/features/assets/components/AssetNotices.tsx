import { useNavigation } from '@react-navigation/native';
import type { Command, Report } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { AppText, Notice, PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';

interface VerifyNoticeProps {
  refused: Command;
  /** Absent for a role that never operates this type of asset. */
  onConfirm?(): void;
}

interface LockNoticeProps {
  locksUserOut: boolean;
  holders: readonly Report[];
}

export function VerifyNotice({
  refused,
  onConfirm,
}: VerifyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  return (
    <Notice
      tone="warning"
      title={t('assets.verify.title')}
      message={t('assets.verify.message', {
        person: names.person(refused.issuedBy),
        action: t(`common.action.${refused.action}`),
        time: format.dateTime(refused.issuedAt),
      })}
    >
      {onConfirm && (
        <PushButton
          tone="warning"
          label={t('assets.verify.confirm')}
          onPress={onConfirm}
        />
      )}
    </Notice>
  );
}

/** Every open report holds the lock, whatever its priority: only the last to be resolved lifts it. */
export function LockNotice({
  locksUserOut,
  holders,
}: LockNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      testID="asset-lock"
      tone="warning"
      icon="construct"
      title={t('common.underMaintenance')}
      message={t(
        locksUserOut ? 'assets.lock.forInspectors' : 'assets.lock.forOthers',
      )}
    >
      {holders.map(({ id, title }) => (
        <AppText key={id} variant="control" tone="warning" numberOfLines={1}>
          {title}
        </AppText>
      ))}
    </Notice>
  );
}

export function NotSentNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      title={t('assets.notSent.title')}
      message={t('assets.notSent.message')}
    >
      <PushButton
        variant="outline"
        tone="danger"
        label={t('assets.notSent.openQueue')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </Notice>
  );
}
