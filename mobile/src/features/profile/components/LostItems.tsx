import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { QueueEntry } from '../../../services/sync';
import { AppText } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { corners, space, themedStyles } from '../../../theme';
import { describeAction } from '../../queue';

interface LostItemsProps {
  entries: readonly QueueEntry[];
}

const MOST_LISTED = 50;

export function LostItems({ entries }: LostItemsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  return entries.length === 0 ? null : (
    <View role="list" tabIndex={0} style={styles.list}>
      {entries.slice(0, MOST_LISTED).map(entry => (
        <View key={entry.id} role="listitem">
          <AppText variant="control">{describeAction(t, entry)}</AppText>
          <AppText variant="caption" tone="muted">
            {format.dateTime(entry.madeAt)}
          </AppText>
        </View>
      ))}
      {entries.length > MOST_LISTED && (
        <AppText role="listitem" tone="muted">
          {t('profile.loss.more', { total: entries.length - MOST_LISTED })}
        </AppText>
      )}
    </View>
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
