import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import type { Section as TracedSection } from '../../../services/jobs';
import { Section } from '../../../shared/components';
import type { Dry } from '../hooks/useDry';
import { AssetCard } from './AssetCard';
import { SectionPage } from './SectionPage';
import { TraceNotices } from './TraceNotices';

interface TracePageProps {
  title: string;
  subtitle?: string;
  section: TracedSection;
  dry: Dry;
  footer: ReactNode;
  /** Above the list. */
  lead: ReactNode;
  children: ReactNode;
}

/** What an isolation would take, before it starts. */
export function TracePage({
  lead,
  children,
  ...page
}: TracePageProps): ReactElement {
  const { t } = useTranslation();
  const { trace, request } = page.section;
  const needed = useMemo(
    () => (trace.outcome === 'traced' ? [...trace.valves, ...trace.wells] : []),
    [trace],
  );
  return (
    <SectionPage {...page} toVisit={needed}>
      {lead}
      <TraceNotices trace={trace} />
      {needed.length > 0 && (
        <Section title={t('jobs.groups.listed')}>
          {needed.map(asset => (
            <AssetCard key={asset.id} asset={asset} from={request.at} />
          ))}
        </Section>
      )}
      {children}
    </SectionPage>
  );
}
