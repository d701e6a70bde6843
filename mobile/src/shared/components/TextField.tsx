import { useId } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { leftToRight, useTranslation } from '../../i18n';
import { problemText } from '../utils';
import type { LengthLimits } from '../utils';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { InputBox } from './InputBox';
import type { InputBoxProps } from './InputBox';

/** With `max` it shows a counter. Longer text is refused on saving, never cut off. */
interface TextFieldProps extends FieldProps, InputBoxProps, LengthLimits {}

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function TextField({
  label,
  hint,
  error,
  style,
  min,
  max,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const counter =
    max === undefined
      ? undefined
      : leftToRight(`${input.value?.length ?? 0} / ${max}`);
  return (
    <Field
      label={label}
      hint={hint}
      error={problemText(t, error, { min, max })}
      counter={counter}
      noteId={noteId}
      style={style}
    >
      <InputBox
        aria-label={label}
        aria-describedby={noteId}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textField
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textField}
    />
  );
}
