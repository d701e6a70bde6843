import type { Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, Notice, PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space, useTheme } from '../../../theme';
import { guidanceTo } from '../guidance';
import { useFollowedPosition } from '../hooks/useFollowedPosition';
import { Dial, DIAL_SIZE } from './Dial';

/** How far the target is from the user, and which way, as they walk. */
export function WayThere({ target }: { target: Point }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { tones } = useTheme();
  const { outcome, retry } = useFollowedPosition();

  if (!outcome) {
    return (
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={tones.brand.base} />
        <AppText tone="muted">{t('finder.locating')}</AppText>
      </View>
    );
  }
  if (outcome.status !== 'found') {
    return (
      <Notice tone="warning" message={t(`finder.${outcome.status}`)}>
        <PushButton
          variant="outline"
          icon="refresh"
          label={t('common.retry')}
          onPress={retry}
        />
      </Notice>
    );
  }

  const length = (metres: number): string =>
    Math.round(metres) < 1_000
      ? t('finder.metres', { value: Math.max(Math.round(metres), 1) })
      : t('finder.kilometres', { value: number(metres / 1_000) });
  const { metres, direction, isApproximate } = guidanceTo(target, outcome);
  const distance = length(metres);
  const away = isApproximate ? t('finder.about', { distance }) : distance;

  return (
    <>
      <View style={styles.row}>
        <Dial bearing={direction?.degrees} up={outcome.course ?? 0} />
        <View style={styles.words}>
          <AppText variant="title">
            {direction ? away : t('finder.within', { distance })}
          </AppText>
          <AppText variant="subheading" aria-live="polite">
            {direction
              ? t(`finder.compass.${direction.name}`)
              : t(isApproximate ? 'finder.noDirection' : 'finder.lookAround')}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('finder.accuracy', { distance: length(outcome.accuracyMetres) })}
          </AppText>
          {direction && (
            <AppText variant="caption" tone="muted">
              {t(
                outcome.course === undefined
                  ? 'finder.upIsNorth'
                  : 'finder.upIsAhead',
              )}
            </AppText>
          )}
        </View>
      </View>
      {isApproximate && (
        <Notice tone="warning" message={t('finder.approximate')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    minHeight: DIAL_SIZE,
  },
  words: { flex: 1 },
});
