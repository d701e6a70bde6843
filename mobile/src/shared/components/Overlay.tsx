import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import {
  useBackToClose,
  useReducedMotion,
  useShiftGuard,
  useTapGuard,
} from '../utils';
import { tapSurface } from '../utils/tapSurface';

interface OverlayProps {
  visible: boolean;
  label: string;
  placement: 'centre' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

const FADE_MS = 180;
/** The library takes 0 for its default of a second. */
const AT_ONCE_MS = 1;

/** The stock backdrop is an unnamed control, and would take the keyboard's focus. */
function Scrim({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const guard = useTapGuard();
  return (
    <View
      style={styles.scrim}
      {...tapSurface.pressProps(event => guard.admits(event) && onPress())}
    />
  );
}

/** Mounts with the modal's content, which comes later than the modal. */
function Arrival({ children }: { children: ReactNode }): ReactNode {
  useShiftGuard();
  return children;
}

/** What dialogs and sheets share: the scrim, the ways out, and room for the keyboard. */
export function Overlay({
  visible,
  label,
  placement,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isAtBottom = placement === 'bottom';
  const fadeMs = useReducedMotion() ? AT_ONCE_MS : FADE_MS;
  useBackToClose(visible, onClose);
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      onBackButtonPress={onClose}
      animationIn={isAtBottom ? 'slideInUp' : 'fadeIn'}
      animationOut={isAtBottom ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={fadeMs}
      animationOutTiming={fadeMs}
      backdropTransitionInTiming={fadeMs}
      backdropTransitionOutTiming={fadeMs}
      backdropOpacity={1}
      customBackdrop={<Scrim onPress={onClose} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.stage,
          isAtBottom && styles.bottom,
          { paddingTop: insets.top + space.lg },
        ]}
      >
        <Arrival>{children}</Arrival>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
