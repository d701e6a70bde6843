import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { limits, priorities } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import {
  FormChoiceField,
  FormPage,
  FormTextField,
  Notice,
} from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { space } from '../../../theme';
import { AssetPicker } from '../components/AssetPicker';
import { useReportForm } from '../hooks/useReportForm';

export function ReportFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'ReportForm'>>();
  const form = useReportForm(params?.assetId);
  const { control, lockWarning } = form;
  return (
    <FormPage
      title={t('reports.newReport')}
      saveLabel={t('reports.form.submit')}
      form={form}
    >
      <View style={styles.fields}>
        <AssetPicker
          asset={form.asset}
          error={form.assetError}
          onChange={form.chooseAsset}
          searchRef={form.assetSearchRef}
        />
        <FormChoiceField
          control={control}
          name="priority"
          label={t('reports.form.priority')}
          choices={priorities.map(value => ({
            value,
            label: t(`common.priority.${value}`),
          }))}
        />
        {lockWarning && (
          <Notice
            tone="warning"
            icon="lock-closed"
            title={t(`reports.form.${lockWarning}.title`)}
            message={t(`reports.form.${lockWarning}.message`)}
            style={styles.warning}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label={t('reports.form.title')}
          hint={t('reports.form.titleHint', limits)}
          min={limits.titleMin}
          max={limits.titleMax}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('reports.form.description')}
          max={limits.descriptionMax}
          multiline
        />
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  warning: { marginBottom: space.sm },
});
