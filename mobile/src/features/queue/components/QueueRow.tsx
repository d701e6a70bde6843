import type { CommandAction, CommandState, ItemKind } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ItemState, QueueEntry } from '../../../services/sync';
import {
  AppText,
  assetIcons,
  CommandStateBadge,
  ListRow,
  PushButton,
  WrapRow,
} from '../../../shared/components';
import type { IconName } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space, themedStyles } from '../../../theme';
import { useNames } from '../../reports';
import { describeAction, describeContent, describeState } from '../wording';

interface QueueRowProps {
  entry: QueueEntry;
  isOnline: boolean;
  onRetry(): void;
  onDiscard(): void;
  onViewAsset(): void;
}

const icons: Record<CommandAction | Exclude<ItemKind, 'command'>, IconName> = {
  open: assetIcons.valve,
  close: assetIcons.valve,
  start: assetIcons.well,
  stop: assetIcons.well,
  report: 'clipboard-outline',
  reportUpdate: 'chatbox-outline',
  assetEdit: 'create-outline',
};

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
  onViewAsset,
}: QueueRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { item, state } = entry;
  const action = describeAction(t, entry);
  const content = describeContent(t, format, entry, names.zone);
  const isError = state === 'failed' || state === 'rejected';
  const isWaitingToRetry =
    state === 'pending' && entry.nextAttemptAt !== null && isOnline;

  return (
    <ListRow
      testID="queue-row"
      icon={icons[item.kind === 'command' ? item.payload.action : item.kind]}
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
          {item.kind === 'command' && (
            <PushButton
              variant="tinted"
              label={t('queue.viewAsset')}
              onPress={onViewAsset}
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
