import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useQueueQuery } from '../../../services/sync';
import { AppText, Dialog } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { corners, space, themedStyles } from '../../../theme';
import { describeAction } from '../../queue';

interface SignOutDialogProps {
  visible: boolean;
  queueLength: number;
  onConfirm(): void;
  onClose(): void;
}

const MOST_LISTED = 50;

/** It asks even with nothing queued, since no one can sign in again without a connection. */
export function SignOutDialog({
  visible,
  queueLength,
  onConfirm,
  onClose,
}: SignOutDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useQueueQuery(undefined, { skip: !visible });
  const losesWork = queueLength > 0;

  return (
    <Dialog
      visible={visible}
      icon={losesWork ? 'warning-outline' : 'log-out-outline'}
      tone="danger"
      title={
        losesWork
          ? t('profile.loss.title', { count: queueLength })
          : t('profile.confirm.title')
      }
      message={t(
        losesWork ? 'profile.loss.message' : 'profile.confirm.message',
      )}
      confirm={{ label: t('profile.signOut'), onPress: onConfirm }}
      onClose={onClose}
    >
      {losesWork && data && (
        <View role="list" tabIndex={0} style={styles.list}>
          {data.entries.slice(0, MOST_LISTED).map(entry => (
            <View key={entry.id} role="listitem">
              <AppText variant="control">{describeAction(t, entry)}</AppText>
              <AppText variant="caption" tone="muted">
                {format.dateTime(entry.madeAt)}
              </AppText>
            </View>
          ))}
          {queueLength > MOST_LISTED && (
            <AppText role="listitem" tone="muted">
              {t('profile.loss.more', { total: queueLength - MOST_LISTED })}
            </AppText>
          )}
        </View>
      )}
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: {
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
}));
