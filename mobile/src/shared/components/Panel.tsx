import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { corners, space, themedStyles } from '../../theme';

interface PanelProps extends ViewProps {
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

export function Panel({ flush, style, ...view }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.card, !flush && styles.padded, style]} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
