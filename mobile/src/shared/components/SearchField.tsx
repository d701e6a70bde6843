import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import type { InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  /** Both its name and its placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
