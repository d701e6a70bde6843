import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { TracedIsolation } from '../../../services/isolation';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { AppText, Chip, Notice, WrapRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { space } from '../../../theme';
import type { IsolationModel } from '../hooks/useIsolation';

interface SummaryProps {
  traced: TracedIsolation;
  model: IsolationModel;
}

const stages = ['closing', 'reopening'] as const;

/** The stage of the job, and every reason not to trust the list below. */
export function Summary({
  traced: { isolation, trace },
  model,
}: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasSynced, lastSyncAt } = useAppSelector(selectConnection);
  const section = trace.outcome === 'traced' ? trace : undefined;
  const fault =
    trace.outcome !== 'traced'
      ? trace.outcome
      : trace.valves.length === 0 && 'unbounded';

  return (
    <View style={styles.summary}>
      {model.entries.length > 0 && (
        <WrapRow role="radiogroup" aria-label={t('isolation.stage.label')}>
          {stages.map(stage => (
            <Chip
              key={stage}
              role="radio"
              label={t(`isolation.stage.${stage}`)}
              selected={stage === isolation.stage}
              onPress={() => model.changeStage(stage)}
            />
          ))}
        </WrapRow>
      )}
      <View>
        <AppText variant="caption" tone="muted">
          {t('isolation.advice')}
        </AppText>
        {hasSynced && lastSyncAt ? (
          <AppText variant="label">
            {t('isolation.dataAge', { age: format.age(lastSyncAt) })}
          </AppText>
        ) : null}
      </View>
      {!hasSynced && (
        <Notice tone="danger" message={t('isolation.incomplete')} />
      )}
      {fault && (
        <Notice
          tone="danger"
          title={t(`isolation.${fault}.title`)}
          message={t(`isolation.${fault}.hint`)}
        />
      )}
      {section?.valvesAtBreak.map(({ id, code }) => (
        <Notice key={id} message={t('isolation.onValve', { code })} />
      ))}
      {model.wellsToStop > 0 && (
        <Notice
          tone="warning"
          icon="water"
          message={t('isolation.wellsToStop', { number: model.wellsToStop })}
        />
      )}
      {section && section.doubts.length > 0 && (
        <Notice
          tone="warning"
          message={t('isolation.doubts.summary', {
            number: section.doubts.length,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, marginTop: -space.sm },
});
