import { statusAfter } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import { AppText, assetIcons, ListRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { statusTones } from '../../../theme';
import { CommandBadge, CommandRemarks } from '../../assets';
import { useNames } from '../../reports';
import type { HistoryEntry } from '../historyPages';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress(): void;
}

export function HistoryRow({ entry, onPress }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { asset, action, receivedAt, clampedFrom, rejectReason } = entry;
  const times = [
    t('history.issued', { time: format.dateTime(entry.issuedAt) }),
    receivedAt && t('history.received', { time: format.dateTime(receivedAt) }),
    clampedFrom && t('history.clamped', { time: format.dateTime(clampedFrom) }),
  ];
  return (
    <ListRow
      testID="history-row"
      icon={assetIcons[asset?.type ?? 'valve']}
      tone={rejectReason ? 'neutral' : statusTones[statusAfter[action]]}
      title={t(`queue.item.command.${action}`, { code: asset?.code ?? '…' })}
      meta={joinFacts(
        names.person(entry.issuedBy),
        asset && names.zone(asset.zoneId),
      )}
      badge={<CommandBadge command={entry} />}
      onPress={onPress}
    >
      <CommandRemarks command={entry} />
      <View>
        {times.map(
          line =>
            line && (
              <AppText key={line} variant="caption" tone="muted">
                {line}
              </AppText>
            ),
        )}
      </View>
    </ListRow>
  );
}
