import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { FormTextField, IconButton } from '../../../shared/components';
import type { FormTextFieldProps } from '../../../shared/components';

export function PasswordField<Values extends FieldValues, Output>(
  field: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <FormTextField
      ltr
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
