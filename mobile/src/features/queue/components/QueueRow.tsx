import { CommonActions, useNavigation } from '@react-navigation/native';
import type { CommandState } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ItemState, QueueEntry } from '../../../services/sync';
import {
  AppText,
  CommandStateBadge,
  ListRow,
  PushButton,
  WrapRow,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space, themedStyles } from '../../../theme';
import { useNames } from '../../reports';
import { viewOf } from '../itemViews';
import { describeState } from '../wording';

interface QueueRowProps {
  entry: QueueEntry;
  isOnline: boolean;
  onRetry(): void;
  onDiscard(): void;
}

const badges: Record<ItemState, CommandState> = {
  pending: 'queued',
  sending: 'sent',
  failed: 'failed',
  rejected: 'rejected',
};

export function QueueRow({
  entry,
  isOnline,
  onRetry,
  onDiscard,
}: QueueRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const navigation = useNavigation();
  const { state } = entry;
  const { icon, action, assetId, form, ...view } = viewOf(t, entry);
  const content = view
    .content({ format, zoneName: names.zone })
    .filter(Boolean);
  // Someone who is no longer a manager has no Asset Form.
  const hasForm = form && navigation.getState()?.routeNames.includes(form.name);
  const isError = state === 'failed' || state === 'rejected';
  const isWaitingToRetry =
    state === 'pending' && entry.nextAttemptAt !== null && isOnline;

  return (
    <ListRow
      testID="queue-row"
      icon={icon}
      tone={isError ? 'danger' : 'brand'}
      title={action}
      meta={format.dateTime(entry.madeAt)}
      badge={<CommandStateBadge state={badges[state]} />}
    >
      {content.length > 0 && (
        <View style={styles.quote}>
          {content.map((text, line) => (
            <AppText key={line} selectable>
              {text}
            </AppText>
          ))}
        </View>
      )}

      <AppText variant="caption" tone={isError ? 'danger' : 'muted'}>
        {describeState(t, format, entry, isOnline)}
      </AppText>
      {(state === 'failed' || isWaitingToRetry) && (
        <WrapRow>
          <PushButton
            variant="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </WrapRow>
      )}
      {state === 'rejected' && (
        <WrapRow>
          {hasForm && (
            <PushButton
              variant="tinted"
              label={t('queue.editAndResend')}
              onPress={() =>
                navigation.dispatch(
                  CommonActions.navigate(form.name, form.params),
                )
              }
            />
          )}
          {assetId && (
            <PushButton
              variant="tinted"
              label={t('queue.viewAsset')}
              onPress={() => navigation.navigate('AssetDetail', { assetId })}
            />
          )}
          <PushButton
            variant="tinted"
            tone="danger"
            label={t('common.discard')}
            onPress={onDiscard}
          />
        </WrapRow>
      )}
    </ListRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  quote: {
    paddingStart: space.md,
    borderStartWidth: 2,
    borderColor: colors.rule,
  },
}));
