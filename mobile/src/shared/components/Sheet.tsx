import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { corners, shadows, sizes, space, themedStyles } from '../../theme';
import { useKeyboardIsUp, useWideLayout } from '../utils';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetGrip } from './SheetGrip';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Buttons that stay in view while the body scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and stands in the middle of a wide screen. */
export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const insets = useSafeAreaInsets();
  const keyboardIsUp = useKeyboardIsUp();
  const [pull] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (visible) {
      pull.setValue(0);
    }
  }, [visible, pull]);
  return (
    <Overlay
      visible={visible}
      label={title}
      placement={isWide ? 'centre' : 'bottom'}
      onClose={onClose}
    >
      <Animated.View
        style={[
          styles.sheet,
          isWide && styles.floating,
          { paddingBottom: insets.bottom + space.lg },
          keyboardIsUp && styles.aboveKeyboard,
          { transform: [{ translateY: pull }] },
        ]}
      >
        <SheetGrip pull={pull} onClose={onClose}>
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" aria-level={2} variant="subheading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  tone="muted"
                  numberOfLines={keyboardIsUp ? 1 : undefined}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              onPress={onClose}
            />
          </View>
        </SheetGrip>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    maxHeight: '92%',
    paddingTop: space.md,
    borderTopStartRadius: corners.sheet,
    borderTopEndRadius: corners.sheet,
    backgroundColor: colors.surface,
    ...shadows.overlay,
  },
  aboveKeyboard: { maxHeight: '100%', paddingBottom: space.sm },
  floating: { borderRadius: corners.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: corners.pill,
    backgroundColor: colors.rule,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xl,
    paddingEnd: space.sm,
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
  },
  footer: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.md },
}));
