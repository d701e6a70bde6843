import { zodResolver } from '@hookform/resolvers/zod';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { leftToRight, useTranslation } from '../../../i18n';
import {
  ButtonRow,
  Chip,
  FormTextField,
  PushButton,
  Sheet,
  WrapRow,
} from '../../../shared/components';
import { periodSchema } from '../filter';
import type { Period, TypedPeriod } from '../filter';

interface PeriodSheetProps {
  visible: boolean;
  period: Period;
  onChange(period: Period): void;
  onClose(): void;
}

const presetDays = { today: 1, week: 7, month: 30 } as const;

function typedDay(time: string | Date | undefined): string {
  return time ? format(time, 'yyyy-MM-dd') : '';
}

export function PeriodSheet({
  visible,
  period,
  onChange,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = new Date();
  const schema = periodSchema({
    badDay: t('history.period.badDay', {
      example: leftToRight(typedDay(today)),
    }),
    backwards: t('history.period.backwards'),
  });
  const current = { from: typedDay(period.from), to: typedDay(period.to) };
  const { control, handleSubmit } = useForm<TypedPeriod, unknown, Period>({
    resolver: zodResolver(schema),
    values: current,
  });
  const apply = ({ from, to }: Period): void => {
    onChange({ from, to });
    onClose();
  };
  const submit = handleSubmit(apply);

  return (
    <Sheet
      visible={visible}
      title={t('history.filter.dates')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <PushButton
            grow
            variant="outline"
            tone="neutral"
            label={t('history.period.any')}
            onPress={() => apply({})}
          />
          <PushButton grow label={t('history.period.apply')} onPress={submit} />
        </ButtonRow>
      }
    >
      <WrapRow role="radiogroup" aria-label={t('history.filter.dates')}>
        {(['today', 'week', 'month'] as const).map(preset => {
          const from = typedDay(subDays(today, presetDays[preset] - 1));
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`history.period.${preset}`)}
              selected={current.from === from && !current.to}
              onPress={() => apply(schema.parse({ from, to: '' }))}
            />
          );
        })}
      </WrapRow>
      <View>
        {(['from', 'to'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`history.period.${name}`)}
            placeholder={t('history.period.form')}
            ltr
            keyboardType="numbers-and-punctuation"
            autoComplete="off"
            onSubmitEditing={() => submit()}
          />
        ))}
      </View>
    </Sheet>
  );
}
