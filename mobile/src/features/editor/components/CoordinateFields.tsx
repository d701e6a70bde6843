import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { leftToRight, useTranslation } from '../../../i18n';
import { FormTextField } from '../../../shared/components';
import { space } from '../../../theme';
import type { Fields } from '../hooks/useAssetForm';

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
  return (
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  field: { flexGrow: 1, flexBasis: 140 },
});
