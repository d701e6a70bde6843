import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { Pin } from '../../../services/map';
import {
  AppText,
  Chip,
  ChipStrip,
  EmptyView,
  IconButton,
  LoadFailure,
  Panel,
  PushButton,
  RecordList,
  Section,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space, themedStyles } from '../../../theme';
import type { LineAction } from '../addOns';
import type { NowItem, NowListModel } from '../hooks/useNowList';
import { AssetRow } from './AssetRow';
import { NowCause } from './NowCause';
import { PinRow } from './PlaceRows';

interface NowListProps {
  isOpen: boolean;
  now: NowListModel;
  actions: LineAction[];
  onAsset(assetId: string): void;
  onPin(pin: Pin): void;
  onClose(): void;
}

function List({
  now,
  actions,
  onAsset,
  onPin,
  onClose,
}: NowListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();

  const row = (item: NowItem): ReactElement => {
    if ('count' in item) {
      return (
        <Section
          title={t(`now.part.${item.part}`)}
          trailing={
            <AppText variant="strong" tone="muted">
              {format.number(item.count)}
            </AppText>
          }
        >
          {null}
        </Section>
      );
    }
    if ('more' in item) {
      return (
        <PushButton
          variant="tinted"
          label={t('now.more', { number: format.number(item.more) })}
          onPress={() => now.showMore(item.part)}
        />
      );
    }
    return (
      <Panel flush testID="now-row">
        {'pin' in item ? (
          <PinRow pin={item.pin} onPress={() => onPin(item.pin)} />
        ) : (
          <AssetRow
            asset={item.entry.asset}
            onPress={() => onAsset(item.entry.asset.id)}
          >
            <NowCause entry={item.entry} />
          </AssetRow>
        )}
      </Panel>
    );
  };

  return (
    <View role="region" aria-label={t('now.title')} style={styles.list}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            aria-level={1}
            variant="heading"
            style={styles.title}
          >
            {t('now.title')}
          </AppText>
          {actions.map(action => (
            <PushButton key={action.label} variant="tinted" {...action} />
          ))}
          <IconButton icon="close" label={t('now.close')} onPress={onClose} />
        </View>
        {now.scope && (
          <ChipStrip role="radiogroup" label={t('now.scope.label')}>
            {(['mine', 'all'] as const).map(scope => (
              <Chip
                key={scope}
                role="radio"
                label={t(`now.scope.${scope}`)}
                selected={now.scope === scope}
                onPress={() => now.setScope(scope)}
              />
            ))}
          </ChipStrip>
        )}
      </View>
      {now.hasFailed ? (
        <LoadFailure onRetry={now.retry} />
      ) : (
        <RecordList
          data={now.items}
          renderItem={({ item }) => row(item)}
          isLoading={!now.items}
          empty={
            <EmptyView
              icon="checkmark-circle-outline"
              title={t('now.empty.title')}
              hint={t('now.empty.hint')}
            />
          }
        />
      )}
    </View>
  );
}

/** While closed it stays as it was, and costs the map nothing. */
export const NowList = memo(List, (_, next) => !next.isOpen);

const useStyles = themedStyles(({ colors }) => ({
  list: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
  },
  title: { flex: 1 },
}));
