import { limits, priorities } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import {
  Field,
  FormChoiceField,
  FormPage,
  FormTextField,
  Notice,
  PushButton,
} from '../../../shared/components';
import { space } from '../../../theme';
import { useReportForm } from '../hooks/useReportForm';
import type { Preset } from '../hooks/useReportForm';
import { isAsset } from '../subjects';
import { AssetPicker } from './AssetPicker';
import { LineRow } from './LineRow';
import { NearbyReports } from './NearbyReports';
import { PhotoField } from './PhotoField';

interface ReportFormPageProps {
  preset: Preset;
  /** The id of the rejected report that this one corrects. */
  replaces: string | undefined;
}

export function ReportFormPage({
  preset,
  replaces,
}: ReportFormPageProps): ReactElement {
  const { t } = useTranslation();
  const form = useReportForm(preset, replaces);
  const { control, subject, spot, lockWarning } = form;
  const asset = subject && isAsset(subject) ? subject : undefined;
  const place = spot ?? asset;
  return (
    <FormPage
      title={t('reports.newReport')}
      saveLabel={t('reports.form.submit')}
      form={form}
    >
      <View style={styles.fields}>
        {spot ? (
          <Field label={t('reports.form.place')} error={form.subjectError}>
            {subject && !isAsset(subject) && (
              <LineRow
                line={subject}
                place={spot}
                trailing={
                  <PushButton
                    variant="plain"
                    label={t('reports.form.changeAsset')}
                    onPress={() => form.chooseAsset('')}
                  />
                }
              />
            )}
          </Field>
        ) : (
          <AssetPicker
            asset={asset}
            error={form.subjectError}
            hint={t('reports.form.onAPipe')}
            onChange={form.chooseAsset}
            searchRef={form.assetSearchRef}
          />
        )}
        {place && <NearbyReports place={place} />}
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
        <PhotoField photos={form.photos} />
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  warning: { marginBottom: space.sm },
});
