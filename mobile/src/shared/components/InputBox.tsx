import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import {
  directionOfText,
  platformLocale,
  useDirection,
  withoutMarks,
} from '../../i18n';
import {
  corners,
  fonts,
  sizes,
  space,
  themedStyles,
  useTheme,
} from '../../theme';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  /** For a code, coordinate or address, which is typed left-to-right in any language. */
  ltr?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function InputBox({
  leading,
  trailing,
  invalid,
  ltr,
  style,
  value = '',
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const direction = useDirection();
  const [isFocused, setFocused] = useState(false);
  const edge = tones[invalid ? 'danger' : 'brand'].base;
  const typed = value ? directionOfText(value, direction) : direction;
  // A mark in a password would be drawn as one more dot.
  const shown = ltr ? value : platformLocale.directedText(value, typed);
  return (
    <View
      style={[
        styles.box,
        style,
        (isFocused || invalid) && { borderColor: edge },
        isFocused && { boxShadow: `0 0 0 2px ${edge}` },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        aria-invalid={invalid}
        // It grows instead. iOS leaves an input that scrolls by itself under the keyboard.
        scrollEnabled={false}
        {...platformLocale.directionProps(ltr ? 'ltr' : typed)}
        {...input}
        value={shown}
        onChangeText={text =>
          onChangeText?.(shown === value ? text : withoutMarks(text))
        }
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          direction === 'rtl' ? styles.fromRight : styles.fromLeft,
          input.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    backgroundColor: colors.surface,
  },
  leading: { paddingStart: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.control,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari zooms the page in on any smaller input.
    fontSize: 16,
  },
  fromLeft: { textAlign: 'left' },
  fromRight: { textAlign: 'right' },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
