import { format } from 'date-fns/format';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from '../../../i18n';
import { failureKind } from '../../../services/api/failure';
import type { ServerApi } from '../../../services/api';
import type { LocalDatabase } from '../../../services/database';
import { saveCsv } from '../../../services/device/saveCsv';
import { useAppDispatch } from '../../../services/state';
import type { AppThunk } from '../../../services/state';
import { useToast } from '../../../shared/components';
import { useNow } from '../../../shared/utils';
import type { Column } from '../columns';
import { csvHeading, csvRows } from '../csv';

export interface CsvSource<Row> {
  /** The file's name, before today's date. */
  name: string;
  columns: readonly Column<Row>[];
  /** Hands over every row that matches, a batch at a time, for as long as `take` returns true. */
  readAll(
    from: { database: LocalDatabase; api: ServerApi },
    take: (rows: Row[]) => boolean,
  ): Promise<void>;
}

interface CsvSaving {
  /** Null while nothing is being saved. */
  rowsRead: number | null;
  start(): void;
  stop(): void;
}

/** A file is saved whole or not at all. */
export function useCsvSaving<Row>({
  name,
  columns,
  readAll,
}: CsvSource<Row>): CsvSaving {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const now = useNow();
  const [rowsRead, setRowsRead] = useState<number | null>(null);
  const underWay = useRef<string[]>(null);
  const stop = (): void => {
    underWay.current = null;
    setRowsRead(null);
  };
  useEffect(() => stop, []);

  const save: AppThunk<Promise<void>> = async (
    _dispatch,
    _getState,
    services,
  ) => {
    const parts = [csvHeading(columns)];
    const isWanted = (): boolean => underWay.current === parts;
    underWay.current = parts;
    setRowsRead(0);
    try {
      await readAll(services, rows => {
        if (isWanted()) {
          parts.push(csvRows(columns, rows));
          setRowsRead(count => (count ?? 0) + rows.length);
        }
        return isWanted();
      });
      if (isWanted()) {
        saveCsv?.(`${name}-${format(now(), 'yyyy-MM-dd')}.csv`, parts);
      }
    } catch (error) {
      if (!failureKind(error)) {
        services.crashReporter.record(error);
      }
      toast(t('desk.csv.failed'), 'danger');
    }
    if (isWanted()) {
      stop();
    }
  };
  return { rowsRead, start: () => dispatch(save), stop };
}
