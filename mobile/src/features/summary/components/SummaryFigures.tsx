import type { MonthSummary } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, Notice, Panel } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space } from '../../../theme';

interface SummaryFiguresProps {
  summary: MonthSummary;
}

const groups = {
  reports: ['reportsFiled', 'reportsResolved', 'medianHoursToResolve'],
  isolations: ['isolations', 'isolationHours'],
  valves: ['valvesTurned', 'valvesChecked'],
} as const;

export function SummaryFigures({ summary }: SummaryFiguresProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {Object.entries(groups).map(([group, names]) => (
        <View key={group} style={styles.group}>
          {names.map(name => (
            <Panel key={name} testID="summary-figure" style={styles.figure}>
              <AppText variant="label">
                {t(`desk.summary.${name}.label`)}
              </AppText>
              <AppText variant="title" tone="brand">
                {summary[name] === null ? '–' : format.number(summary[name])}
              </AppText>
              <AppText variant="caption" tone="muted">
                {t(`desk.summary.${name}.hint`)}
              </AppText>
            </Panel>
          ))}
        </View>
      ))}
      {summary.isolationsStillOff > 0 && (
        <Notice
          tone="warning"
          title={t('desk.summary.stillOff', {
            total: format.number(summary.isolationsStillOff),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  figure: { flexGrow: 1, flexBasis: 150, gap: 0 },
});
