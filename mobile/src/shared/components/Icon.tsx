import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDirection } from '../../i18n';
import { useTheme } from '../../theme';

/** Any of Ionicons, or our own handwheel. */
export type IconName = IoniconsIconName | 'valve';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /back|forward|undo|redo|^log-|^send|^list/;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored =
    useDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  const ink = color ?? colors.muted;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      {name === 'valve' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Circle
            cx={12}
            cy={12}
            r={9.5}
            fill="none"
            stroke={ink}
            strokeWidth={2.4}
          />
          <Path
            d="M12 12V3M12 12l8.56-2.78M12 12l5.29 7.28M12 12l-5.29 7.28M12 12L3.44 9.22"
            stroke={ink}
            strokeWidth={1.8}
          />
          <Circle cx={12} cy={12} r={3} fill={ink} />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
