import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { leftToRight, useTranslation } from '../../../i18n';
import { FormTextField, PushButton } from '../../../shared/components';
import { space } from '../../../theme';
import { typedPointSchema } from '../formValues';
import type { Fields } from '../hooks/useAssetForm';
import { swapCoordinates } from '../hooks/usePosition';

interface CoordinateFieldsProps {
  fields: Fields;
}

const axes = [
  { name: 'lat', label: 'latitude', example: '31.95' },
  { name: 'lng', label: 'longitude', example: '35°54′36″E' },
] as const;

export function CoordinateFields({
  fields,
}: CoordinateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [lat, lng] = useWatch({
    control: fields.control,
    name: ['lat', 'lng'],
  });
  const readsOnlySwapped =
    !typedPointSchema.safeParse({ lat, lng }).success &&
    typedPointSchema.safeParse({ lat: lng, lng: lat }).success;
  return (
    <>
      <View style={styles.row}>
        {axes.map(({ name, label, example }) => (
          <FormTextField
            key={name}
            control={fields.control}
            name={name}
            label={t(`editor.position.${label}`)}
            hint={t('editor.position.hint', { example: leftToRight(example) })}
            // The decimal pad has no minus sign and no marks for degrees.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            autoComplete="off"
            ltr
            style={styles.field}
          />
        ))}
      </View>
      {readsOnlySwapped && (
        <PushButton
          variant="tinted"
          icon="swap-horizontal"
          label={t('editor.position.swap')}
          onPress={() => swapCoordinates(fields)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  field: { flexGrow: 1, flexBasis: 140 },
});
