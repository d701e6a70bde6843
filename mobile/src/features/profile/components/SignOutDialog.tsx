import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useUnsentPhotosQuery } from '../../../services/photos';
import { useQueueQuery } from '../../../services/sync';
import { AppText, Dialog } from '../../../shared/components';
import { LostItems } from './LostItems';

interface SignOutDialogProps {
  visible: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** It asks even with nothing to lose, since no one can sign in again without a connection. */
export function SignOutDialog({
  visible,
  onConfirm,
  onClose,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const queue = useQueueQuery(undefined, { skip: !visible });
  const photos = useUnsentPhotosQuery(undefined, { skip: !visible });
  const isRead = [queue, photos].every(
    read => read.currentData || read.isError,
  );
  const isUnreadable = queue.isError || photos.isError;

  const removed = queue.data?.entries.filter(entry => !entry.isResend) ?? [];
  const unsent = removed.filter(entry => !entry.rejection);
  const rejected = removed.filter(entry => entry.rejection);
  const losses = (
    [
      { kind: 'unsent', count: unsent.length, entries: unsent },
      { kind: 'photos', count: photos.data?.length ?? 0, entries: [] },
      { kind: 'rejected', count: rejected.length, entries: rejected },
    ] as const
  ).flatMap(({ kind, count, entries }) =>
    count === 0
      ? []
      : {
          title: t(`profile.loss.${kind}.title`, { count }),
          message: t(`profile.loss.${kind}.message`),
          entries,
        },
  );
  const gravest = losses.at(0);

  return (
    <Dialog
      visible={visible && isRead}
      icon={gravest ? 'warning-outline' : 'log-out-outline'}
      tone="danger"
      title={gravest?.title ?? t('profile.confirm.title')}
      message={
        gravest?.message ??
        t(isUnreadable ? 'profile.loss.unknown' : 'profile.confirm.message')
      }
      confirm={{ label: t('profile.signOut'), onPress: onConfirm }}
      onClose={onClose}
    >
      {losses.map(loss => (
        <Fragment key={loss.message}>
          {loss !== gravest && (
            <View>
              <AppText variant="strong" centered>
                {loss.title}
              </AppText>
              <AppText tone="muted" centered>
                {loss.message}
              </AppText>
            </View>
          )}
          <LostItems entries={loss.entries} />
        </Fragment>
      ))}
    </Dialog>
  );
}
