import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './palette';
import type { Theme } from './palette';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the present theme's stylesheet. Each is built when first needed, which spares the app's start. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<'light' | 'dark', Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (sheets[theme.isDark ? 'dark' : 'light'] ??= StyleSheet.create(
      build(theme),
    ));
  };
}
