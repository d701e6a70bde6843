import { parseDiameter, parseTurns } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { Chip, FormTextField, WrapRow } from '../../../shared/components';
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
        <WrapRow>
          {reading.candidates.map(String).map(candidate => (
            <Chip
              key={candidate}
              role="button"
              label={candidate}
              selected={false}
              onPress={() =>
                setValue(name, candidate, { shouldValidate: true })
              }
            />
          ))}
        </WrapRow>
      )}
    </>
  );
}
