import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '../../../shared/components';
import { sizes, useTheme } from '../../../theme';

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressRing({
  label,
  share,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = Math.floor(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <CircularProgress
        size={sizes.target}
        width={4}
        fill={percent}
        rotation={0}
        tintColor={tones.brand.base}
        backgroundColor={colors.rule}
      >
        {() => (
          <AppText variant="micro" centered ltr>
            {`${percent}%`}
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}
