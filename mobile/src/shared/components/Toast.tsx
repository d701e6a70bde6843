import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  corners,
  shadows,
  sizes,
  space,
  themedStyles,
  useTheme,
} from '../../theme';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { toneIcons } from './Notice';

type ShowToast = (message: string, tone?: Tone) => void;

const SHOWN_MS = 4_000;
// Clear of the tab bar and of a page's bottom bar.
const LIFT = 88;

const ToastContext = createContext<ShowToast>(() => undefined);

/** For brief news. Anything that the user must act on belongs in a `Notice`. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(
    null,
  );

  const show = useCallback<ShowToast>((message, tone = 'brand') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast
      ? setTimeout(() => setToast(null), SHOWN_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View
        role="status"
        style={[styles.stage, { bottom: insets.bottom + LIFT }]}
      >
        {toast && (
          <View
            style={[styles.toast, { backgroundColor: tones[toast.tone].base }]}
          >
            <Icon
              name={toneIcons[toast.tone]}
              color={tones[toast.tone].onBase}
            />
            <AppText
              variant="control"
              style={[styles.message, { color: tones[toast.tone].onBase }]}
            >
              {toast.message}
            </AppText>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles(() => ({
  stage: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.card,
    ...shadows.overlay,
  },
  message: { flexShrink: 1 },
}));
