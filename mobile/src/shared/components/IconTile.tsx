import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  solid?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
  round,
  solid,
}: IconTileProps): ReactElement {
  const shades = useTheme().tones[tone];
  const backgroundColor = solid ? shades.base : shades.tint;
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={solid ? shades.onBase : shades.ink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
  },
  round: { borderRadius: corners.pill },
});
