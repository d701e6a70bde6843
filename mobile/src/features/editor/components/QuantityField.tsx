import { parseDiameter, parseTurns } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import {
  ButtonRow,
  FormTextField,
  PushButton,
} from '../../../shared/components';
import type { Fields } from '../hooks/useAssetForm';

const parsers = { diameterMm: parseDiameter, turns: parseTurns };

interface QuantityFieldProps {
  fields: Fields;
  name: keyof typeof parsers;
  label: string;
}

/** A number as import would read it. Where there are two readings, it offers both. */
export function QuantityField({
  fields: { control, setValue },
  name,
  label,
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const reading = parsers[name](useWatch({ control, name }));
  const isAmbiguous = reading.problem === 'ambiguous';
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={label}
        inputMode="decimal"
        ltr
        {...(isAmbiguous && { error: t('editor.fitting.ambiguous') })}
      />
      {isAmbiguous && (
        <ButtonRow>
          {reading.candidates.map(String).map(candidate => (
            <PushButton
              key={candidate}
              grow
              variant="tinted"
              label={candidate}
              onPress={() =>
                setValue(name, candidate, { shouldValidate: true })
              }
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
