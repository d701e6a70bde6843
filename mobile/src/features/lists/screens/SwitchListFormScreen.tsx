import { useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import { limits } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useSwitchListQuery } from '../../../services/jobs';
import { useRejectedItem } from '../../../services/sync';
import {
  Dialog,
  FormPage,
  FormTextField,
  Page,
  PushButton,
  RecordFallback,
  Section,
} from '../../../shared/components';
import type { StackRoutes } from '../../../shared/routes';
import { AssetPicker } from '../../reports';
import { StepField } from '../components/StepField';
import { useListedSteps } from '../hooks/useListedSteps';
import { useListForm } from '../hooks/useListForm';
import type { ListOrigin } from '../hooks/useListForm';

function ListFormPage(origin: ListOrigin): ReactElement {
  const { t } = useTranslation();
  const form = useListForm(origin);
  const steps = useListedSteps(form.steps.fields);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <FormPage
      title={t(origin.list ? 'jobs.lists.edit' : 'jobs.lists.create')}
      saveLabel={t('common.save')}
      form={form}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('jobs.lists.name')}
        max={limits.nameMax}
      />
      <Section title={t('jobs.groups.steps')}>
        {steps.map(step => (
          <StepField key={step.assetId} step={step} steps={form.steps} />
        ))}
        <AssetPicker
          asset={null}
          hint={t('jobs.lists.add')}
          error={form.stepsError}
          onChange={form.add}
        />
      </Section>
      {origin.list && (
        <PushButton
          variant="plain"
          tone="danger"
          label={t('jobs.lists.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      <Dialog
        visible={isDeleting}
        icon="trash-outline"
        tone="danger"
        title={t('jobs.lists.deleteTitle')}
        message={t('jobs.lists.deleteMessage')}
        confirm={{
          label: t('jobs.lists.delete'),
          onPress: () => {
            setDeleting(false);
            form.remove();
          },
        }}
        onClose={() => setDeleting(false)}
      />
    </FormPage>
  );
}

export function SwitchListFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackRoutes, 'SwitchListForm'>>();
  const query = useSwitchListQuery(params?.listId ?? '');
  const rejected = useRejectedItem('switchList', params?.resend);
  return query.currentData !== undefined && rejected !== undefined ? (
    <ListFormPage list={query.currentData} rejected={rejected} />
  ) : (
    <Page title={t('jobs.lists.one')}>
      <RecordFallback query={query} missing={t('jobs.lists.missing')} />
    </Page>
  );
}
