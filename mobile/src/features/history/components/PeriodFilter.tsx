import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { lazy, Suspense, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  ButtonRow,
  Chip,
  ListSkeleton,
  PushButton,
  Sheet,
  WrapRow,
} from '../../../shared/components';
import { useFormat, useNow } from '../../../shared/utils';
import type { Period } from '../filter';

interface PeriodFilterProps {
  period: Period;
  onChange(period: Period): void;
}

const presetDays = { today: 1, week: 7, month: 30 } as const;

// Its library is large, and should not slow the app's start.
const PeriodCalendar = lazy(() => import('./PeriodCalendar'));

/** A chip that opens a calendar, and then names the days that were chosen. */
export function PeriodFilter({
  period,
  onChange,
}: PeriodFilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = startOfDay(useNow()());
  const [isOpen, setIsOpen] = useState(false);
  const [picked, setPicked] = useState(period);
  const inWords = ({ from, to }: Period): string | undefined => {
    const [day, last] = [from, to].map(time => time && format.date(time));
    return day === last
      ? day
      : t(last ? 'history.period.between' : 'history.period.since', {
          day,
          last,
        });
  };
  const apply = ({ from, to }: Period): void => {
    onChange({ from, to });
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        role="button"
        label={inWords(period) || t('history.filter.dates')}
        selected={Boolean(period.from)}
        onPress={() => {
          setPicked(period);
          setIsOpen(true);
        }}
      />
      <Sheet
        visible={isOpen}
        title={t('history.filter.dates')}
        subtitle={inWords(picked) || t('history.period.hint')}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <PushButton
              grow
              variant="outline"
              tone="neutral"
              label={t('history.period.any')}
              onPress={() => apply({})}
            />
            <PushButton
              grow
              label={t('history.period.apply')}
              onPress={() => apply(picked)}
            />
          </ButtonRow>
        }
      >
        <WrapRow role="radiogroup" aria-label={t('history.filter.dates')}>
          {(['today', 'week', 'month'] as const).map(preset => {
            const from = subDays(today, presetDays[preset] - 1).toISOString();
            return (
              <Chip
                key={preset}
                role="radio"
                label={t(`history.period.${preset}`)}
                selected={picked.from === from && !picked.to}
                onPress={() => apply({ from })}
              />
            );
          })}
        </WrapRow>
        <Suspense fallback={<ListSkeleton />}>
          <PeriodCalendar period={picked} onChange={setPicked} />
        </Suspense>
      </Sheet>
    </>
  );
}
