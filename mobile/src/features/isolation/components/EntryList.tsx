import type { Doubt, Point } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import type { TracedIsolation } from '../../../services/isolation';
import { RecordList, Section } from '../../../shared/components';
import type { Entry } from '../checklist';
import type { IsolationModel } from '../hooks/useIsolation';
import { DoubtRow } from './DoubtRow';
import { EntryRow } from './EntryRow';
import { Summary } from './Summary';

interface EntryListProps {
  traced: TracedIsolation;
  model: IsolationModel;
  onShow(spot: Point): void;
}

type Row = Entry | { id: string; group: 'doubts'; doubt: Doubt };

export function EntryList({
  traced,
  model,
  onShow,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const { trace } = traced;
  const doubts = trace.outcome === 'traced' ? trace.doubts : [];
  const rows: Row[] = [
    ...model.entries,
    ...doubts.map((doubt, place) => ({
      id: String(place),
      group: 'doubts' as const,
      doubt,
    })),
  ];
  return (
    <RecordList
      data={rows}
      isLoading={false}
      empty={<></>}
      ListHeaderComponent={<Summary traced={traced} model={model} />}
      renderItem={({ item, index }) => {
        const row =
          item.group === 'doubts' ? (
            <DoubtRow doubt={item.doubt} onShow={onShow} />
          ) : (
            <EntryRow entry={item} model={model} onShow={onShow} />
          );
        return item.group === rows[index - 1]?.group ? (
          row
        ) : (
          <Section title={t(`isolation.groups.${item.group}`)}>{row}</Section>
        );
      }}
    />
  );
}
