import { limits, valveKindOf, valveKinds } from '@waterops/domain';
import type { Asset, ValveKind } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { ChoiceField, FormTextField } from '../../../shared/components';
import type { Fields } from '../hooks/useAssetForm';

interface KindFieldsProps {
  fields: Fields;
  saved: Asset | undefined;
}

/** A valve's kind, and the utility's word for it. The saved word goes only with the saved kind. */
export function KindFields({
  fields: { control, setValue },
  saved,
}: KindFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [kind, label] = useWatch({ control, name: ['kind', 'kindLabel'] });
  const savedKind = saved && valveKindOf(saved);
  const savedLabel = saved?.kindLabel ?? '';

  const changeKind = (next: ValveKind): void => {
    setValue('kind', next);
    if (next !== kind && (!label || label === savedLabel)) {
      setValue('kindLabel', next === savedKind ? savedLabel : '');
    }
  };

  return (
    <>
      <ChoiceField
        label={t('editor.fitting.kind')}
        hint={t('editor.fitting.kindHint')}
        choices={valveKinds.map(value => ({
          value,
          label: t(`common.valveKind.${value}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="kindLabel"
        label={t('editor.fitting.kindLabel')}
        hint={
          savedLabel && !label && kind !== savedKind
            ? t('editor.fitting.kindLabelRemoved', { label: savedLabel })
            : t('editor.fitting.kindLabelHint')
        }
        max={limits.nameMax}
        autoComplete="off"
      />
    </>
  );
}
