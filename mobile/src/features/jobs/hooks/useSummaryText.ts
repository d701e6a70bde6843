import type { JobView, Stretch } from '@waterops/domain';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Section } from '../../../services/jobs';
import { useFormat } from '../../../shared/utils';
import { distinct, extentText } from '../../isolation';
import type { Dry } from '../../isolation';
import { jobTitle } from '../../job-links';
import { useNames } from '../../reports';

export interface Outage {
  view: JobView;
  section: Section;
  dry: Dry;
}

// Few enough for one text message or chat bubble.
const MOST_CODES = 40;

/** A shutdown in plain text, for a call centre. */
export function useSummaryText({
  view: { job, events },
  section: { trace },
  dry,
}: Outage): string {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const inside = trace.outcome === 'traced' ? trace.stretches : [];
  const beyond = dry.outcome === 'traced' ? dry.stretches : undefined;
  const linesText = (stretches: Stretch[]): string => {
    const codes = distinct(stretches, 'code');
    const more = codes.length > MOST_CODES ? ', …' : '';
    return codes.length === 0
      ? t('jobs.summary.none')
      : joinFacts(
          extentText(t, stretches),
          codes.slice(0, MOST_CODES).join(', ') + more,
        );
  };
  const when = (time: string | null): string | null =>
    time && format.dateTime(time);
  const zoneIds = distinct([...inside, ...(beyond ?? [])], 'zoneId');
  const facts = [
    [t('jobs.plan.from'), when(job.plannedFor)],
    [t('jobs.plan.until'), when(job.plannedUntil)],
    [t('jobs.waterOff'), when(job.waterOffAt)],
    [t('jobs.waterBack'), when(job.waterBackAt)],
    [t('jobs.summary.zones'), joinFacts(...zoneIds.map(names.zone))],
    [t('jobs.summary.place'), format.coordinates(job)],
    [t('jobs.summary.section'), linesText(inside)],
    [
      t('jobs.summary.dry'),
      beyond ? linesText(beyond) : t('jobs.summary.unknown'),
    ],
    [
      t('jobs.summary.note'),
      events.find(({ what }) => what === 'planned')?.note,
    ],
  ] as const;
  return [
    joinFacts(t('jobs.summary.heading'), jobTitle(t, job)),
    ...facts.flatMap(([label, value]) =>
      value ? t('jobs.summary.line', { label, value }) : [],
    ),
  ].join('\n');
}
