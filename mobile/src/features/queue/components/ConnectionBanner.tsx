import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import type { TFunction } from '../../../i18n';
import { useUnsentPhotosQuery } from '../../../services/photos';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import type { Connection } from '../../../services/sync';
import {
  AppText,
  Badge,
  Icon,
  Touchable,
  WrapRow,
} from '../../../shared/components';
import type { IconName } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { corners, space, themedStyles, useTheme } from '../../../theme';
import type { Tone } from '../../../theme';

interface ConnectionBannerProps {
  /** Across the top of a phone, or inside the top bar. */
  shape: 'strip' | 'pill';
  onPress(): void;
  /** A control at the banner's end. */
  trailing?: ReactNode;
}

interface Look {
  word: string;
  icon: IconName;
  /** None when all is well, so that colour always means something. */
  tone?: Tone;
}

function lookOf(
  t: TFunction,
  connection: Connection,
  unsentPhotos: number,
): Look {
  const { online, syncing, firstSyncProgress, queued, errors } = connection;
  if (connection.isFailing) {
    return {
      word: t(`queue.banner.${connection.mismatch ?? 'failing'}`),
      icon: 'warning',
      tone: 'danger',
    };
  }
  if (!online) {
    return {
      word: t('queue.banner.offline'),
      icon: 'cloud-offline',
      tone: 'warning',
    };
  }
  if (firstSyncProgress !== null) {
    return {
      word: t('queue.banner.firstSync', {
        percent: Math.floor(firstSyncProgress * 100),
      }),
      icon: 'cloud-download',
      tone: 'brand',
    };
  }
  if (syncing) {
    return { word: t('queue.banner.syncing'), icon: 'sync', tone: 'brand' };
  }
  if (unsentPhotos > 0) {
    return {
      word: t('photos.unsent', { count: unsentPhotos }),
      icon: 'cloud-upload-outline',
    };
  }
  if (connection.refillProgress !== null) {
    return {
      word: t('queue.banner.refill', {
        percent: Math.floor(connection.refillProgress * 100),
      }),
      icon: 'cloud-download',
    };
  }
  return queued + errors > 0 || !connection.isCurrent
    ? { word: t('queue.banner.online'), icon: 'cloud-outline' }
    : { word: t('queue.banner.synced'), icon: 'cloud-done-outline' };
}

export function ConnectionBanner({
  shape,
  onPress,
  trailing,
}: ConnectionBannerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const connection = useAppSelector(selectConnection);
  const { data: photos = [] } = useUnsentPhotosQuery();
  const { word, icon, tone } = lookOf(t, connection, photos.length);
  const { queued, errors, firstSyncProgress, lastSyncAt } = connection;
  const format = useFormat();
  const ageWords =
    !connection.isCurrent &&
    lastSyncAt &&
    t('queue.lastSync', { age: format.age(lastSyncAt) });
  const ink = tone ? tones[tone].ink : colors.muted;
  const queuedWords = queued > 0 && t('queue.banner.queued', { count: queued });
  const errorWords = errors > 0 && t('queue.banner.errors', { count: errors });

  return (
    <View
      style={[
        styles.row,
        styles[shape],
        shape === 'strip' && { paddingTop: insets.top },
        { backgroundColor: tone ? tones[tone].tint : colors.surface },
      ]}
    >
      <Touchable
        testID="connection-banner"
        aria-label={[word, queuedWords, errorWords, ageWords, t('queue.title')]
          .filter(Boolean)
          .join('. ')}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          <WrapRow style={styles.headline}>
            <AppText variant="label" tone={tone ?? 'muted'}>
              {word}
            </AppText>
            {queuedWords && (
              <>
                <View style={[styles.dot, { backgroundColor: ink }]} />
                <AppText variant="label" tone={tone}>
                  {queuedWords}
                </AppText>
              </>
            )}
          </WrapRow>
          {ageWords && (
            <AppText variant="caption" tone={tone ?? 'muted'} numberOfLines={1}>
              {ageWords}
            </AppText>
          )}
        </View>
        {errorWords ? (
          <View>
            <Badge tone="danger" icon="alert-circle" label={errorWords} />
          </View>
        ) : (
          <Icon name="chevron-forward" size={16} color={ink} />
        )}
      </Touchable>
      {trailing}
      {firstSyncProgress !== null && (
        <View
          style={[styles.progress, { width: `${firstSyncProgress * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  strip: { borderBottomWidth: 1, borderColor: colors.rule },
  pill: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: corners.control,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  headline: { rowGap: 0 },
  dot: { width: 4, height: 4, borderRadius: corners.pill },
  progress: {
    position: 'absolute',
    start: 0,
    bottom: 0,
    height: 3,
    backgroundColor: tones.brand.base,
  },
}));
