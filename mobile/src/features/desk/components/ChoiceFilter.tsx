import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Chip, ChoiceSheet } from '../../../shared/components';
import type { Choice } from '../../../shared/components';

interface ChoiceFilterProps {
  label: string;
  choices: readonly Choice<string>[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** A chip that opens a list, and then names what was chosen from it. */
export function ChoiceFilter({
  label,
  choices,
  value,
  onChange,
}: ChoiceFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={choices.find(choice => choice.value === value)?.label ?? label}
        selected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={label}
        choices={[{ value: '', label: t('common.all') }, ...choices]}
        value={value ?? ''}
        onChange={chosen => onChange(chosen || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
