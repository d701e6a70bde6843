import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { corners, space, useTheme } from '../../../theme';
import { MapPill } from './MapPill';

interface NowButtonProps {
  count: number | undefined;
  isOpen: boolean;
  onPress(): void;
}

export function NowButton({
  count,
  isOpen,
  onPress,
}: NowButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { base, onBase } = useTheme().tones[count ? 'danger' : 'success'];
  const figure = count === undefined ? '' : format.number(count);
  return (
    <MapPill
      label={t('now.title')}
      aria-label={`${figure} ${t('now.title')}`.trim()}
      aria-expanded={isOpen}
      isOn={isOpen}
      onPress={onPress}
    >
      {figure ? (
        <View style={[styles.count, { backgroundColor: base }]}>
          <AppText variant="strong" centered style={{ color: onBase }}>
            {figure}
          </AppText>
        </View>
      ) : null}
    </MapPill>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 28,
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corners.pill,
  },
});
