import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { markerImages } from '../../../services/map';
import type { MarkerImage } from '../../../services/map';
import { corners, themedStyles } from '../../../theme';

interface MarkerIconProps {
  image: MarkerImage;
  size?: number;
  ringed?: boolean;
}

/** A marker as the map draws it. Decoration only: the words beside it carry the meaning. */
export function MarkerIcon({
  image,
  size = 30,
  ringed,
}: MarkerIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, ringed && styles.ring]}>
      <Image
        source={markerImages[image]}
        alt=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: { borderRadius: corners.pill },
  ring: { margin: -5, padding: 5, backgroundColor: tones.warning.base },
}));
