import { zodResolver } from '@hookform/resolvers/zod';
import { noteInput } from '@waterops/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import {
  Chip,
  ChipStrip,
  Field,
  FormTextField,
  NoteSheet,
} from '../../../shared/components';
import { problemText, useFormat, useNow } from '../../../shared/utils';
import { planForm } from '../planForm';
import type { Plan } from '../planForm';

interface PlanSheetProps {
  visible: boolean;
  isSaving: boolean;
  failure: string | undefined;
  onConfirm(plan: Plan & { note: string }): void;
  onClose(): void;
}

const DAYS_AHEAD = 45;

export function PlanSheet({
  isSaving,
  onConfirm,
  ...sheet
}: PlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(planForm(t, now)),
    defaultValues: { day: '', time: '', hours: '' },
  });
  const { field, fieldState } = useController({ control, name: 'day' });
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) =>
    startOfDay(addDays(now(), ahead)).toISOString(),
  );
  return (
    <NoteSheet
      {...sheet}
      title={t('jobs.plan.title')}
      note={{ label: t('jobs.note.optional'), input: noteInput }}
      confirm={{ label: t('common.save'), busy: isSaving }}
      onConfirm={note => handleSubmit(plan => onConfirm({ ...plan, note }))()}
    >
      <Field
        label={t('jobs.plan.day')}
        error={problemText(t, fieldState.error?.message)}
      >
        <ChipStrip role="radiogroup" label={t('jobs.plan.day')}>
          {days.map(day => (
            <Chip
              key={day}
              role="radio"
              label={format.date(day)}
              selected={day === field.value}
              onPress={() => field.onChange(day)}
            />
          ))}
        </ChipStrip>
      </Field>
      <FormTextField
        control={control}
        name="time"
        inputMode="decimal"
        label={t('jobs.plan.time')}
        hint={t('jobs.plan.timeHint')}
      />
      <FormTextField
        control={control}
        name="hours"
        inputMode="decimal"
        label={t('jobs.plan.hours')}
      />
    </NoteSheet>
  );
}
