import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, Icon } from '../../../shared/components';
import { corners, useTheme } from '../../../theme';

export const DIAL_SIZE = 120;

interface DialProps {
  /** Degrees clockwise from north. Without it there is no arrow. */
  bearing: number | undefined;
  /** The bearing that is drawn at the top. */
  up: number;
}

const turned = (degrees: number): ViewStyle => ({
  transform: [{ rotate: `${Math.round(degrees)}deg` }],
});

export function Dial({ bearing, up }: DialProps): ReactElement {
  const { t } = useTranslation();
  const { base, tint } = useTheme().tones.brand;
  return (
    <View aria-hidden style={[styles.dial, { backgroundColor: tint }]}>
      {bearing === undefined ? (
        <Icon name="locate" size={56} color={base} />
      ) : (
        <>
          <View style={[StyleSheet.absoluteFill, turned(-up)]}>
            <AppText variant="label" tone="brand" centered style={turned(up)}>
              {t('finder.north')}
            </AppText>
          </View>
          <View testID="finder-arrow" style={turned(bearing - up)}>
            <Icon name="arrow-up" size={80} color={base} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
