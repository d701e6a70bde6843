import type { HistorySort } from '@waterops/domain';
import { useMemo } from 'react';
import { useTranslation } from '../../../i18n';
import { useFormat } from '../../../shared/utils';
import { CommandBadge, CommandRemarks } from '../../assets';
import { CellText, useTimeCells } from '../../desk';
import type { Column } from '../../desk';
import { useNames } from '../../reports';
import type { HistoryEntry } from '../historyPages';

export function useHistoryColumns(): Column<HistoryEntry, HistorySort>[] {
  const { t } = useTranslation();
  const names = useNames();
  const format = useFormat();
  const timeCells = useTimeCells<HistoryEntry>();
  return useMemo(
    () => [
      {
        title: t('desk.columns.done'),
        share: 13,
        sort: { by: 'time', order: 'desc' },
        ...timeCells(entry => entry.issuedAt),
      },
      {
        title: t('history.filter.assetId'),
        share: 10,
        sort: { by: 'asset', order: 'asc' },
        text: entry => entry.asset?.code ?? entry.assetId,
        cell: entry => <CellText strong>{entry.asset?.code ?? '…'}</CellText>,
      },
      {
        title: t('desk.columns.action'),
        share: 7,
        text: entry => t(`common.action.${entry.action}`),
      },
      {
        title: t('history.filter.userId'),
        share: 14,
        sort: { by: 'person', order: 'asc' },
        text: entry => names.person(entry.issuedBy),
      },
      {
        title: t('history.filter.zoneId'),
        share: 10,
        sort: { by: 'zone', order: 'asc' },
        text: ({ asset }) => asset && names.zone(asset.zoneId),
      },
      {
        title: t('history.filter.state'),
        share: 15,
        sort: { by: 'state', order: 'desc' },
        text: entry =>
          t(
            entry.duplicateOf
              ? 'assets.duplicate.badge'
              : `common.commandState.${entry.state}`,
          ),
        cell: entry => <CommandBadge command={entry} />,
      },
      {
        title: t('desk.columns.reason'),
        text: ({ rejectReason, rejectDetail }) =>
          rejectDetail
            ? t(`common.block.${rejectDetail}`)
            : rejectReason && t(`common.rejectReason.${rejectReason}`),
      },
      {
        title: t('desk.columns.remarks'),
        share: 22,
        text: entry => entry.note,
        cell: entry => (
          <>
            <CommandRemarks command={entry} />
            {entry.clampedFrom && (
              <CellText>
                {t('history.clamped', {
                  time: format.dateTime(entry.clampedFrom),
                })}
              </CellText>
            )}
          </>
        ),
      },
      {
        title: t('desk.columns.received'),
        share: 13,
        ...timeCells(entry => entry.receivedAt),
      },
      {
        title: t('desk.columns.deviceTime'),
        ...timeCells(entry => entry.clampedFrom),
      },
    ],
    [format, names, t, timeCells],
  );
}
