import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Panel,
  RecordList,
  Touchable,
  wideColumn,
  ListSkeleton,
} from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import type { Column, Sort } from '../columns';
import { CellText } from './CellText';
import { ColumnHeading } from './ColumnHeading';

interface DeskTableProps<Row, Key extends string> {
  label: string;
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
  const shown = columns.filter(column => column.share);
  const hasRows = list.data.length > 0;
  const renderRow = ({ item }: { item: Row }): ReactElement => (
    <Touchable
      role="row"
      testID={rowTestID}
      style={styles.row}
      onPress={() => onOpen(item)}
    >
      {shown.map(({ title, share, cell, text }) => (
        <View key={title} role="cell" style={[styles.cell, { flex: share }]}>
          {cell ? cell(item) : <CellText>{text(item)}</CellText>}
        </View>
      ))}
    </Touchable>
  );

  return (
    <View style={styles.frame}>
      {notice}
      <Panel flush style={styles.panel}>
        <View role="table" aria-label={label} style={hasRows && styles.fill}>
          <View role="row" style={[styles.row, styles.headings]}>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  headings: { backgroundColor: colors.page },
  cell: { gap: space.xs, paddingVertical: space.sm },
  blank: { flex: 1, padding: space.lg },
}));
