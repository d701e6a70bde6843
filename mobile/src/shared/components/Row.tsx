import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { space } from '../../theme';

/** Badges or chips side by side, wrapping when they do not fit. */
export function WrapRow({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.wrap, style]} />;
}

export function ButtonRow({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.buttons, style]} />;
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
