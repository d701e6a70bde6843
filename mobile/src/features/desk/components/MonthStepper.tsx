import { addMonths } from 'date-fns/addMonths';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, IconButton } from '../../../shared/components';
import { useFormat, useNow } from '../../../shared/utils';

interface MonthStepperProps {
  /** Its first moment, where the user is. */
  month: Date;
  onChange(month: Date): void;
}

const steps = {
  previousYear: { months: -12, icon: 'play-back-outline' },
  previousMonth: { months: -1, icon: 'chevron-back' },
  nextMonth: { months: 1, icon: 'chevron-forward' },
  nextYear: { months: 12, icon: 'play-forward-outline' },
} as const;

/** Moves through the months up to the present one. */
export function MonthStepper({
  month,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = startOfMonth(useNow()());
  const button = (name: keyof typeof steps): ReactElement => {
    const { months, icon } = steps[name];
    return (
      <IconButton
        icon={icon}
        label={t(`desk.months.${name}`)}
        disabled={months > 0 && month >= latest}
        onPress={() => onChange(min([addMonths(month, months), latest]))}
      />
    );
  };
  return (
    <View style={styles.row}>
      {button('previousYear')}
      {button('previousMonth')}
      <AppText
        centered
        variant="strong"
        aria-live="polite"
        testID="shown-month"
        style={styles.name}
      >
        {format.month(month.getTime())}
      </AppText>
      {button('nextMonth')}
      {button('nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1, width: 140 },
});
