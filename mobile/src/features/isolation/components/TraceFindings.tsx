import type { Stretch } from '@waterops/domain';
import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Section as TracedSection } from '../../../services/jobs';
import { FactRow, ListRow, Panel, Section } from '../../../shared/components';
import { useNames } from '../../reports';
import type { Dry } from '../hooks/useDry';
import { MapLinkContext } from '../mapLink';
import { distinct, extentText } from '../stretches';

interface TraceFindingsProps extends Pick<TracedSection, 'trace'> {
  dry: Dry;
  /** Under who loses water. */
  children?: ReactNode;
}

/** Who loses water, and the spots to check on site. */
export function TraceFindings({
  trace,
  dry,
  children,
}: TraceFindingsProps): ReactElement | null {
  const { t } = useTranslation();
  const names = useNames();
  const map = useContext(MapLinkContext);
  if (trace.outcome !== 'traced') {
    return null;
  }
  const describe = (stretches: Stretch[]): string =>
    stretches.length === 0
      ? t('isolation.dry.none')
      : joinFacts(
          extentText(t, stretches),
          ...distinct(stretches, 'zoneId').map(names.zone),
        );
  return (
    <>
      <Section title={t('isolation.dry.title')}>
        <Panel testID="who-loses-water">
          <FactRow
            icon="construct-outline"
            label={t('isolation.dry.section')}
            value={describe(trace.stretches)}
          />
          <FactRow
            icon="water-outline"
            label={t('isolation.dry.beyond')}
            value={
              dry.outcome === 'traced'
                ? describe(dry.stretches)
                : t(`isolation.dry.${dry.outcome}`)
            }
          />
          {children}
        </Panel>
      </Section>
      {trace.doubts.length > 0 && (
        <Section title={t('isolation.doubts.title')}>
          {trace.doubts.map(({ kind, code, otherCode = '', at }, place) => (
            <ListRow
              key={place}
              testID="isolation-doubt"
              icon="help-circle-outline"
              tone="warning"
              title={t(`isolation.doubts.${kind}.title`, { code, otherCode })}
              meta={t(`isolation.doubts.${kind}.hint`)}
              onPress={() => map?.show(at)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
