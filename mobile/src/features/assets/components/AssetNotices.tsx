import { useNavigation } from '@react-navigation/native';
import { commandRefusal } from '@waterops/domain';
import type { Asset, Command, Report } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../services/state';
import { AppText, Notice, PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useNames } from '../../reports';
import { WhoCan } from './WhoCan';

interface VerifyNoticeProps {
  asset: Asset;
  refused: Command;
  onConfirm(): void;
}

interface NotSentNoticeProps {
  /** The user's unsent command, where a colleague's later change shows in its place. */
  overtaken: Command | undefined;
}

interface LockNoticeProps {
  locksUserOut: boolean;
  holders: readonly Report[];
}

export function VerifyNotice({
  asset,
  refused,
  onConfirm,
}: VerifyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const user = useUser();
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
      {commandRefusal(user, asset, refused.action) ? (
        <WhoCan
          asset={asset}
          action={refused.action}
          heading={t('assets.verify.whoCan')}
        />
      ) : (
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

export function NotSentNotice({ overtaken }: NotSentNoticeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tone = overtaken ? 'warning' : 'danger';
  return (
    <Notice
      testID="asset-unsent"
      tone={tone}
      title={t('assets.notSent.title')}
      message={
        overtaken
          ? t('assets.notSent.overtaken', {
              action: t(`common.action.${overtaken.action}`),
              time: format.dateTime(overtaken.issuedAt),
            })
          : t('assets.notSent.message')
      }
    >
      <PushButton
        variant="outline"
        tone={tone}
        label={t('assets.notSent.openQueue')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </Notice>
  );
}
