import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { saveCsv } from '../../../services/device/saveCsv';
import { PushButton } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { useCsvSaving } from '../hooks/useCsvSaving';
import type { CsvSource } from '../hooks/useCsvSaving';

interface CsvButtonProps<Row> extends CsvSource<Row> {
  /** While some of the matching rows are out of reach. */
  disabled: boolean;
}

export function CsvButton<Row>({
  disabled,
  ...source
}: CsvButtonProps<Row>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { rowsRead, start, stop } = useCsvSaving(source);
  if (!saveCsv) {
    return null;
  }
  return rowsRead === null ? (
    <PushButton
      variant="outline"
      icon="download-outline"
      label={t('desk.csv.save')}
      disabled={disabled}
      onPress={start}
    />
  ) : (
    <PushButton
      variant="outline"
      icon="close"
      label={t('desk.csv.stop', { rows: format.number(rowsRead) })}
      onPress={stop}
    />
  );
}
