import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './palette';
import type { Theme } from './palette';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a stylesheet for each theme, once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? dark : light;
  };
}
