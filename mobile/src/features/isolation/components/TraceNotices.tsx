import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { Section } from '../../../services/jobs';
import { useAppSelector } from '../../../services/state';
import { selectConnection } from '../../../services/sync';
import { AppText, Notice } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';

/** Every reason not to trust the list below. */
export function TraceNotices({ trace }: Pick<Section, 'trace'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasSynced, lastSyncAt } = useAppSelector(selectConnection);
  const section = trace.outcome === 'traced' ? trace : undefined;
  const fault =
    trace.outcome !== 'traced'
      ? trace.outcome
      : trace.valves.length === 0 && 'unbounded';

  return (
    <>
      <AppText variant="caption" tone="muted">
        {t('isolation.advice')}{' '}
        {hasSynced && lastSyncAt ? (
          <AppText variant="label">
            {t('isolation.dataAge', { age: format.age(lastSyncAt) })}
          </AppText>
        ) : null}
      </AppText>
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
      {section?.inlets.map(({ code }) => (
        <Notice
          key={code}
          tone="danger"
          message={t('isolation.inlet', { code })}
        />
      ))}
      {section?.valvesAtBreak.map(({ id, code }) => (
        <Notice key={id} message={t('isolation.onValve', { code })} />
      ))}
      {section?.passedValves.map(({ id, code, condition, checkedAt }) => (
        <Notice
          key={id}
          message={t('isolation.passed', {
            code,
            condition: condition ? t(`common.condition.${condition}`) : '',
            date: checkedAt ? format.date(checkedAt) : '',
          })}
        />
      ))}
      {section && section.doubts.length > 0 && (
        <Notice
          tone="warning"
          message={t('isolation.doubts.summary', {
            number: section.doubts.length,
          })}
        />
      )}
    </>
  );
}
