import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { problemText } from '../utils';
import { Chip } from './Chip';
import { Field } from './Field';
import type { FieldProps } from './Field';
import type { IconName } from './Icon';
import { WrapRow } from './Row';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  disabled?: boolean;
}

interface ChoiceFieldProps<Value> extends ChoicesProps<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface FormChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ChoicesProps<string> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function ChoiceField<Value extends string>({
  choices,
  value,
  onChange,
  disabled,
  error,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field} error={problemText(t, error)}>
      <WrapRow role="radiogroup" aria-label={field.label}>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            selected={choice.value === value}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}

/** A `ChoiceField` bound to a react-hook-form field. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...choiceField
}: FormChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField<string>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...choiceField}
    />
  );
}
