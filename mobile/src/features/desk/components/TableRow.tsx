import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components';
import { space, themedStyles } from '../../../theme';
import type { Column } from '../columns';
import { CellText } from './CellText';

interface TableRowProps<Row> {
  row: Row;
  columns: readonly Column<Row>[];
  testID: string;
  onOpen(row: Row): void;
}

function Cells<Row>({
  row,
  columns,
  testID,
  onOpen,
}: TableRowProps<Row>): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable
      role="row"
      testID={testID}
      style={styles.row}
      onPress={() => onOpen(row)}
    >
      {columns.map(
        ({ title, share, cell, text }) =>
          share && (
            <View
              key={title}
              role="cell"
              style={[styles.cell, { flex: share }]}
            >
              {cell ? cell(row) : <CellText>{text(row)}</CellText>}
            </View>
          ),
      )}
    </Touchable>
  );
}

export const TableRow = memo(Cells) as typeof Cells;

export const useRowStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  cell: { gap: space.xs, paddingVertical: space.sm },
}));
