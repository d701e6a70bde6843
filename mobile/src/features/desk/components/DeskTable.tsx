import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Panel,
  RecordList,
  wideColumn,
  ListSkeleton,
} from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import type { Column, Sort } from '../columns';
import { ColumnHeading } from './ColumnHeading';
import { TableRow, useRowStyles } from './TableRow';

interface DeskTableProps<Row, Key extends string> {
  label: string;
  /** Rows are drawn again when this or `onOpen` changes. */
  columns: readonly Column<Row, Key>[];
  /** Already in order: whoever holds all of the rows sorts them. */
  data: readonly Row[];
  sort: Sort<Key> | undefined;
  isLoading: boolean;
  empty: ReactElement;
  notice?: ReactElement;
  rowTestID: string;
  onSort(sort: Sort<Key>): void;
  onOpen(row: Row): void;
  onEndReached(): void;
  onRefresh(): void;
}

/** A virtualised table under fixed headings, as the body of a `Page wide scroll={false}`. */
export function DeskTable<Row extends { id: string }, Key extends string>({
  label,
  columns,
  sort,
  notice,
  rowTestID,
  onSort,
  onOpen,
  ...list
}: DeskTableProps<Row, Key>): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const shown = columns.filter(column => column.share);
  const hasRows = list.data.length > 0;
  const renderRow = ({ item }: { item: Row }): ReactElement => (
    <TableRow row={item} columns={columns} testID={rowTestID} onOpen={onOpen} />
  );

  return (
    <View style={styles.frame}>
      {notice}
      <Panel flush style={styles.panel}>
        <View role="table" aria-label={label} style={hasRows && styles.fill}>
          <View role="row" style={[rowStyles.row, styles.headings]}>
            {shown.map(column => (
              <ColumnHeading
                key={column.title}
                column={column}
                sort={sort}
                onSort={onSort}
              />
            ))}
          </View>
          {hasRows && (
            <RecordList
              {...list}
              key={`${sort?.by} ${sort?.order}`}
              role="rowgroup"
              renderItem={renderRow}
              ItemSeparatorComponent={null}
              contentContainerStyle={null}
            />
          )}
        </View>
        {!hasRows && (
          <View style={styles.blank}>
            {list.isLoading ? <ListSkeleton /> : list.empty}
          </View>
        )}
      </Panel>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { ...wideColumn, flex: 1, gap: space.sm, paddingVertical: space.lg },
  panel: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  headings: { backgroundColor: colors.page },
  blank: { flex: 1, padding: space.lg },
}));
