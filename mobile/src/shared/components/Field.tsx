import { createContext, useContext, useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { space, typeScale } from '../../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** In words. It takes the hint's place. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  counter?: string;
  /** Names the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

export type FieldError = Required<Pick<FieldProps, 'label' | 'error'>>;

/** Tells the form around a field of its error, until the returned function is called. */
export const FieldErrorContext = createContext<
  ((error: FieldError) => () => void) | undefined
>(undefined);

/** A label above any control, and a slot below it so that an error moves nothing. */
export function Field({
  label,
  hint,
  error,
  counter,
  noteId,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const holdError = useContext(FieldErrorContext);
  useEffect(
    () => (error ? holdError?.({ label, error }) : undefined),
    [holdError, label, error],
  );
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      <View style={styles.slot}>
        <View id={noteId} style={styles.note}>
          {error ? (
            <AppText
              role="alert"
              aria-live="polite"
              variant="label"
              tone="danger"
            >
              {error}
            </AppText>
          ) : (
            hint && (
              <AppText variant="caption" tone="muted">
                {hint}
              </AppText>
            )
          )}
        </View>
        {counter && (
          <AppText ltr variant="caption" tone="muted">
            {counter}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  slot: {
    flexDirection: 'row',
    gap: space.md,
    minHeight: typeScale.caption.lineHeight,
  },
  note: { flex: 1 },
});
