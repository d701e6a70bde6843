import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { platformLocale, useDirection } from '../../i18n';
import { ToastHost } from '../../shared/components';
import { themedStyles, useTheme } from '../../theme';
import { GestureRoot } from './GestureRoot';

/** What every screen stands on: direction, the notch's sides, room for the keyboard, and toasts. */
export function Surface({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const direction = useDirection();
  return (
    <GestureRoot style={styles.surface}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <SafeAreaView edges={['left', 'right']} style={styles.surface}>
          <KeyboardAvoidingView behavior="padding" style={styles.surface}>
            <View
              {...platformLocale.directionProps(direction)}
              style={[styles.surface, platformLocale.rootStyle(direction)]}
            >
              <ToastHost>{children}</ToastHost>
            </View>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  surface: { flex: 1, backgroundColor: colors.page },
}));
