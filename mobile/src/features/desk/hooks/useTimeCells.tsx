import { format as formatDate } from 'date-fns/format';
import { useCallback } from 'react';
import { useFormat } from '../../../shared/utils';
import type { Column } from '../columns';
import { CellText } from '../components/CellText';

type TimeCells<Row> = (
  timeOf: (row: Row) => string | null,
) => Pick<Column<Row>, 'text' | 'cell'>;

/** Local times: in the user's words on screen, and in the CSV as spreadsheets read them. */
export function useTimeCells<Row>(): TimeCells<Row> {
  const format = useFormat();
  return useCallback(
    timeOf => ({
      text: row => {
        const time = timeOf(row);
        return time && formatDate(time, 'yyyy-MM-dd HH:mm:ss');
      },
      cell: row => {
        const time = timeOf(row);
        return time && <CellText>{format.dateTime(time)}</CellText>;
      },
    }),
    [format],
  );
}
