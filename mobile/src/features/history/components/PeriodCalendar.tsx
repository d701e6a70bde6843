import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import type { CalendarDay, CalendarWeek } from 'react-native-ui-datepicker';
import { useLanguage } from '../../../i18n';
import { AppText } from '../../../shared/components';
import { useNow } from '../../../shared/utils';
import { corners, sizes, themedStyles } from '../../../theme';
import { MonthStepper } from '../../desk';
import { withPickedDay } from '../filter';
import type { Period } from '../filter';
import { keepDaysLocal } from '../localDays';

interface PeriodCalendarProps {
  period: Period;
  onChange(change: (period: Period) => Period): void;
}

/** Monday and Saturday. */
const firstWeekdays = { en: 1, ar: 6 };
const WEEKDAYS_HEIGHT = 24;

keepDaysLocal();

function renderWeekday({ name }: CalendarWeek): ReactElement {
  return (
    <AppText variant="micro" tone="muted">
      {name.short}
    </AppText>
  );
}

/**
 * The library's header speaks only English and its today is the device's, so the
 * month and the days' looks are ours. Its one `date` just sets the month shown.
 */
export default function PeriodCalendar({
  period: { from, to },
  onChange,
}: PeriodCalendarProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const today = endOfDay(useNow()());
  const [month, setMonth] = useState(() => startOfMonth(to ?? today));

  const renderDay = ({ date, text }: CalendarDay): ReactElement => {
    const day = endOfDay(new Date(date));
    const last = to ? new Date(to) : today;
    const isWithin = from && day >= new Date(from) && day <= last;
    const isEdge = isWithin && (isSameDay(day, from) || isSameDay(day, last));
    return (
      <View
        style={[
          styles.day,
          isSameDay(day, today) && styles.today,
          isWithin && styles.within,
          isEdge && styles.edge,
        ]}
      >
        <AppText style={isEdge && styles.edgeText}>{text}</AppText>
      </View>
    );
  };

  return (
    <View>
      <MonthStepper month={month} onChange={setMonth} />
      <DateTimePicker
        mode="single"
        hideHeader
        locale={language}
        firstDayOfWeek={firstWeekdays[language]}
        date={month}
        maxDate={today}
        weekdaysHeight={WEEKDAYS_HEIGHT}
        containerHeight={WEEKDAYS_HEIGHT + 6 * sizes.target}
        styles={{ disabled: styles.future }}
        components={{ Day: renderDay, Weekday: renderWeekday }}
        onChange={({ date }) =>
          onChange(period => withPickedDay(period, date as Date))
        }
      />
    </View>
  );
}

const useStyles = themedStyles(({ tones: { brand } }) => ({
  day: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: corners.control,
  },
  today: { borderWidth: 1, borderColor: brand.base },
  within: { backgroundColor: brand.tint },
  edge: { backgroundColor: brand.base },
  edgeText: { color: brand.onBase },
  future: { opacity: 0.4 },
}));
